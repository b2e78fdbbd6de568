import { addressInput, type Address } from '@dodam/domain/schemas/account/addresses';
import { FormCheckbox, FormText } from '@/components/ui/Form';
import { FormSheet } from '@/components/ui/FormSheet';
import type { AddressValues } from '@/libs/hooks/account/useAddresses';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useMe } from '@/libs/hooks/useMe';
import { useAccountText } from '@/libs/i18n/account';
import { useCommonText } from '@/libs/i18n/common';

interface Props {
  address?: Address;
  onSave: (values: AddressValues) => Promise<unknown>;
  onClose: () => void;
}

/** The one address form. Mount it to open it; it closes itself after a save. */
export function AddressSheet({ address, onSave, onClose }: Props) {
  const { address: t } = useAccountText();
  const { optional } = useCommonText();
  const { authId } = useMe();
  const blank = {
    recipient: '',
    phone: authId.includes('@') ? '' : authId,
    postcode: '',
    line1: '',
    line2: '',
    isDefault: false,
  };
  const { control, submit } = useApiForm(addressInput, address ?? blank);
  return (
    <FormSheet
      title={address ? t.edit : t.add}
      control={control}
      onClose={onClose}
      onSave={submit((values) => onSave(values).then(onClose))}
    >
      <FormText control={control} name="recipient" label={t.recipient} autoComplete="name" />
      <FormText control={control} name="phone" label={t.phone} inputMode="tel" autoComplete="tel" />
      <FormText
        control={control}
        name="postcode"
        label={t.postcode}
        inputMode="numeric"
        autoComplete="postal-code"
      />
      <FormText control={control} name="line1" label={t.line1} autoComplete="address-line1" />
      <FormText control={control} name="line2" label={optional(t.line2)} autoComplete="address-line2" />
      {!address?.isDefault && <FormCheckbox control={control} name="isDefault" label={t.makeDefault} />}
    </FormSheet>
  );
}
