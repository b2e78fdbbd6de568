import type { Booking } from '@dodam/domain/schemas/care/bookings';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { BookingMoves } from '@/libs/hooks/care/useBookingMoves';
import { useBookingView } from '@/libs/hooks/care/useBookingView';
import { useBookingText, useSessionText } from '@/libs/i18n/care';
import { useFormat } from '@/libs/i18n/format';
import { MoveButtons } from './MoveButtons';
import { StatusBadge, TimeLeft } from './StatusBadges';

interface Props {
  booking: Booking;
  moves: BookingMoves;
  onOpen: () => void;
}

export function BookingCard({ booking: answer, moves, onOpen }: Props) {
  const t = useBookingText();
  const { log } = useSessionText();
  const f = useFormat();
  const view = useBookingView(answer);
  const { booking, side, other } = view;
  const working = side === 'caregiver';
  const cardToRead = working && booking.sharedUntil && booking.children.some((child) => child.cardUnread);
  return (
    <Card gap="md">
      <Touchable onPress={onOpen}>
        <Stack>
          <Row gap="md">
            <Avatar name={other.nickname} url={other.photoUrl} />
            <Stack gap="none" grow>
              <Text variant="subheading">{f.period(booking.startAt, booking.endAt)}</Text>
              <Text variant="small" color="muted">
                {[other.nickname, view.children, working && f.neighborhood(booking.neighborhood)]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </Stack>
          </Row>
          <Row wrap justify="space-between">
            <Row gap="xs" wrap style={styles.badges}>
              <StatusBadge status={booking.status} />
              <TimeLeft view={view} />
              {booking.unreadMessages > 0 && (
                <Badge icon="chatbubble">{t.list.unread(booking.unreadMessages)}</Badge>
              )}
              {cardToRead && (
                <Badge tone="warning" icon="medkit">
                  {t.list.cardUnread}
                </Badge>
              )}
              {booking.problemOpen && <Badge tone="error">{t.list.problem}</Badge>}
            </Row>
            <Text variant="label">
              {working ? booking.earning > 0 && t.earn(f.won(booking.earning)) : f.won(booking.price)}
            </Text>
          </Row>
        </Stack>
      </Touchable>
      {working && booking.status === 'in_progress' && (
        <Button small variant="secondary" icon="create-outline" label={log.title} onPress={onOpen} />
      )}
      <MoveButtons
        small
        view={view}
        moves={moves}
        actions={view.actions.filter((action) => action !== 'reportProblem')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ badges: { flexShrink: 1 } });
