import type { Product } from '@dodam/domain/schemas/shop/products';
import { MoreMenu } from '@/components/community/MoreMenu';
import { ChoiceFields } from '@/components/shop/product/ChoiceFields';
import { FamilyWarnings } from '@/components/shop/product/FamilyWarnings';
import { Gallery } from '@/components/shop/product/Gallery';
import { OptionSheet } from '@/components/shop/product/OptionSheet';
import { ProductFacts } from '@/components/shop/product/ProductFacts';
import { ProductSummary } from '@/components/shop/product/ProductSummary';
import { RestockButton } from '@/components/shop/product/RestockButton';
import { ReviewsPreview } from '@/components/shop/product/ReviewsPreview';
import { Button, ButtonRow } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Divider } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { hasCode } from '@/libs/api/errors';
import { useBrowseAction } from '@/libs/hooks/shop/useBrowseAction';
import { useCartButton } from '@/libs/hooks/shop/useCart';
import { useProduct } from '@/libs/hooks/shop/useCatalog';
import { useDealReminders } from '@/libs/hooks/shop/useDeals';
import { useFamilyWarnings } from '@/libs/hooks/shop/useFamilyWarnings';
import { useProductStanding, useRestockAlert, useSaveHeart } from '@/libs/hooks/shop/useInterests';
import { useProductChoice } from '@/libs/hooks/shop/useProductChoice';
import { usePurchase } from '@/libs/hooks/shop/usePurchase';
import { useReviewMenu } from '@/libs/hooks/shop/useReviewMenu';
import { useProductReviews } from '@/libs/hooks/shop/useReviews';
import { useShopText } from '@/libs/i18n/shop/browsing';

type Props = ScreenProps<'Product'>;

export default function ProductScreen({ route, navigation }: Props) {
  const t = useShopText();
  const query = useProduct(route.params.id);
  const browse = useBrowseAction();
  const gone = hasCode(query.error, 'not_found');
  if (query.data && !gone) {
    return (
      <ProductPage
        key={query.data.id}
        product={query.data}
        savedAt={query.dataUpdatedAt}
        navigation={navigation}
      />
    );
  }
  return (
    <Screen title={t.product.title} offlineNote={t.offlineNote}>
      {gone ? (
        <EmptyState icon="basket-outline" title={t.product.gone} action={browse} />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}

function ProductPage({
  product,
  savedAt,
  navigation,
}: { product: Product; savedAt: number } & Pick<Props, 'navigation'>) {
  const t = useShopText();
  const { id, options } = product;
  const standing = useProductStanding(id).data;
  const choice = useProductChoice(product);
  const purchase = usePurchase(product, choice);
  const setAlert = useRestockAlert();
  const reviewMenu = useReviewMenu();

  const restock = (optionId: string | null, variant?: 'secondary') => (
    <RestockButton
      variant={variant}
      waiting={standing?.restockAlerts.includes(optionId) ?? false}
      onChange={(wanted) => setAlert(id, optionId, wanted)}
    />
  );
  const buttons = (
    <ButtonRow>
      <Button
        grow
        needsNetwork
        variant="secondary"
        label={t.product.addToCart}
        busy={purchase.adding}
        onPress={() => purchase.start('add')}
      />
      <Button grow needsNetwork label={t.product.buyNow} onPress={() => purchase.start('buy')} />
    </ButtonRow>
  );

  return (
    <Screen
      actions={[useSaveHeart(id, standing?.saved ?? false), useCartButton()]}
      savedAt={savedAt}
      offlineNote={t.offlineNote}
      footer={choice.stock > 0 ? buttons : restock(choice.option?.id ?? null, 'secondary')}
    >
      <Gallery images={product.images} />
      <ProductSummary
        product={product}
        choice={choice}
        nearbyFamilies={standing?.nearbyFamilies}
        reminders={useDealReminders()}
        warnings={<FamilyWarnings warnings={useFamilyWarnings()(product)} />}
      />
      <ChoiceFields
        options={options}
        choice={choice}
        allowance={standing?.dealAllowance}
        onCompare={() => purchase.start('compare')}
      />
      <Divider />
      <ProductFacts product={product} />
      <ReviewsPreview
        reviews={useProductReviews(id)}
        standing={standing}
        onMore={reviewMenu.open}
        onWrite={() => navigation.navigate('ProductReviewEditor', { id })}
        onSeeAll={() => navigation.navigate('ProductReviews', { id })}
      />
      <OptionSheet
        open={purchase.sheetOpen}
        options={options}
        choice={choice}
        renderRestock={restock}
        onChoose={purchase.choose}
        onClose={purchase.closeSheet}
      />
      <MoreMenu menu={reviewMenu.menu} />
    </Screen>
  );
}
