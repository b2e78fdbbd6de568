import { Button, ButtonRow } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { SwitchRow } from '@/components/ui/Choices';
import { Sheet } from '@/components/ui/Overlay';
import { Section } from '@/components/ui/Section';
import type { SearchFilters, SearchState } from '@/libs/hooks/shop/useSearchFilters';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { CategoryChips } from './CategoryChips';

const AGES_IN_MONTHS = [0, 6, 12, 24, 36, 60];
const PRICE_BANDS: { minPrice?: number; maxPrice?: number }[] = [
  { maxPrice: 10_000 },
  { minPrice: 10_000, maxPrice: 30_000 },
  { minPrice: 30_000, maxPrice: 50_000 },
  { minPrice: 50_000 },
];

interface Props {
  open: boolean;
  search: SearchState;
  categories: string[] | undefined;
  onClose: () => void;
}

export function FilterSheet({
  open,
  search: { filters, children, change, reset },
  categories,
  onClose,
}: Props) {
  const { search: t } = useShopText();
  const { all } = useCommonText();
  const format = useFormat();

  const ages: { label: string; age: SearchFilters['age'] }[] = [
    { label: all, age: undefined },
    ...children.map((child) => ({
      label: `${format.childName(child)} · ${format.age(child)}`,
      age: { childId: child.id },
    })),
    ...AGES_IN_MONTHS.map((months) => ({
      label: months ? format.months(months) : t.newborn,
      age: { months },
    })),
  ];

  function bandName({ minPrice, maxPrice }: (typeof PRICE_BANDS)[number]) {
    if (minPrice && maxPrice) return `${format.won(minPrice)}–${format.won(maxPrice)}`;
    if (minPrice) return t.from(format.won(minPrice));
    return maxPrice ? t.upTo(format.won(maxPrice)) : all;
  }

  return (
    <Sheet open={open} title={t.filters} onClose={onClose}>
      <Section title={t.category}>
        <CategoryChips
          categories={categories}
          value={filters.category}
          onChange={(category) => change({ category })}
        />
      </Section>
      <Section title={t.age}>
        <ChipRow label={t.age}>
          {ages.map(({ label, age }, index) => (
            <Chip
              key={index}
              label={label}
              selected={JSON.stringify(age) === JSON.stringify(filters.age)}
              onPress={() => change({ age })}
            />
          ))}
        </ChipRow>
      </Section>
      <Section title={t.price}>
        <ChipRow label={t.price}>
          {[{}, ...PRICE_BANDS].map(({ minPrice, maxPrice }: (typeof PRICE_BANDS)[number], index) => (
            <Chip
              key={index}
              label={bandName({ minPrice, maxPrice })}
              selected={minPrice === filters.minPrice && maxPrice === filters.maxPrice}
              onPress={() => change({ minPrice, maxPrice })}
            />
          ))}
        </ChipRow>
      </Section>
      <SwitchRow
        label={t.inStock}
        value={filters.inStock ?? false}
        onChange={(inStock) => change({ inStock })}
      />
      <ButtonRow>
        <Button grow variant="secondary" label={t.reset} onPress={reset} />
        <Button grow label={t.apply} onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}
