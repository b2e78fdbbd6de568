import { profileInput } from '@dodam/domain/schemas/account/users';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { NeighborhoodPicker } from '@/components/account/NeighborhoodPicker';
import { StagePicker } from '@/components/account/StagePicker';
import { Button } from '@/components/ui/Button';
import { FormError, FormText } from '@/components/ui/Form';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useNeighborhoodSearch } from '@/libs/hooks/account/useNeighborhoodSearch';
import { useSaveProfile } from '@/libs/hooks/account/useProfile';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useLeaveGuard } from '@/libs/hooks/useLeaveGuard';
import { useMe } from '@/libs/hooks/useMe';
import { useAccountText } from '@/libs/i18n/account';
import { useCommonText } from '@/libs/i18n/common';
import { useFamilyText } from '@/libs/i18n/family';
import { useFormat } from '@/libs/i18n/format';
import { confirm } from '@/libs/stores/dialog';
import { toast } from '@/libs/utils/toast';

export default function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { profile: t, saved } = useFamilyText();
  const { setup } = useAccountText();
  const common = useCommonText();
  const format = useFormat();
  const me = useMe();
  const saveProfile = useSaveProfile();
  const search = useNeighborhoodSearch();
  const [moving, setMoving] = useState(false);
  const form = useApiForm(profileInput, {
    nickname: me.nickname,
    stage: me.stage ?? 'newborn',
    neighborhoodId: me.neighborhoodId ?? '',
  });
  const { control } = form;
  const [stage, neighborhoodId] = useWatch({ control, name: ['stage', 'neighborhoodId'] });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const lockedUntil = me.neighborhoodLockedUntil;

  const save = form.submit(async (body) => {
    const moved = body.neighborhoodId !== me.neighborhoodId;
    if (moved && !(await confirm({ title: t.moveQuestion, message: t.moveNote, action: common.change })))
      return;
    await saveProfile.mutateAsync({ body });
    toast(saved);
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={t.title}
      footer={
        <>
          <FormError control={control} />
          <Button needsNetwork label={common.save} onPress={save} />
        </>
      }
    >
      <FormText control={control} name="nickname" label={setup.nickname} />
      <StagePicker
        value={stage}
        onChange={(picked) => form.setValue('stage', picked, { shouldDirty: true })}
      />
      <Section
        title={t.neighborhood}
        action={lockedUntil || moving ? undefined : { label: common.change, onPress: () => setMoving(true) }}
      >
        {me.neighborhood && <Text variant="large">{format.neighborhood(me.neighborhood)}</Text>}
        <Text variant="small" color="muted">
          {lockedUntil ? t.lockedUntil(format.date(lockedUntil)) : t.moveNote}
        </Text>
      </Section>
      {moving && (
        <NeighborhoodPicker
          search={search}
          value={neighborhoodId}
          onChange={(id) => form.setValue('neighborhoodId', id, { shouldDirty: true })}
        />
      )}
    </Screen>
  );
}
