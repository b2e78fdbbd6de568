import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useFormState } from 'react-hook-form';
import type { Action } from '@/libs/hooks/useAction';
import { confirmDiscard } from '@/libs/hooks/useLeaveGuard';
import { useCommonText } from '@/libs/i18n/common';
import { Button } from './Button';
import { FormError } from './Form';
import { Sheet } from './Overlay';

interface Props<Values extends FieldValues> {
  title: string;
  control: Control<Values>;
  onSave: Action;
  onClose: () => void;
  saveLabel?: string;
  children: ReactNode;
}

/** An open sheet around a form. It asks before it drops what was typed. */
export function FormSheet<Values extends FieldValues>({
  title,
  control,
  onSave,
  onClose,
  saveLabel,
  children,
}: Props<Values>) {
  const { save } = useCommonText();
  const { isDirty } = useFormState({ control });
  const close = async () => (!isDirty || (await confirmDiscard())) && onClose();
  return (
    <Sheet open title={title} onClose={close}>
      {children}
      <FormError control={control} />
      <Button needsNetwork label={saveLabel ?? save} onPress={onSave} />
    </Sheet>
  );
}
