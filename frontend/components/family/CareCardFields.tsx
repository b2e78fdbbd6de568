import { allergenNames, allergens } from '@dodam/domain/rules/account/allergens';
import { hasHealthNotes } from '@dodam/domain/rules/account/careCards';
import { careCardInput, type CareCard } from '@dodam/domain/schemas/account/children';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FormCheckbox, FormText } from '@/components/ui/Form';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useFamilyText } from '@/libs/i18n/family';
import { useFormat } from '@/libs/i18n/format';

type Values = z.input<typeof careCardInput>;

/** Two empty fields mean no emergency contact. */
const withoutBlankContact = ({ emergencyContact: contact, ...values }: Values): Values => ({
  ...values,
  emergencyContact: contact?.name.trim() || contact?.phone.trim() ? contact : null,
});

export const useCareCardForm = (card: CareCard) =>
  useApiForm(
    careCardInput,
    { ...card, emergencyContact: card.emergencyContact ?? { name: '', phone: '' }, acceptHealthNotes: false },
    withoutBlankContact,
  );

export function CareCardFields({ form, card }: { form: ReturnType<typeof useCareCardForm>; card: CareCard }) {
  const { card: t } = useFamilyText();
  const { localized } = useFormat();
  const { control } = form;
  const [chosen = [], allergyNotes = '', medicine = ''] = useWatch({
    control,
    name: ['allergens', 'allergyNotes', 'medicine'],
  });
  const firstHealthNotes =
    !hasHealthNotes(card) && hasHealthNotes({ allergens: chosen, allergyNotes, medicine });

  return (
    <>
      <Section title={t.allergens}>
        <ChipRow label={t.allergens}>
          {allergens.map((allergen) => (
            <Chip
              key={allergen}
              multiple
              label={localized(allergenNames[allergen])}
              selected={chosen.includes(allergen)}
              onPress={() =>
                form.setValue(
                  'allergens',
                  allergens.filter((one) => chosen.includes(one) !== (one === allergen)),
                  { shouldDirty: true },
                )
              }
            />
          ))}
        </ChipRow>
      </Section>
      <FormText control={control} name="allergyNotes" label={t.allergyNotes} multiline rows={2} />
      <FormText
        control={control}
        name="medicine"
        label={t.medicine}
        placeholder={t.medicineHint}
        multiline
        rows={2}
      />
      <FormText
        control={control}
        name="routine"
        label={t.routine}
        placeholder={t.routineHint}
        multiline
        rows={2}
      />
      <FormText control={control} name="comfort" label={t.comfort} multiline rows={2} />
      <Section title={t.emergency}>
        <Text variant="small" color="muted">
          {t.emergencyNote}
        </Text>
        <FormText control={control} name="emergencyContact.name" label={t.emergencyName} />
        <FormText control={control} name="emergencyContact.phone" label={t.emergencyPhone} inputMode="tel" />
      </Section>
      {firstHealthNotes && <FormCheckbox control={control} name="acceptHealthNotes" label={t.consent} />}
    </>
  );
}
