import type { Booking } from '@dodam/domain/schemas/care/bookings';
import { Details, History, Money, Outcome } from '@/components/care/booking/BookingFacts';
import { AlsoAsked, BookingLinks, ContactButtons, NextSteps } from '@/components/care/booking/BookingLinks';
import { MoveButtons } from '@/components/care/booking/MoveButtons';
import { MoveForms } from '@/components/care/booking/MoveForms';
import { Notices, StatusCard } from '@/components/care/booking/StatusCard';
import { CareLogCard } from '@/components/care/session/CareLogCard';
import { KeptSheetRows } from '@/components/care/session/KeptSheetRows';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useBookingMoves } from '@/libs/hooks/care/useBookingMoves';
import { useAlsoAsked, useBooking } from '@/libs/hooks/care/useBookings';
import { isExit, useBookingView } from '@/libs/hooks/care/useBookingView';
import { useCareLog } from '@/libs/hooks/care/useCareLog';
import { useKeptSheets } from '@/libs/hooks/care/useKeptSheets';
import { useBookingText } from '@/libs/i18n/care';
import { useOnline } from '@/libs/stores/connection';

type Props = Pick<ScreenProps<'Booking'>, 'navigation'> & {
  answer: Booking;
  unread: number;
  savedAt: number;
  /** False for a saved copy that has not been fetched again. */
  isCurrent: boolean;
};

function OneBooking({ answer, unread, savedAt, isCurrent, navigation }: Props) {
  const t = useBookingText();
  const view = useBookingView(answer, isCurrent);
  const moves = useBookingMoves();
  const log = useCareLog(answer);
  const alsoAsked = useAlsoAsked(answer);
  const { id, caregiverId } = answer;
  const openMessages = () => navigation.navigate('BookingMessages', { id });

  return (
    <Screen
      title={t.title}
      savedAt={savedAt}
      footer={
        <>
          <ContactButtons view={view} unread={unread} onMessage={openMessages} />
          <MoveButtons view={view} moves={moves} actions={view.actions.filter((action) => !isExit(action))} />
        </>
      }
    >
      <StatusCard view={view} />
      <Notices view={view} />
      <NextSteps
        view={view}
        alsoAsked={alsoAsked}
        onAskOthers={() => navigation.navigate('AskOthers', { id })}
        onAskAgain={(when) => navigation.navigate('BookingRequest', { ...when, ids: caregiverId, like: id })}
      />
      <AlsoAsked bookings={alsoAsked} onOpen={(other) => navigation.replace('Booking', { id: other })} />
      <BookingLinks
        view={view}
        onCareCard={() => navigation.navigate('CareSheet', { id })}
        onProfile={() => navigation.navigate('Caregiver', { id: caregiverId })}
      />
      <CareLogCard view={view} log={log} />
      <Details view={view} />
      <Money view={view} />
      <Outcome view={view} />
      <History view={view} />
      <MoveButtons small view={view} moves={moves} actions={view.actions.filter(isExit)} />
      <MoveForms moves={moves} />
    </Screen>
  );
}

export default function BookingScreen({ route, navigation }: ScreenProps<'Booking'>) {
  const t = useBookingText();
  const { id } = route.params;
  const { query, unreadMessages } = useBooking(id);
  const online = useOnline();
  const kept = useKeptSheets().sheets.filter(({ bookingId }) => bookingId === id);
  if (query.data) {
    return (
      <OneBooking
        answer={query.data}
        unread={unreadMessages}
        savedAt={query.dataUpdatedAt}
        isCurrent={online && query.isFetchedAfterMount && !query.isError}
        navigation={navigation}
      />
    );
  }
  return (
    <Screen title={t.title}>
      <KeptSheetRows sheets={kept} onOpen={() => navigation.navigate('CareSheet', { id })} />
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
