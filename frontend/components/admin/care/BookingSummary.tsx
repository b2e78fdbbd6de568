import type { Booking } from '@dodam/domain/schemas/care/bookings';
import type { ReactNode } from 'react';
import { StatusBadge } from '@/components/care/booking/StatusBadges';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCareAdminText } from '@/libs/i18n/careAdmin';
import { useFormat } from '@/libs/i18n/format';

interface Props {
  booking: Booking;
  onPress?: () => void;
  children?: ReactNode;
}

/** Who, when and how it stands, as an operator needs it. */
export function BookingSummary({ booking, onPress, children }: Props) {
  const t = useCareAdminText().booking;
  const format = useFormat();
  return (
    <Card onPress={onPress} gap="xs">
      <Row justify="space-between" wrap>
        <Text variant="subheading">{format.period(booking.startAt, booking.endAt)}</Text>
        <Text weight="bold">{format.won(booking.price)}</Text>
      </Row>
      <Text color="muted">{`${t.parties.parent} ${booking.parent.nickname} · ${t.parties.caregiver} ${booking.caregiver.nickname}`}</Text>
      <Row gap="xs" wrap>
        <StatusBadge status={booking.status} />
        {booking.problemOpen && (
          <Badge tone="error" icon="alert-circle">
            {t.problemOpen}
          </Badge>
        )}
        {booking.refunded > 0 && (
          <Badge tone="neutral">{`${t.refunded} ${format.won(booking.refunded)}`}</Badge>
        )}
      </Row>
      {children}
    </Card>
  );
}
