import { productSorts } from '@dodam/domain/schemas/shop/products';
import { useState } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { RadioRows } from '@/components/ui/Choices';
import { Sheet } from '@/components/ui/Overlay';
import { countFilters, type SearchState } from '@/libs/hooks/shop/useSearchFilters';
import { useFormat } from '@/libs/i18n/format';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { FilterSheet } from './FilterSheet';

export function FilterBar({ search, categories }: { search: SearchState; categories: string[] | undefined }) {
  const { search: t } = useShopText();
  const format = useFormat();
  const [sheet, setSheet] = useState<'filters' | 'sort'>();
  const { filters, change } = search;
  const { sort = 'newest', age } = filters;
  const count = countFilters(filters);
  const close = () => setSheet(undefined);
  const isFor = (id: string) => age !== undefined && 'childId' in age && age.childId === id;

  return (
    <>
      <ChipRow scroll label={t.filters}>
        <Chip
          icon="options-outline"
          label={count > 0 ? t.filtersOn(count) : t.filters}
          onPress={() => setSheet('filters')}
        />
        <Chip icon="swap-vertical" label={t.sorts[sort]} onPress={() => setSheet('sort')} />
        {search.children.map((child) => (
          <Chip
            key={child.id}
            multiple
            label={`${format.childName(child)} · ${format.age(child)}`}
            selected={isFor(child.id)}
            onPress={() => change({ age: isFor(child.id) ? undefined : { childId: child.id } })}
          />
        ))}
      </ChipRow>
      <FilterSheet open={sheet === 'filters'} search={search} categories={categories} onClose={close} />
      <Sheet open={sheet === 'sort'} title={t.sort} onClose={close}>
        <RadioRows
          label={t.sort}
          options={productSorts.map((value) => ({ value, label: t.sorts[value] }))}
          value={sort}
          onChange={(chosen) => {
            change({ sort: chosen });
            close();
          }}
        />
      </Sheet>
    </>
  );
}
