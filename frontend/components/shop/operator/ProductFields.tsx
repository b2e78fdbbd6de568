import { allergens } from '@dodam/domain/rules/account/allergens';
import { useController, type Control } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { SwitchRow } from '@/components/ui/Choices';
import { FormCheckbox, FormNumber, FormText } from '@/components/ui/Form';
import { Stack } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import type { ProductValues } from '@/libs/hooks/shop/useProductForm';
import { useFormat } from '@/libs/i18n/format';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';
import { toggled } from '@/libs/utils/toggled';
import { CategoryField } from './CategoryField';

interface Props {
  control: Control<ProductValues>;
}

export function ProductBasics({ control }: Props) {
  const { products: t } = useShopOperatorText();
  return (
    <Card gap="md">
      <FormText control={control} name="title" label={t.fields.title} />
      <FormText control={control} name="titleEn" label={t.inEnglish(t.fields.title)} />
      <FormNumber control={control} name="price" label={t.fields.price} />
      <CategoryField control={control} />
      <FormText control={control} name="sku" label={t.fields.sku} autoCapitalize="none" />
      <FormCheckbox asSwitch control={control} name="active" label={t.fields.active} />
      <FormCheckbox asSwitch control={control} name="curated" label={t.fields.curated} />
    </Card>
  );
}

export function ProductStory({ control }: Props) {
  const { products: t } = useShopOperatorText();
  return (
    <Section title={t.details}>
      <Card gap="md">
        {(['pickReason', 'description'] as const).map((name) => (
          <Stack key={name}>
            <FormText multiline control={control} name={name} label={t.fields[name]} />
            <FormText multiline control={control} name={`${name}En`} label={t.inEnglish(t.fields[name])} />
          </Stack>
        ))}
      </Card>
    </Section>
  );
}

export function ProductSafety({ control }: Props) {
  const { products: t } = useShopOperatorText();
  const format = useFormat();
  const { value: stated, onChange } = useController({ control, name: 'allergens' }).field;
  return (
    <Section title={t.safety}>
      <Card gap="md">
        {(['ageMinMonths', 'ageMaxMonths', 'fromPregnancyWeek'] as const).map((name) => (
          <FormNumber key={name} control={control} name={name} label={t.fields[name]} />
        ))}
        <FormText control={control} name="kcNumber" label={t.fields.kcNumber} autoCapitalize="characters" />
        <SwitchRow
          label={t.allergensStated}
          value={Boolean(stated)}
          onChange={(on) => onChange(on ? [] : null)}
        />
        {stated && (
          <ChipRow label={t.allergensStated}>
            {allergens.map((name) => (
              <Chip
                key={name}
                multiple
                label={format.allergens([name])}
                selected={stated.includes(name)}
                onPress={() => onChange(toggled(stated, name))}
              />
            ))}
          </ChipRow>
        )}
      </Card>
    </Section>
  );
}
