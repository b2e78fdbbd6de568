import { isActive, type BookingEvent } from '@dodam/domain/rules/care/bookingMoves';
import { spanMinutes } from '@dodam/domain/rules/care/spans';
import { streetOf } from '@/components/account/AddressLines';
import { RefundRows } from '@/components/account/RefundRows';
import { AmountRow } from '@/components/ui/AmountRow';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { Timeline } from '@/components/ui/Timeline';
import type { BookingView } from '@/libs/hooks/care/useBookingView';
import { useBookingText } from '@/libs/i18n/care';
import { useFormat } from '@/libs/i18n/format';
import { Fact } from '../Fact';

interface Props {
  view: BookingView;
}

export function Details({ view: { booking, side } }: Props) {
  const t = useBookingText().details;
  const f = useFormat();
  const children = booking.children.map(
    ({ name, ageMonths, hasHealthNotes }) =>
      [name, ageMonths !== null && f.months(ageMonths), hasHealthNotes && t.healthNotes]
        .filter(Boolean)
        .join(' · ') || f.childName({ name: '' }),
  );
  return (
    <Section title={t.title}>
      <Card gap="md">
        <Fact icon="calendar-outline" label={t.when}>
          {`${f.period(booking.startAt, booking.endAt)} · ${f.duration(spanMinutes(booking))}`}
        </Fact>
        {children.length > 0 && (
          <Fact icon="happy-outline" label={t.children}>
            {children.join('\n')}
          </Fact>
        )}
        <Fact icon="location-outline" label={t.where}>
          {booking.address ? streetOf(booking.address) : f.neighborhood(booking.neighborhood)}
        </Fact>
        {!!booking.notes && (
          <Fact icon="document-text-outline" label={t.notes}>
            {booking.notes}
          </Fact>
        )}
        {side === 'caregiver' && booking.status === 'requested' && (
          <Text variant="small" color="muted">
            {t.afterAccepting}
          </Text>
        )}
      </Card>
    </Section>
  );
}

/** What the parent paid and got back, or what the caregiver keeps. */
export function Money({ view: { booking, side } }: Props) {
  const t = useBookingText().money;
  const f = useFormat();
  const { price, refunded, earning, refunds } = booking;
  const charged = booking.paymentState === 'paid';
  const counts = charged || isActive(booking);
  if (side === 'caregiver' && !counts) return null;
  return (
    <Section title={t.title}>
      <Card>
        <AmountRow
          label={`${f.won(booking.hourlyRate)} × ${f.duration(spanMinutes(booking))}`}
          value={f.won(price)}
        />
        {side === 'parent' ? (
          <>
            <RefundRows refunds={refunds} />
            <Divider />
            <AmountRow
              total
              label={charged ? t.paid : counts ? t.due : t.notCharged}
              value={f.won(counts ? price - refunded : 0)}
            />
          </>
        ) : (
          <>
            {refunded > 0 && <AmountRow label={t.refundedToParent} value={f.won(-refunded)} />}
            <AmountRow label={t.fee} value={f.won(earning - (price - refunded))} />
            <Divider />
            <AmountRow total label={t.earning} value={f.won(earning)} />
          </>
        )}
      </Card>
    </Section>
  );
}

/** The review and any problems: what either side said afterwards. */
export function Outcome({ view: { booking } }: Props) {
  const t = useBookingText();
  const { review, problems } = booking;
  return (
    <>
      {review && (
        <Section title={t.review.title}>
          <Card>
            <Stars rating={review.rating} />
            {!!review.text && <Text>{review.text}</Text>}
          </Card>
        </Section>
      )}
      {problems.length > 0 && (
        <Section title={t.details.problems}>
          {problems.map(({ id, kind, description, settledAt, resolution }) => (
            <Card key={id}>
              <Row justify="space-between">
                <Text variant="label">{t.details.problemKinds[kind]}</Text>
                <Badge tone={settledAt ? 'good' : 'warning'}>
                  {settledAt ? t.details.settled : t.details.open}
                </Badge>
              </Row>
              {!!description && <Text color="muted">{description}</Text>}
              {!!resolution && <Text>{resolution}</Text>}
            </Card>
          ))}
        </Section>
      )}
    </>
  );
}

export function History({ view: { booking } }: Props) {
  const t = useBookingText();
  const f = useFormat();
  const steps = booking.timeline.map(({ event, status, at, note }) => ({
    title: t.events[event as BookingEvent],
    note: [f.dateTime(at), note].filter(Boolean).join(' · '),
    state: ['declined', 'cancelled', 'expired'].includes(status) ? ('stopped' as const) : ('done' as const),
  }));
  return (
    <Section title={t.details.timeline}>
      <Card>
        <Timeline steps={steps} />
      </Card>
    </Section>
  );
}
