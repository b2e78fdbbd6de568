import { expiresAt } from '@dodam/domain/rules/care/bookingMoves';
import { weeklyMinutes } from '@dodam/domain/rules/care/weeklyHours';
import { millis } from '@dodam/domain/rules/time';
import type { CaregiverProfile } from '@dodam/domain/schemas/care/applications';
import type { Booking } from '@dodam/domain/schemas/care/bookings';
import { BookingCard } from '@/components/care/booking/BookingCard';
import { MoveForms } from '@/components/care/booking/MoveForms';
import { DeskCard } from '@/components/care/caregiver/DeskCard';
import { PendingCard } from '@/components/care/caregiver/PendingCard';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { CardSkeletons } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useEarnings } from '@/libs/hooks/care/caregiver/useEarnings';
import { useChangeCaregiver } from '@/libs/hooks/care/caregiver/useMyCaregiver';
import { useActiveWork } from '@/libs/hooks/care/caregiver/useWork';
import { useBookingMoves } from '@/libs/hooks/care/useBookingMoves';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useEarningsText } from '@/libs/i18n/earnings';
import { useFormat } from '@/libs/i18n/format';
import { today } from '@/libs/stores/clock';

const UPCOMING_SHOWN = 3;

type Props = Pick<ScreenProps<'CaregiverHome'>, 'navigation'> & { profile: CaregiverProfile };

/** The home of someone who has been approved. */
export function Desk({ profile, navigation }: Props) {
  const t = useCaregiverText();
  const earningsTitle = useEarningsText().title;
  const format = useFormat();
  const moves = useBookingMoves();
  const work = useActiveWork();
  const money = useEarnings();
  const change = useChangeCaregiver();
  const approved = profile.status === 'approved';
  const daysOff = profile.daysOff.filter((date) => date >= today()).length;
  const cardOf = (booking: Booking) => (
    <BookingCard
      key={booking.id}
      booking={booking}
      moves={moves}
      onOpen={() => navigation.navigate('Booking', { id: booking.id })}
    />
  );

  return (
    <>
      {approved && <DeskCard profile={profile} onPause={(paused) => change({ paused })} />}
      <QueryView query={work} skeleton={<CardSkeletons count={1} />}>
        {({ items }) => {
          const requests = items
            .filter(({ status }) => status === 'requested')
            .sort((a, b) => millis(expiresAt(a)) - millis(expiresAt(b)));
          const coming = items.filter(({ status }) => status === 'accepted').slice(0, UPCOMING_SHOWN);
          const running = items.filter(({ status }) => status === 'in_progress');
          return (
            <>
              {running.length > 0 && <Section title={t.desk.running}>{running.map(cardOf)}</Section>}
              {approved && (
                <Section title={t.desk.requests}>
                  {requests.map(cardOf)}
                  {requests.length === 0 && <Text color="muted">{t.desk.noRequests}</Text>}
                </Section>
              )}
              {coming.length > 0 && <Section title={t.desk.upcoming}>{coming.map(cardOf)}</Section>}
            </>
          );
        }}
      </QueryView>
      <QueryView query={money} skeleton={<CardSkeletons count={1} />}>
        {(earned) => <PendingCard earnings={earned} onPress={() => navigation.navigate('Earnings')} />}
      </QueryView>
      <MenuCard>
        <MenuRow
          icon="calendar-outline"
          label={t.schedule.title}
          onPress={() => navigation.navigate('CaregiverSchedule')}
        />
        <MenuRow
          icon="list-outline"
          label={t.desk.bookings}
          onPress={() => navigation.navigate('Bookings', { as: 'caregiver' })}
        />
        <MenuRow
          icon="wallet-outline"
          label={earningsTitle}
          onPress={() => navigation.navigate('Earnings')}
        />
      </MenuCard>
      {approved && (
        <MenuCard>
          <MenuRow
            icon="time-outline"
            label={t.hours.title}
            note={t.hours.perWeek(format.duration(weeklyMinutes(profile.slots)))}
            onPress={() => navigation.navigate('CaregiverHours')}
          />
          <MenuRow
            icon="cafe-outline"
            label={t.daysOff.title}
            note={daysOff > 0 ? t.daysOff.count(daysOff) : t.daysOff.none}
            onPress={() => navigation.navigate('CaregiverDaysOff')}
          />
          <MenuRow
            icon="create-outline"
            label={t.offer.title}
            onPress={() => navigation.navigate('CaregiverOffer')}
          />
          <MenuRow
            icon="eye-outline"
            label={t.desk.publicProfile}
            onPress={() => navigation.navigate('Caregiver', { id: profile.userId })}
          />
        </MenuCard>
      )}
      <MoveForms moves={moves} />
    </>
  );
}
