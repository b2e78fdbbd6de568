import { isActive, startClosesAt } from '@dodam/domain/rules/care/bookingMoves';
import { nextDeadline } from '@dodam/domain/rules/care/deadlines';
import { isBefore, millis } from '@dodam/domain/rules/time';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import type { BookingView } from '@/libs/hooks/care/useBookingView';
import { useBookingText } from '@/libs/i18n/care';
import { useFormat } from '@/libs/i18n/format';
import { bookingTones, StatusBadge, TimeLeft } from './StatusBadges';

function SessionProgress({ view: { booking, now } }: { view: BookingView }) {
  const t = useBookingText();
  const f = useFormat();
  const started = millis(booking.startedAt ?? booking.startAt);
  return (
    <>
      <ProgressBar
        good
        label={t.statuses.in_progress}
        value={(now - started) / (millis(booking.endAt) - started)}
      />
      <Row justify="space-between">
        {[t.started(f.time(started)), t.ends(f.time(booking.endAt))].map((words) => (
          <Text key={words} variant="small" color="muted">
            {words}
          </Text>
        ))}
      </Row>
    </>
  );
}

/** Where the booking stands, why it ended if it did, and the next instant at which that changes. */
export function StatusCard({ view }: { view: BookingView }) {
  const t = useBookingText();
  const f = useFormat();
  const { booking, side, other, now } = view;
  const { status, endReason } = booking;
  const headlines = t.headlines[side];
  const fellThrough = status === 'declined' || status === 'cancelled' || status === 'expired';
  const due = nextDeadline(booking, side, now);
  const running = status === 'in_progress';
  return (
    <Card tone={bookingTones[status]}>
      <Row gap="md">
        <Avatar name={other.nickname} url={other.photoUrl} size={52} />
        <Stack gap="xs" grow>
          <Row gap="xs" wrap>
            <StatusBadge status={status} onTint />
            <TimeLeft view={view} onTint />
          </Row>
          <Text variant="heading" aria-live="polite">
            {headlines[fellThrough ? 'ended' : status](other.nickname, view.children)}
          </Text>
        </Stack>
      </Row>
      {running ? (
        <SessionProgress view={view} />
      ) : (
        <Text variant="label">{f.period(booking.startAt, booking.endAt)}</Text>
      )}
      {endReason && <Text>{t.ended[side][endReason](other.nickname)}</Text>}
      {due && !(running && isBefore(now, booking.endAt)) && (
        <Text variant="small" color="muted">
          {t.deadlines[due.kind](f.dateTime(due.at))}
        </Text>
      )}
    </Card>
  );
}

/** What has gone off the usual path, and what to do about it. */
export function Notices({ view: { booking, side, now } }: { view: BookingView }) {
  const t = useBookingText().notices;
  const unstarted =
    booking.status === 'accepted' && !isBefore(now, startClosesAt(booking)) && !booking.escalatedAt;
  return (
    <>
      {booking.caregiverSuspended && booking.status === 'in_progress' && (
        <Banner tone="error">{t.suspended[side]}</Banner>
      )}
      {isActive(booking) && booking.paymentState === 'charging' && <Banner>{t.charging}</Banner>}
      {unstarted && (
        <Banner tone="warning">{(booking.noShowReportedAt ? t.noShow : t.notStarted)[side]}</Banner>
      )}
      {booking.problemOpen && <Banner tone="warning">{t.problemOpen}</Banner>}
    </>
  );
}
