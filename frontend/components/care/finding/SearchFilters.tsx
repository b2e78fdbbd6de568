import { caregiverSorts } from '@dodam/domain/rules/care/search';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { CareFilters, CareSearch } from '@/libs/hooks/care/useCareSearch';
import { useFindingText } from '@/libs/i18n/care';
import { useFormat } from '@/libs/i18n/format';

const RATE_CAPS = [13_000, 15_000, 20_000];

export function SearchFilters({ search: { sort, setSort, filters, setFilters } }: { search: CareSearch }) {
  const t = useFindingText().search;
  const f = useFormat();

  function filter<Name extends keyof CareFilters>(name: Name, value: CareFilters[Name], label: string) {
    const on = filters[name] === value;
    const toggle = () => setFilters({ ...filters, [name]: on ? undefined : value });
    return <Chip key={label} multiple label={label} selected={on} onPress={toggle} />;
  }

  return (
    <ChipRow scroll label={t.filters}>
      {caregiverSorts.map((name) => (
        <Chip key={name} label={t.sorts[name]} selected={sort === name} onPress={() => setSort(name)} />
      ))}
      {filter('certified', 'true', t.certified)}
      {filter('saved', 'true', t.saved)}
      {RATE_CAPS.map((rate) => filter('maxRate', rate, t.upTo(f.won(rate))))}
    </ChipRow>
  );
}
