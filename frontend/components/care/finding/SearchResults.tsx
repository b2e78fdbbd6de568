import { MAX_ASKED_AT_ONCE } from '@dodam/domain/rules/care/matching';
import type { ComponentProps, ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Section } from '@/components/ui/Section';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import type { CareSearch } from '@/libs/hooks/care/useCareSearch';
import { useFindingText } from '@/libs/i18n/care';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';
import { careTimeOf } from '@/libs/utils/careTime';
import { CaregiverSummary } from './CaregiverSummary';
import { SearchFilters } from './SearchFilters';
import { WhenCard } from './WhenCard';

function NearestTimes({ search: { overview, setTime } }: { search: CareSearch }) {
  const t = useFindingText().search;
  const f = useFormat();
  if (!overview.data?.nearestTimes.length) return null;
  return (
    <Section title={t.nearest}>
      <MenuCard>
        {overview.data.nearestTimes.map((near) => (
          <MenuRow
            key={near.startAt}
            icon="time-outline"
            label={f.period(near.startAt, near.endAt)}
            note={t.free(near.caregivers)}
            onPress={() => setTime(careTimeOf(near))}
          />
        ))}
      </MenuCard>
    </Section>
  );
}

function ResultCount({ search: { total, span, picked, togglePicking } }: { search: CareSearch }) {
  const t = useFindingText().search;
  const common = useCommonText();
  if (!total) return null;
  const label = picked ? common.cancel : t.askSeveral(MAX_ASKED_AT_ONCE);
  return (
    <Section
      title={span ? t.free(total) : t.nearby(total)}
      action={total > 1 || picked ? { label, onPress: togglePicking } : undefined}
    >
      {picked && <Banner>{t.choose(MAX_ASKED_AT_ONCE)}</Banner>}
    </Section>
  );
}

function useNobody({ overview, span, filters, setFilters }: CareSearch): ComponentProps<typeof EmptyState> {
  const t = useFindingText().search;
  const obstacle = overview.data?.obstacle;
  if (obstacle) return { icon: 'time-outline', title: t.otherTime, note: t.obstacles[obstacle] };
  if (Object.values(filters).some(Boolean)) {
    return {
      icon: 'funnel-outline',
      title: t.noMatch,
      action: { label: t.clearFilters, onPress: () => setFilters({}) },
    };
  }
  if (span) return { icon: 'time-outline', title: t.nobodyFree, note: t.tryAnother };
  return { icon: 'people-outline', title: t.nobody, note: t.nobodyHint };
}

interface Props {
  search: CareSearch;
  onOpen: (userId: string) => void;
  /** Shown above the search. */
  children?: ReactNode;
}

/** Fills a `<Screen scroll={false}>`. */
export function SearchResults({ search, onOpen, children }: Props) {
  const { list, overview, picked, togglePicked } = search;
  const nobody = useNobody(search);
  return (
    <EndlessList
      query={list}
      keyOf={({ userId }) => userId}
      empty={
        <>
          <EmptyState {...nobody} />
          <NearestTimes search={search} />
        </>
      }
      onRefresh={overview.refetch}
      header={
        <>
          {children}
          <WhenCard search={search} />
          <SearchFilters search={search} />
          <ResultCount search={search} />
        </>
      }
      renderItem={(caregiver) => (
        <CaregiverSummary
          caregiver={caregiver}
          picked={picked?.includes(caregiver.userId)}
          disabled={picked?.length === MAX_ASKED_AT_ONCE && !picked.includes(caregiver.userId)}
          onPress={() => (picked ? togglePicked : onOpen)(caregiver.userId)}
        />
      )}
    />
  );
}
