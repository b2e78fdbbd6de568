import { usualCategories } from '@dodam/domain/rules/shop/catalog';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormText } from '@/components/ui/Form';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import type { ProductValues } from '@/libs/hooks/shop/useProductForm';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';

/** One of the usual categories, or the operator's own word. */
export function CategoryField({ control }: { control: Control<ProductValues> }) {
  const { fields: t } = useShopOperatorText().products;
  const goods = useGoodsText();
  const { field, fieldState } = useController({ control, name: 'category' });
  const [own, setOwn] = useState(field.value !== '' && !usualCategories.includes(field.value));

  function choose(category: string) {
    setOwn(category === '');
    field.onChange(category);
  }

  return (
    <Field label={t.category} error={own ? undefined : fieldState.error?.message}>
      <ChipRow label={t.category}>
        {usualCategories.map((name) => (
          <Chip
            key={name}
            label={goods.category(name)}
            selected={!own && name === field.value}
            onPress={() => choose(name)}
          />
        ))}
        <Chip label={t.otherCategory} selected={own} onPress={() => own || choose('')} />
      </ChipRow>
      {own && <FormText hideLabel control={control} name="category" label={t.categoryName} />}
    </Field>
  );
}
