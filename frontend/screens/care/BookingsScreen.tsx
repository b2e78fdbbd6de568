import { useState } from 'react';
import { BookingCard } from '@/components/care/booking/BookingCard';
import { MoveForms } from '@/components/care/booking/MoveForms';
import { sides, SideTabs } from '@/components/care/booking/SideTabs';
import { KeptSheetRows } from '@/components/care/session/KeptSheetRows';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { useBookingMoves } from '@/libs/hooks/care/useBookingMoves';
import { useBookings, useHasWorked } from '@/libs/hooks/care/useBookings';
import { useKeptSheets } from '@/libs/hooks/care/useKeptSheets';
import { useMe } from '@/libs/hooks/useMe';
import { useBookingText } from '@/libs/i18n/care';

const scopes = ['active', 'past'] as const;

export default function BookingsScreen({ route, navigation }: ScreenProps<'Bookings'>) {
  const t = useBookingText().list;
  const { role } = useMe();
  const hasWorked = useHasWorked();
  const side =
    sides.find((name) => name === route.params?.as) ?? (role === 'caregiver' ? 'caregiver' : 'parent');
  const [scope, setScope] = useState<(typeof scopes)[number]>('active');
  const query = useBookings(side, scope);
  const moves = useBookingMoves();
  const { sheets } = useKeptSheets();
  const findCare = { label: t.findCare, onPress: () => navigation.popTo('Tabs', { screen: 'Care' }) };

  return (
    <Screen title={t.title} scroll={false} savedAt={query.dataUpdatedAt}>
      <EndlessList
        query={query}
        keyOf={({ id }) => id}
        header={
          <>
            <KeptSheetRows sheets={sheets} onOpen={(id) => navigation.navigate('CareSheet', { id })} />
            {(hasWorked || side === 'caregiver') && (
              <SideTabs side={side} onChange={(as) => navigation.setParams({ as })} />
            )}
            <ChipRow>
              {scopes.map((name) => (
                <Chip
                  key={name}
                  label={t.scopes[name]}
                  selected={name === scope}
                  onPress={() => setScope(name)}
                />
              ))}
            </ChipRow>
          </>
        }
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t.empty[scope]}
            note={t.emptyHint[side]}
            action={side === 'parent' ? findCare : undefined}
          />
        }
        renderItem={(booking) => (
          <BookingCard
            key={booking.id}
            booking={booking}
            moves={moves}
            onOpen={() => navigation.navigate('Booking', { id: booking.id })}
          />
        )}
      />
      <MoveForms moves={moves} />
    </Screen>
  );
}
