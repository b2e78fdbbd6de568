import { parsePhone } from '@dodam/domain/rules/account/contacts';
import { Controller, useController, useFormContext } from 'react-hook-form';
import { PhotoRow } from '@/components/ui/Attachments';
import { FormText } from '@/components/ui/Form';
import { TextField } from '@/components/ui/TextField';
import type { OfferValues } from '@/libs/hooks/care/caregiver/offer';
import { useMe } from '@/libs/hooks/useMe';
import type { Uploads } from '@/libs/hooks/useUploads';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useCommonText } from '@/libs/i18n/common';
import { ChildLimitFields } from './ChildLimitFields';
import { RateField } from './RateField';

/** What parents see of a caregiver. For the application and for the profile editor. */
export function OfferFields({ photo }: { photo: Uploads }) {
  const t = useCaregiverText().offer;
  const { optional } = useCommonText();
  const { control } = useFormContext<OfferValues>();
  const photoError = useController({ control, name: 'photoUrl' }).fieldState.error?.message;
  const signsInByPhone = parsePhone(useMe().authId);
  return (
    <>
      <PhotoRow label={optional(t.photo)} hint={t.photoHint} error={photoError} uploads={photo} />
      <FormText
        control={control}
        name="bio"
        label={t.bio}
        placeholder={t.bioPlaceholder}
        multiline
        rows={4}
      />
      <RateField />
      <ChildLimitFields />
      {!signsInByPhone && (
        <Controller
          control={control}
          name="phone"
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <TextField
              ref={ref}
              label={optional(t.phone)}
              hint={t.phoneHint}
              error={fieldState.error?.message}
              inputMode="tel"
              autoComplete="tel"
              value={value ?? ''}
              onChangeText={(typed) => onChange(typed || null)}
            />
          )}
        />
      )}
    </>
  );
}
