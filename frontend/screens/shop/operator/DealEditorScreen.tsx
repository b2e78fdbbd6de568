import type { Deal, Product } from '@dodam/domain/schemas/shop/products';
import { AwaitedScreen } from '@/components/shop/AwaitedScreen';
import { DealFields } from '@/components/shop/operator/DealFields';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/Form';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAnyDeal, useAnyProduct } from '@/libs/hooks/shop/useCatalogEditing';
import { useDealForm } from '@/libs/hooks/shop/useDealForm';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import { useCommonText } from '@/libs/i18n/common';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';

export default function DealEditorScreen({ route: { params } }: ScreenProps<'AdminDeal'>) {
  return params.id ? <Existing id={params.id} /> : <New productId={params.productId} />;
}

function Existing({ id }: { id: string }) {
  const { deals: t } = useShopOperatorText();
  const query = useAnyDeal(id);
  return query.data ? (
    <Editor product={query.data.product} deal={query.data} />
  ) : (
    <AwaitedScreen title={t.edit} query={query} />
  );
}

function New({ productId }: { productId: string }) {
  const { deals: t } = useShopOperatorText();
  const query = useAnyProduct(productId);
  return query.data ? <Editor product={query.data} /> : <AwaitedScreen title={t.add} query={query} />;
}

function Editor({ product, deal }: { product: Product; deal?: Deal }) {
  const { deals: t } = useShopOperatorText();
  const { control, started, save, end } = useDealForm(product.id, deal);
  return (
    <Screen
      title={deal ? t.edit : t.add}
      footer={<Button needsNetwork label={useCommonText().save} onPress={save} />}
    >
      <Section large title={useGoodsText().title(product)} />
      <FormError control={control} />
      <DealFields control={control} product={product} started={started} />
      {deal && <Button needsNetwork variant="danger" label={t.end} onPress={() => end(deal.id)} />}
    </Screen>
  );
}
