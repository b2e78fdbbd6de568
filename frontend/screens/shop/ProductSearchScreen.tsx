import type { Product } from '@dodam/domain/schemas/shop/products';
import { useState } from 'react';
import { FilterBar } from '@/components/shop/catalog/FilterBar';
import { ProductGrid } from '@/components/shop/catalog/ProductGrid';
import { SearchBox } from '@/components/shop/SearchBox';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useCartButton } from '@/libs/hooks/shop/useCart';
import { useCategories, useProducts } from '@/libs/hooks/shop/useCatalog';
import { useFamilyWarnings } from '@/libs/hooks/shop/useFamilyWarnings';
import { useOpenProduct } from '@/libs/hooks/shop/useOpenProduct';
import { useRecentSearches } from '@/libs/hooks/shop/useRecentSearches';
import { countFilters, useSearchFilters } from '@/libs/hooks/shop/useSearchFilters';
import { useDebounced } from '@/libs/hooks/useDebounced';
import { useShopText } from '@/libs/i18n/shop/browsing';

export default function ProductSearchScreen({ route }: ScreenProps<'ProductSearch'>) {
  const shop = useShopText();
  const t = shop.search;
  const childId = route.params?.childId;
  const [typed, setTyped] = useState('');
  const words = useDebounced(typed.trim());
  const search = useSearchFilters(childId);
  const recent = useRecentSearches();
  const products = useProducts({ ...search.query, q: words || undefined });
  const openProduct = useOpenProduct();

  const remember = () => recent.add(typed.trim());

  function open(product: Product) {
    remember();
    openProduct(product);
  }

  const recentWords = typed === '' && recent.words.length > 0 && (
    <Section title={t.recent} action={{ label: t.clearRecent, onPress: recent.clear }}>
      <ChipRow label={t.recent}>
        {recent.words.map((word) => (
          <Chip key={word} icon="time-outline" label={word} onPress={() => setTyped(word)} />
        ))}
      </ChipRow>
    </Section>
  );
  const reset = countFilters(search.filters) > 0 ? { label: t.reset, onPress: search.reset } : undefined;

  return (
    <Screen
      title={t.title}
      actions={[useCartButton()]}
      scroll={false}
      savedAt={products.dataUpdatedAt}
      offlineNote={shop.offlineNote}
    >
      <SearchBox
        label={t.field}
        value={typed}
        autoFocus={!childId}
        onChangeText={setTyped}
        onSubmitEditing={remember}
      >
        <FilterBar search={search} categories={useCategories().data?.items} />
      </SearchBox>
      <ProductGrid
        warningsFor={useFamilyWarnings()}
        // Other results start at their top.
        key={JSON.stringify([search.query, words])}
        query={products}
        header={recentWords}
        empty={<EmptyState icon="search-outline" title={t.none} note={t.noneHint} action={reset} />}
        onOpen={open}
      />
    </Screen>
  );
}
