import type { BookingAction } from '@dodam/domain/rules/care/bookingMoves';
import { Button, ButtonRow } from '@/components/ui/Button';
import type { BookingMoves } from '@/libs/hooks/care/useBookingMoves';
import type { BookingView } from '@/libs/hooks/care/useBookingView';
import { useBookingText } from '@/libs/i18n/care';

const quiet: BookingAction[] = ['decline', 'cancel', 'reportNoShow', 'reportProblem'];

interface Props {
  view: BookingView;
  moves: BookingMoves;
  actions: BookingAction[];
  small?: boolean;
}

/** The main move comes last, under the thumb. */
export function MoveButtons({ view, moves, actions, small }: Props) {
  const t = useBookingText();
  if (actions.length === 0) return null;
  const run = moves.of(view);
  return (
    <ButtonRow>
      {[...actions].reverse().map((action) => (
        <Button
          key={action}
          grow
          needsNetwork
          small={small}
          variant={quiet.includes(action) ? 'secondary' : 'primary'}
          label={action === 'cancel' && view.booking.status === 'requested' ? t.withdraw : t.actions[action]}
          onPress={run[action]}
        />
      ))}
    </ButtonRow>
  );
}
