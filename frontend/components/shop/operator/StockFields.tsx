import { MAX_OPTIONS } from '@dodam/domain/rules/shop/catalog';
import type { Product } from '@dodam/domain/schemas/shop/products';
import { useFieldArray, type Control } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormNumber, FormText } from '@/components/ui/Form';
import { Section } from '@/components/ui/Section';
import type { ProductValues } from '@/libs/hooks/shop/useProductForm';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';

export function StockFields({
  control,
  product,
}: {
  control: Control<ProductValues>;
  product: Product | undefined;
}) {
  const { products: t } = useShopOperatorText();
  const common = useCommonText();
  const format = useFormat();
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });

  /** A first figure where there is no stock yet, and after that only a change. */
  const stockField = (prefix: '' | `options.${number}.`, current: number | undefined) =>
    current === undefined ? (
      <FormNumber control={control} name={`${prefix}stock`} label={t.fields.stock} />
    ) : (
      // A number pad has no minus sign.
      <FormNumber
        control={control}
        name={`${prefix}stockChange`}
        label={t.fields.stockChange(format.number(current))}
        inputMode="text"
      />
    );

  return (
    <Section title={t.stockAndOptions}>
      {fields.length === 0 && (
        <Card>{stockField('', product && (product.options.length > 0 ? 0 : product.stock))}</Card>
      )}
      {fields.map(({ id, optionId }, index) => (
        <Card key={id} gap="md">
          <Section
            title={t.option(index + 1)}
            action={{
              label: common.delete,
              spoken: common.remove(t.option(index + 1)),
              onPress: () => remove(index),
            }}
          />
          <FormText control={control} name={`options.${index}.label`} label={t.fields.label} />
          <FormText control={control} name={`options.${index}.labelEn`} label={t.inEnglish(t.fields.label)} />
          <FormNumber control={control} name={`options.${index}.extraPrice`} label={t.fields.extraPrice} />
          {stockField(`options.${index}.`, product?.options.find((option) => option.id === optionId)?.stock)}
        </Card>
      ))}
      {fields.length < MAX_OPTIONS && (
        <Button
          small
          variant="secondary"
          icon="add"
          label={t.addOption}
          onPress={() => append({ label: '' })}
        />
      )}
    </Section>
  );
}
