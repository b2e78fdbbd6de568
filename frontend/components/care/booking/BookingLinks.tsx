import { isActive } from '@dodam/domain/rules/care/bookingMoves';
import { timeObstacle } from '@dodam/domain/rules/care/bookingTimes';
import type { Booking } from '@dodam/domain/schemas/care/bookings';
import { Badge } from '@/components/ui/Badge';
import { Button, ButtonRow } from '@/components/ui/Button';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { dial } from '@/libs/device/phone';
import { isExit, type BookingView } from '@/libs/hooks/care/useBookingView';
import { useBookingText, useSessionText } from '@/libs/i18n/care';
import { useFormat } from '@/libs/i18n/format';
import type { CareWish } from '@/libs/utils/careTime';
import { StatusBadge } from './StatusBadges';

interface Props {
  view: BookingView;
}

const stillWorks = (booking: Booking) => !booking.caregiverSuspended && !booking.caregiver.deleted;

export function ContactButtons({
  view,
  unread,
  onMessage,
}: Props & { unread: number; onMessage: () => void }) {
  const t = useSessionText();
  const { phone } = view.other;
  // A move that waits for this person is the main button.
  const main = view.actions.every(isExit) && isActive(view.booking);
  return (
    <ButtonRow>
      {phone && (
        <Button
          grow
          small={!main}
          variant="secondary"
          icon="call-outline"
          label={t.call}
          onPress={() => dial(phone)}
        />
      )}
      <Button
        grow
        small={!main}
        variant={main ? 'primary' : 'secondary'}
        icon="chatbubble-outline"
        label={unread > 0 ? t.messages.openUnread(unread) : t.messages.open}
        onPress={onMessage}
      />
    </ButtonRow>
  );
}

interface NextProps extends Props {
  alsoAsked: Booking[];
  onAskOthers: () => void;
  onAskAgain: (when: CareWish) => void;
}

/** Where a parent goes from a booking that is over. */
export function NextSteps({ view: { booking, side, now }, alsoAsked, onAskOthers, onAskAgain }: NextProps) {
  const t = useBookingText();
  const covered = alsoAsked.some((other) => isActive(other) || other.status === 'completed');
  if (side !== 'parent' || isActive(booking) || covered) return null;
  const { status, startAt, endAt, endReason } = booking;
  const done = status === 'completed';
  const sameTime = !done && endReason === 'payment_failed' && !timeObstacle(booking, now);
  return (
    <ButtonRow>
      {stillWorks(booking) && (
        <Button
          grow
          small
          needsNetwork
          variant={sameTime ? 'primary' : 'secondary'}
          label={done ? t.bookAgain : t.askAgain}
          onPress={() => onAskAgain(sameTime ? { startAt, endAt } : {})}
        />
      )}
      {!done && !sameTime && <Button grow small needsNetwork label={t.askOthers} onPress={onAskOthers} />}
    </ButtonRow>
  );
}

export function AlsoAsked({ bookings, onOpen }: { bookings: Booking[]; onOpen: (id: string) => void }) {
  const t = useBookingText().details;
  const f = useFormat();
  if (bookings.length === 0) return null;
  return (
    <Section title={t.alsoAsked}>
      <MenuCard>
        {bookings.map(({ id, caregiver, price, status }) => (
          <MenuRow
            key={id}
            label={caregiver.nickname}
            note={f.won(price)}
            value={<StatusBadge status={status} />}
            onPress={() => onOpen(id)}
          />
        ))}
      </MenuCard>
    </Section>
  );
}

export function BookingLinks({
  view,
  onCareCard,
  onProfile,
}: Props & { onCareCard: () => void; onProfile: () => void }) {
  const t = useBookingText();
  const { sheet } = useSessionText();
  const { booking, side, other } = view;
  const hasProfile = side === 'parent' && stillWorks(booking);
  if (!booking.sharedUntil && !hasProfile) return null;
  const unread = booking.children.some((child) => child.cardUnread);
  return (
    <MenuCard>
      {booking.sharedUntil && (
        <MenuRow
          icon="medkit-outline"
          label={sheet.of(view.children)}
          note={sheet.rowHint}
          value={unread && <Badge tone="warning">{sheet.unread[side]}</Badge>}
          onPress={onCareCard}
        />
      )}
      {hasProfile && (
        <MenuRow icon="person-outline" label={t.details.profile(other.nickname)} onPress={onProfile} />
      )}
    </MenuCard>
  );
}
