import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { AddedChildren } from '@/components/account/AddedChildren';
import { ChildFields, useChildForm } from '@/components/account/ChildForm';
import { NeighborhoodPicker } from '@/components/account/NeighborhoodPicker';
import { StagePicker } from '@/components/account/StagePicker';
import { PolicyLinks } from '@/components/family/Policy';
import { Button } from '@/components/ui/Button';
import { FormCheckbox, FormError, FormText } from '@/components/ui/Form';
import { StepIndicator } from '@/components/ui/Progress';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ChildValues } from '@/libs/hooks/account/useChildren';
import { useNeighborhoodSearch } from '@/libs/hooks/account/useNeighborhoodSearch';
import { useSetup } from '@/libs/hooks/account/useSetup';
import { signMeOut } from '@/libs/hooks/account/useSignIn';
import { useBusiness } from '@/libs/hooks/family/useAccount';
import { useAccountText } from '@/libs/i18n/account';
import { useCommonText } from '@/libs/i18n/common';

export default function ProfileSetupScreen() {
  const { setup: t, my } = useAccountText();
  const common = useCommonText();
  const [step, setStep] = useState(0);
  const [children, setChildren] = useState<ChildValues[]>([]);
  const { form, finish } = useSetup();
  const { control } = form;
  const childForm = useChildForm();
  const business = useBusiness();
  const search = useNeighborhoodSearch();
  const [stage, neighborhoodId] = useWatch({ control, name: ['stage', 'neighborhoodId'] });

  /** Moves the child in the form, if there is one, to the list above it. */
  const listChild = (nextStep: number) =>
    childForm.submit((child) => {
      if (child.name || child.birthDate || child.dueDate) setChildren([...children, child]);
      childForm.reset();
      setStep(nextStep);
    });

  const steps = [
    {
      question: t.welcome,
      note: t.welcomeNote,
      fields: (
        <>
          <FormText
            control={control}
            name="nickname"
            label={t.nickname}
            placeholder={t.nicknameHint}
            autoComplete="off"
          />
          <StagePicker value={stage} onChange={(picked) => form.setValue('stage', picked)} />
          <FormCheckbox control={control} name="acceptTerms" label={t.acceptTerms} />
          <FormCheckbox control={control} name="acceptMarketing" label={t.acceptMarketing} />
          <PolicyLinks business={business} />
        </>
      ),
      footer: <Button label={common.next} onPress={form.submit(() => setStep(1))} />,
    },
    {
      question: t.childQuestion,
      note: t.childNote,
      fields: (
        <>
          <AddedChildren family={children} onChange={setChildren} />
          <ChildFields
            key={children.length}
            form={childForm}
            expecting={
              childForm.getValues('dueDate')
                ? true
                : !childForm.getValues('birthDate') && stage === 'pregnant'
            }
          />
          <Button small variant="secondary" icon="add" label={t.anotherChild} onPress={listChild(1)} />
          {children.length === 0 && <Button variant="link" label={t.skip} onPress={() => setStep(2)} />}
        </>
      ),
      footer: <Button label={common.next} onPress={listChild(2)} />,
    },
    {
      question: t.homeQuestion,
      note: t.homeNote,
      fields: (
        <NeighborhoodPicker
          search={search}
          value={neighborhoodId}
          onChange={(id) => form.setValue('neighborhoodId', id)}
        />
      ),
      footer: (
        <>
          <FormError control={control} />
          <Button needsNetwork label={t.start} disabled={!neighborhoodId} onPress={() => finish(children)} />
        </>
      ),
    },
  ];
  const current = steps[step];

  return (
    <Screen
      key={step}
      title={t.titles[step]}
      footer={current?.footer}
      leading={
        step === 0
          ? { icon: 'close', label: my.signOut, onPress: signMeOut }
          : { icon: 'arrow-back', label: common.back, onPress: () => setStep(step - 1) }
      }
    >
      <StepIndicator step={step + 1} steps={steps.length} />
      <Text role="heading" variant="title">
        {current?.question}
      </Text>
      <Text color="muted">{current?.note}</Text>
      {current?.fields}
    </Screen>
  );
}
