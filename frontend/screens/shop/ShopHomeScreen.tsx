import { useState } from 'react';
import { CategoryChips } from '@/components/shop/catalog/CategoryChips';
import { ChildShelf } from '@/components/shop/catalog/ChildShelf';
import { DealFair } from '@/components/shop/catalog/DealFair';
import { ProductGrid } from '@/components/shop/catalog/ProductGrid';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useInboxBell } from '@/libs/hooks/account/useInbox';
import { useCartButton } from '@/libs/hooks/shop/useCart';
import { useCategories, useProducts, useShelves } from '@/libs/hooks/shop/useCatalog';
import { useDealReminders, useDeals } from '@/libs/hooks/shop/useDeals';
import { useFamilyWarnings } from '@/libs/hooks/shop/useFamilyWarnings';
import { useOpenProduct } from '@/libs/hooks/shop/useOpenProduct';
import { useUnseenPayment } from '@/libs/hooks/shop/usePayment';
import { useCommonText } from '@/libs/i18n/common';
import { useShopText } from '@/libs/i18n/shop/browsing';

export default function ShopHomeScreen({ navigation }: Pick<ScreenProps<'Tabs'>, 'navigation'>) {
  const t = useShopText();
  const [category, setCategory] = useState<string>();
  // Every read starts here, so that they all leave in one round.
  const products = useProducts({ category });
  const categories = useCategories();
  const shelves = useShelves();
  const deals = useDeals();
  const reminders = useDealReminders();
  const open = useOpenProduct();
  useUnseenPayment(({ id }) => navigation.navigate('Order', { id }));

  const header = (
    <>
      <DealFair
        deals={deals}
        reminders={reminders}
        onOpen={open}
        onSeeAll={() => navigation.navigate('Deals')}
      />
      <CategoryChips scroll categories={categories.data?.items} value={category} onChange={setCategory} />
      {!category &&
        shelves.data?.items.map((shelf) => (
          <ChildShelf
            key={shelf.childId}
            shelf={shelf}
            onOpen={open}
            onSeeAll={() => navigation.navigate('ProductSearch', { childId: shelf.childId })}
          />
        ))}
      {!category && <Section large title={t.picks} />}
    </>
  );

  return (
    <Screen
      title={useCommonText().tabs.shop}
      leading={{
        icon: 'search-outline',
        label: t.search.title,
        onPress: () => navigation.navigate('ProductSearch'),
      }}
      actions={[useInboxBell(), useCartButton()]}
      scroll={false}
      savedAt={products.dataUpdatedAt}
      offlineNote={t.offlineNote}
    >
      <ProductGrid
        warningsFor={useFamilyWarnings()}
        query={products}
        header={header}
        empty={<EmptyState icon="basket-outline" title={t.noProducts} note={t.noProductsHint} />}
        onOpen={open}
        onRefresh={() =>
          Promise.all([deals.active, deals.upcoming, shelves, categories].map((read) => read.refetch()))
        }
      />
    </Screen>
  );
}
