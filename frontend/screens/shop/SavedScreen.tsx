import { ProductGrid } from '@/components/shop/catalog/ProductGrid';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useBrowseAction } from '@/libs/hooks/shop/useBrowseAction';
import { useCartButton } from '@/libs/hooks/shop/useCart';
import { useSavedProducts } from '@/libs/hooks/shop/useCatalog';
import { useFamilyWarnings } from '@/libs/hooks/shop/useFamilyWarnings';
import { useOpenProduct } from '@/libs/hooks/shop/useOpenProduct';
import { useShopText } from '@/libs/i18n/shop/browsing';

export default function SavedScreen() {
  const { saved: t, offlineNote } = useShopText();
  const products = useSavedProducts();
  return (
    <Screen
      title={t.title}
      actions={[useCartButton()]}
      scroll={false}
      savedAt={products.dataUpdatedAt}
      offlineNote={offlineNote}
    >
      <ProductGrid
        warningsFor={useFamilyWarnings()}
        query={products}
        empty={
          <EmptyState icon="heart-outline" title={t.none} note={t.noneHint} action={useBrowseAction()} />
        }
        onOpen={useOpenProduct()}
      />
    </Screen>
  );
}
