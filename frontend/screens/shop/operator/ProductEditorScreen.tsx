import type { Product } from '@dodam/domain/schemas/shop/products';
import { useState } from 'react';
import { ReasonSheet } from '@/components/admin/ReasonSheet';
import { AwaitedScreen } from '@/components/shop/AwaitedScreen';
import { ProductBasics, ProductSafety, ProductStory } from '@/components/shop/operator/ProductFields';
import { StockFields } from '@/components/shop/operator/StockFields';
import { PhotoRow } from '@/components/ui/Attachments';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/Form';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAnyProduct } from '@/libs/hooks/shop/useCatalogEditing';
import { useProductForm } from '@/libs/hooks/shop/useProductForm';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';

export default function ProductEditorScreen({ route, navigation }: ScreenProps<'AdminProduct'>) {
  const id = route.params?.id;
  if (!id) return <Editor />;
  return (
    <Existing id={id} onDeal={(dealId) => navigation.navigate('AdminDeal', { productId: id, id: dealId })} />
  );
}

/** Opens a deal of the product, or without an id a new one. */
type OnDeal = (id?: string) => void;

function Existing({ id, onDeal }: { id: string; onDeal: OnDeal }) {
  const { products: t } = useShopOperatorText();
  const query = useAnyProduct(id);
  return query.data ? (
    <Editor product={query.data} onDeal={onDeal} />
  ) : (
    <AwaitedScreen title={t.edit} query={query} />
  );
}

function Editor({ product, onDeal }: { product?: Product; onDeal?: OnDeal }) {
  const { products: t, deals } = useShopOperatorText();
  const common = useCommonText();
  const { control, refused, pictures, save, recall } = useProductForm(product);
  const format = useFormat();
  const deal = product?.deal;
  const [recalling, setRecalling] = useState(false);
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
        onDeal && (
          <MenuCard>
            {deal && (
              <MenuRow
                icon="pricetag"
                label={`${deals.live} · ${format.won(deal.dealPrice)}`}
                note={`${format.dateTime(deal.startsAt)} – ${format.dateTime(deal.endsAt)}`}
                onPress={() => onDeal(deal.id)}
              />
            )}
            <MenuRow icon="pricetag-outline" label={deals.add} onPress={() => onDeal()} />
          </MenuCard>
        )
      )}
      <PhotoRow label={t.pictures} uploads={pictures} />
      <ProductBasics control={control} />
      <StockFields control={control} product={product} />
      <ProductStory control={control} />
      <ProductSafety control={control} />
      {product && (
        <Button needsNetwork variant="danger" label={t.recall} onPress={() => setRecalling(true)} />
      )}
      {product && recalling && (
        <ReasonSheet
          title={t.recall}
          note={t.recallCost}
          label={t.recallNotice}
          action={t.recall}
          onSend={(notice) => recall(product.id, notice)}
          onClose={() => setRecalling(false)}
        />
      )}
    </Screen>
  );
}
