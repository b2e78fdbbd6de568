import { expiresAt, type BookingStatus } from '@dodam/domain/rules/care/bookingMoves';
import { Badge } from '@/components/ui/Badge';
import { Countdown } from '@/components/ui/Countdown';
import type { BookingView } from '@/libs/hooks/care/useBookingView';
import { useBookingText } from '@/libs/i18n/care';
import type { Tone } from '@/styles/theme';

export const bookingTones: Record<BookingStatus, Tone> = {
  requested: 'warning',
  accepted: 'good',
  in_progress: 'good',
  completed: 'info',
  declined: 'neutral',
  cancelled: 'neutral',
  expired: 'neutral',
};

export function StatusBadge({ status, onTint }: { status: BookingStatus; onTint?: boolean }) {
  return (
    <Badge tone={bookingTones[status]} onTint={onTint}>
      {useBookingText().statuses[status]}
    </Badge>
  );
}

/** For a request that this person can still answer. */
export function TimeLeft({ view, onTint }: { view: BookingView; onTint?: boolean }) {
  const t = useBookingText();
  if (!view.actions.includes('accept')) return null;
  return (
    <Badge icon="time-outline" onTint={onTint}>
      <Countdown until={expiresAt(view.booking)} wording={t.timeLeft} />
    </Badge>
  );
}
