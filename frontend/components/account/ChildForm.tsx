import { isUnborn } from '@dodam/domain/rules/account/children';
import { childInput, type Child } from '@dodam/domain/schemas/account/children';
import { useState } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FormDate, FormText } from '@/components/ui/Form';
import { FormSheet } from '@/components/ui/FormSheet';
import type { ChildValues } from '@/libs/hooks/account/useChildren';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useAccountText } from '@/libs/i18n/account';
import { useCommonText } from '@/libs/i18n/common';
import { today } from '@/libs/stores/clock';

export const useChildForm = (child?: Child) =>
  useApiForm(childInput, {
    name: child?.name ?? '',
    birthDate: child?.birthDate ?? null,
    dueDate: child?.dueDate ?? null,
  });

/** The one child form. Only the date that is on show has a value. */
export function ChildFields({
  form,
  expecting,
  bornOnly,
}: {
  form: ReturnType<typeof useChildForm>;
  expecting?: boolean;
  bornOnly?: boolean;
}) {
  const { child: t } = useAccountText();
  const { optional } = useCommonText();
  const [born, setBorn] = useState(!expecting);

  const choose = (isBorn: boolean) => () => {
    form.setValue(isBorn ? 'dueDate' : 'birthDate', null, { shouldDirty: true });
    setBorn(isBorn);
  };

  return (
    <>
      {!bornOnly && (
        <ChipRow label={t.status}>
          <Chip label={t.born} selected={born} onPress={choose(true)} />
          <Chip label={t.expected} selected={!born} onPress={choose(false)} />
        </ChipRow>
      )}
      <FormText control={form.control} name="name" label={optional(t.name)} autoComplete="off" />
      {born ? (
        <FormDate key="born" control={form.control} name="birthDate" label={t.birthDate} max={today()} />
      ) : (
        <FormDate key="due" control={form.control} name="dueDate" label={t.dueDate} />
      )}
    </>
  );
}

interface Props {
  child?: Child;
  /** For a booking, which cannot be for a pregnancy. */
  bornOnly?: boolean;
  onSave: (values: ChildValues) => Promise<unknown>;
  onClose: () => void;
}

/** Mount it to open it. It closes itself after a save. */
export function ChildSheet({ child, bornOnly, onSave, onClose }: Props) {
  const { child: t } = useAccountText();
  const form = useChildForm(child);
  return (
    <FormSheet
      title={child ? t.edit : t.add}
      control={form.control}
      onClose={onClose}
      onSave={form.submit((values) => onSave(values).then(onClose))}
    >
      <ChildFields form={form} expecting={child && isUnborn(child)} bornOnly={bornOnly} />
    </FormSheet>
  );
}
