import { problemInput } from '@dodam/domain/schemas/care/bookings';
import { reviewInput } from '@dodam/domain/schemas/care/reviews';
import { useController } from 'react-hook-form';
import { Field } from '@/components/ui/Field';
import { FormText } from '@/components/ui/Form';
import { FormSheet } from '@/components/ui/FormSheet';
import { StarInput } from '@/components/ui/Stars';
import type { BookingMoves, OpenForm } from '@/libs/hooks/care/useBookingMoves';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useBookingText } from '@/libs/i18n/care';
import { useCommonText } from '@/libs/i18n/common';

type Props = OpenForm & { moves: BookingMoves };

function ReviewSheet({ booking, moves }: Props) {
  const t = useBookingText();
  const { optional } = useCommonText();
  const form = useApiForm(reviewInput, { bookingId: booking.id, rating: 0, text: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'rating' });
  const question = t.review.question(booking.caregiver.nickname);
  return (
    <FormSheet
      title={t.actions.review}
      control={form.control}
      saveLabel={t.review.send}
      onSave={form.submit(moves.sendReview)}
      onClose={moves.closeForm}
    >
      <Field label={question} error={fieldState.error && t.review.noRating}>
        <StarInput label={question} value={field.value} onChange={field.onChange} />
      </Field>
      <FormText
        control={form.control}
        name="text"
        label={optional(t.review.label)}
        hint={t.review.hint}
        multiline
      />
    </FormSheet>
  );
}

function ProblemSheet({ moves, ...open }: Props) {
  const t = useBookingText();
  const form = useApiForm(problemInput, { description: '' });
  return (
    <FormSheet
      title={t.actions[open.action]}
      control={form.control}
      saveLabel={t.report.send}
      onSave={form.submit((body) => moves.sendProblem(open, body))}
      onClose={moves.closeForm}
    >
      <FormText
        control={form.control}
        name="description"
        label={t.report.label}
        hint={t.report.hint}
        multiline
      />
    </FormSheet>
  );
}

/** The sheet of whichever move needs something typed. Draws nothing until one is opened. */
export function MoveForms({ moves }: { moves: BookingMoves }) {
  if (!moves.form) return null;
  const Form = moves.form.action === 'review' ? ReviewSheet : ProblemSheet;
  return <Form {...moves.form} moves={moves} />;
}
