import type { Booking } from '@dodam/domain/schemas/care/bookings';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useBooking } from '@/libs/hooks/care/useBookings';
import { useCareSearch } from '@/libs/hooks/care/useCareSearch';
import { useBookingText } from '@/libs/i18n/care';
import { SearchFrame } from './SearchFrame';

const Others = ({ title, booking }: { title: string; booking: Booking }) => (
  <SearchFrame title={title} search={useCareSearch(booking)} />
);

/** Who is free for the time and the children of a booking that fell through. */
export default function AskOthersScreen({ route }: ScreenProps<'AskOthers'>) {
  const title = useBookingText().askOthers;
  const { query } = useBooking(route.params.id);
  if (query.data) return <Others title={title} booking={query.data} />;
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
