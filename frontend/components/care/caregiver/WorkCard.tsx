import { expiresAt } from '@dodam/domain/rules/care/bookingMoves';
import type { Booking } from '@dodam/domain/schemas/care/bookings';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Countdown } from '@/components/ui/Countdown';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useFormat } from '@/libs/i18n/format';

/** A request or a session as its caregiver weighs it: when, where, whom, the earning and the time left to answer. */
export function WorkCard({ booking, onPress }: { booking: Booking; onPress: () => void }) {
  const t = useCaregiverText().desk;
  const format = useFormat();
  const ages = booking.children.flatMap(({ ageMonths }) =>
    ageMonths === null ? [] : format.months(ageMonths),
  );
  return (
    <Card onPress={onPress} gap="md">
      <Row gap="md">
        <Avatar name={booking.parent.nickname} />
        <Stack gap="none" grow>
          <Text variant="subheading">{format.period(booking.startAt, booking.endAt)}</Text>
          <Text variant="small" color="muted">
            {[format.neighborhood(booking.neighborhood), ...ages].join(' · ')}
          </Text>
        </Stack>
        <Stack gap="none" align="flex-end">
          <Text variant="caption" color="muted">
            {t.youEarn}
          </Text>
          <Text variant="subheading" weight="bold">
            {format.won(booking.earning)}
          </Text>
        </Stack>
      </Row>
      <Row gap="xs" wrap>
        {booking.status === 'requested' && (
          <Badge tone="warning" icon="time-outline">
            <Countdown until={expiresAt(booking)} wording={t.timeLeft} />
          </Badge>
        )}
        {booking.children.some((child) => child.hasHealthNotes) && (
          <Badge tone="info" icon="medkit">
            {t.healthNotes}
          </Badge>
        )}
      </Row>
    </Card>
  );
}
