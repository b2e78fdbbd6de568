import { MAX_PRODUCT_IMAGES } from '@dodam/domain/rules/shop/catalog';
import { productChange, productInput } from '@dodam/domain/schemas/shop/editing';
import type { Product } from '@dodam/domain/schemas/shop/products';
import { z } from 'zod';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useLeaveAfterSave } from '@/libs/hooks/useLeaveGuard';
import { useUploads } from '@/libs/hooks/useUploads';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';
import { useProductEdits } from './useCatalogEditing';

const { stock, options: newOptions } = productInput.shape;
const { stockChange } = productChange.shape;
const option = newOptions.unwrap().element;

// An empty number field holds null, where the API leaves the member out.
const counts = { stock: stock.nullable(), stockChange: stockChange.nullable() };
const schema = productInput.extend({
  ...counts,
  options: z.array(
    option.extend({
      ...counts,
      optionId: z.string().optional(),
      extraPrice: option.shape.extraPrice.nullable(),
    }),
  ),
});

export type ProductValues = z.input<typeof schema>;

function valuesOf(product: Product | undefined) {
  if (!product) return { title: '', category: '', active: true, curated: true, allergens: null, options: [] };
  const options = product.options.map(({ id, label, labelEn, extraPrice }) => ({
    optionId: id,
    label,
    labelEn,
    extraPrice,
  }));
  return { ...product, stock: undefined, options };
}

/** Stock that exists is only ever added to or taken from, so a save never undoes a sale made meanwhile. */
function bodyOf(values: ProductValues, images: string[]) {
  const { stock: units, stockChange: change, options, ...fields } = schema.parse(values);
  const plain = options.length === 0;
  return {
    ...fields,
    images,
    ...(plain && { stock: units ?? undefined, stockChange: change ?? undefined }),
    options: options.map(({ optionId, ...row }) => ({
      ...row,
      id: optionId,
      extraPrice: row.extraPrice ?? 0,
      stock: row.stock ?? undefined,
      stockChange: row.stockChange ?? undefined,
    })),
  };
}

export function useProductForm(product: Product | undefined) {
  const { products: t } = useShopOperatorText();
  const edits = useProductEdits();
  const form = useApiForm(schema, valuesOf(product));
  const pictures = useUploads({ purpose: 'product', max: MAX_PRODUCT_IMAGES, initial: product?.images });
  const leave = useLeaveAfterSave(
    form.formState.isDirty || pictures.urls.join() !== (product?.images ?? []).join(),
  );

  return {
    control: form.control,
    refused: form.formState.isSubmitted && Object.keys(form.formState.errors).length > 0,
    pictures,
    save: form.submit(async (values) => {
      const body = bodyOf(values, pictures.urls);
      await (product ? edits.change({ params: { id: product.id }, body }) : edits.create({ body }));
      leave(t.saved);
    }),
    async recall(id: string, notice: string) {
      await edits.recall({ params: { id }, body: { notice } });
      leave(t.saved);
    },
  };
}
