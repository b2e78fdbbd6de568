import { bookingStatuses, type BookingStatus } from '@dodam/domain/rules/care/bookingMoves';
import { useState } from 'react';
import { BookingSummary } from '@/components/admin/care/BookingSummary';
import { FilterChips } from '@/components/admin/FilterChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { useAllBookings } from '@/libs/hooks/care/caregiver/useOperatorCare';
import { useBookingText } from '@/libs/i18n/care';
import { useCareAdminText } from '@/libs/i18n/careAdmin';

export default function AllBookingsScreen({ navigation, route }: ScreenProps<'AdminBookings'>) {
  const t = useCareAdminText();
  const { statuses } = useBookingText();
  const [status, setStatus] = useState<BookingStatus>();
  return (
    <Screen wide title={t.bookings} scroll={false}>
      <EndlessList
        query={useAllBookings({ status, userId: route.params?.userId })}
        header={
          <FilterChips
            choices={[undefined, ...bookingStatuses]}
            value={status}
            names={statuses}
            onChange={setStatus}
          />
        }
        keyOf={({ id }) => id}
        renderItem={(one) => (
          <BookingSummary booking={one} onPress={() => navigation.navigate('AdminBooking', { id: one.id })} />
        )}
        empty={<EmptyState icon="calendar-outline" title={t.noBookings} />}
      />
    </Screen>
  );
}
