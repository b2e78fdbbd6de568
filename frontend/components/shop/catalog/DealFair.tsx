import type { Deal, Product } from '@dodam/domain/schemas/shop/products';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { Loading, Skeleton } from '@/components/ui/Skeleton';
import type { DealReminders, Deals } from '@/libs/hooks/shop/useDeals';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { DealCard, UpcomingDealCard } from './DealCard';
import { Pager } from './Pager';

const SHOWN_LIVE = 6;
const SHOWN_SOON = 2;

export function NoDeals({ next }: { next: Deal | undefined }) {
  const { deals: t } = useShopText();
  const format = useFormat();
  const note = next ? t.next(format.dateTime(next.startsAt)) : t.noneHint;
  return <EmptyState icon="pricetags-outline" title={t.none} note={note} />;
}

interface Props {
  deals: Deals;
  reminders: DealReminders;
  onOpen: (product: Product) => void;
  onSeeAll: () => void;
}

/** The top of Shop home: the deals that end soonest, and after them the next to start. */
export function DealFair({ deals: { active, live, soon }, reminders, onOpen, onSeeAll }: Props) {
  const { deals: t } = useShopText();
  const { seeAll } = useCommonText();
  const action = { label: seeAll, spoken: `${seeAll}: ${t.title}`, onPress: onSeeAll };
  const pages = [
    ...live.slice(0, SHOWN_LIVE).map((deal) => <DealCard key={deal.id} deal={deal} onOpen={onOpen} />),
    ...soon
      .slice(0, SHOWN_SOON)
      .map((deal) => <UpcomingDealCard key={deal.id} {...{ deal, onOpen, reminders }} />),
  ];
  const skeleton = (
    <Loading>
      <Skeleton height={172} />
    </Loading>
  );
  return (
    <Section large title={t.title} action={pages.length > 0 ? action : undefined}>
      <QueryView query={active} skeleton={skeleton}>
        {() =>
          live.length > 0 ? (
            <Pager pages={pages} />
          ) : (
            <Card flush>
              <NoDeals next={soon[0]} />
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}
