import { useState } from 'react';
import { DealCard, UpcomingDealCard } from '@/components/shop/catalog/DealCard';
import { NoDeals } from '@/components/shop/catalog/DealFair';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { useCartButton } from '@/libs/hooks/shop/useCart';
import { useDealReminders, useDeals } from '@/libs/hooks/shop/useDeals';
import { useOpenProduct } from '@/libs/hooks/shop/useOpenProduct';
import { useShopText } from '@/libs/i18n/shop/browsing';

export default function DealsScreen() {
  const { deals: t, offlineNote } = useShopText();
  const { active, upcoming, live, soon } = useDeals();
  const reminders = useDealReminders();
  const open = useOpenProduct();
  const [showsLive, setShowsLive] = useState(true);
  const [query, deals] = showsLive ? [active, live] : [upcoming, soon];

  return (
    <Screen
      title={t.title}
      actions={[useCartButton()]}
      scroll={false}
      savedAt={query.dataUpdatedAt}
      offlineNote={offlineNote}
    >
      <EndlessList
        query={{ ...query, data: query.data && deals }}
        keyOf={({ id }) => id}
        header={
          <ChipRow label={t.title}>
            <Chip label={t.live} selected={showsLive} onPress={() => setShowsLive(true)} />
            <Chip label={t.soon} selected={!showsLive} onPress={() => setShowsLive(false)} />
          </ChipRow>
        }
        renderItem={(deal) =>
          showsLive ? (
            <DealCard deal={deal} onOpen={open} />
          ) : (
            <UpcomingDealCard deal={deal} onOpen={open} reminders={reminders} />
          )
        }
        empty={
          showsLive ? (
            <NoDeals next={soon[0]} />
          ) : (
            <EmptyState icon="alarm-outline" title={t.noneSoon} note={t.noneHint} />
          )
        }
      />
    </Screen>
  );
}
