import { isActive } from '@dodam/domain/rules/care/bookingMoves';
import { slotsOn } from '@dodam/domain/rules/care/weeklyHours';
import { koreanDate, millis, weekdayOf } from '@dodam/domain/rules/time';
import { useState } from 'react';
import { BookingCard } from '@/components/care/booking/BookingCard';
import { MoveForms } from '@/components/care/booking/MoveForms';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { CardSkeletons } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useMonthWork } from '@/libs/hooks/care/caregiver/useWork';
import { useBookingMoves } from '@/libs/hooks/care/useBookingMoves';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useFormat } from '@/libs/i18n/format';
import { today } from '@/libs/stores/clock';
import { withProfile, type ProfileScreenProps } from './withProfile';

function ScheduleScreen({ profile, navigation }: ProfileScreenProps) {
  const { schedule: t, daysOff } = useCaregiverText();
  const format = useFormat();
  const moves = useBookingMoves();
  const [day, setDay] = useState(today);
  const month = useMonthWork(`${day.slice(0, 7)}-01`);
  const work = (month.data ?? []).filter((booking) => isActive(booking) || booking.status === 'completed');
  const ofDay = work
    .filter(({ startAt }) => koreanDate(startAt) === day)
    .sort((a, b) => millis(a.startAt) - millis(b.startAt));
  const hours = slotsOn(profile.slots, weekdayOf(day)).map(({ start, end }) => `${start}–${end}`);
  const dates = work.map(({ startAt }) => koreanDate(startAt));

  return (
    <Screen title={t.title}>
      <Card>
        <MonthCalendar
          selected={[day]}
          onPick={setDay}
          onMonth={setDay}
          dots={{ dates, meaning: t.booked }}
        />
      </Card>
      <Section
        title={format.day(day)}
        action={{ label: daysOff.set, onPress: () => navigation.navigate('CaregiverDaysOff') }}
      >
        {day >= today() && (
          <Row gap="xs" wrap>
            {profile.daysOff.includes(day) ? (
              <Badge tone="neutral" icon="cafe">
                {daysOff.dayOff}
              </Badge>
            ) : (
              <Text variant="small" color="muted">
                {hours.length > 0 ? t.open(hours.join(', ')) : t.closed}
              </Text>
            )}
          </Row>
        )}
        <QueryView query={month} skeleton={<CardSkeletons count={1} />}>
          {() =>
            ofDay.length === 0 ? (
              <EmptyState icon="calendar-clear-outline" title={t.empty} />
            ) : (
              ofDay.map((booking) => (
                <BookingCard
                  key={booking.id}
                  booking={booking}
                  moves={moves}
                  onOpen={() => navigation.navigate('Booking', { id: booking.id })}
                />
              ))
            )
          }
        </QueryView>
      </Section>
      <MoveForms moves={moves} />
    </Screen>
  );
}

export default withProfile(ScheduleScreen);
