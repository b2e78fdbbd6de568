import type { Product } from '@dodam/domain/schemas/shop/products';
import { AwaitedScreen } from '@/components/shop/AwaitedScreen';
import { ProductBasics, ProductSafety, ProductStory } from '@/components/shop/operator/ProductFields';
import { StockFields } from '@/components/shop/operator/StockFields';
import { PhotoRow } from '@/components/ui/Attachments';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/Form';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAnyProduct } from '@/libs/hooks/shop/useCatalogEditing';
import { useProductForm } from '@/libs/hooks/shop/useProductForm';
import { useCommonText } from '@/libs/i18n/common';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';

export default function ProductEditorScreen({ route, navigation }: ScreenProps<'AdminProduct'>) {
  const id = route.params?.id;
  if (!id) return <Editor />;
  return <Existing id={id} onAddDeal={() => navigation.navigate('AdminDeal', { productId: id })} />;
}

function Existing({ id, onAddDeal }: { id: string; onAddDeal: () => void }) {
  const { products: t } = useShopOperatorText();
  const query = useAnyProduct(id);
  return query.data ? (
    <Editor product={query.data} onAddDeal={onAddDeal} />
  ) : (
    <AwaitedScreen title={t.edit} query={query} />
  );
}

function Editor({ product, onAddDeal }: { product?: Product; onAddDeal?: () => void }) {
  const { products: t, deals } = useShopOperatorText();
  const common = useCommonText();
  const { control, refused, pictures, save, recall } = useProductForm(product);
  const footer = (
    <>
      <FormError control={control} />
      {refused && (
        <Text variant="small" color="error" align="center">
          {t.notSaved}
        </Text>
      )}
      <Button needsNetwork label={common.save} disabled={!pictures.ready} onPress={save} />
    </>
  );

  return (
    <Screen title={product ? t.edit : t.add} footer={footer}>
      {product?.recallNotice ? (
        <Banner tone="error" title={t.recalled}>
          {product.recallNotice}
        </Banner>
      ) : (
        onAddDeal && (
          <Button small variant="secondary" icon="pricetag-outline" label={deals.add} onPress={onAddDeal} />
        )
      )}
      <PhotoRow label={t.pictures} uploads={pictures} />
      <ProductBasics control={control} />
      <StockFields control={control} product={product} />
      <ProductStory control={control} />
      <ProductSafety control={control} />
      {product && (
        <Button needsNetwork variant="danger" label={t.recall} onPress={() => recall(product.id)} />
      )}
    </Screen>
  );
}
