import { isBefore } from '@dodam/domain/rules/time';
import type { Estimate } from '@dodam/domain/schemas/care/bookings';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuCard } from '@/components/ui/Menu';
import { Skeleton, Loading } from '@/components/ui/Skeleton';
import { Divider, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { AmountRow } from '@/components/ui/AmountRow';
import { errorSentence, isRefusal } from '@/libs/api/errors';
import type { BookingRequest, Quote } from '@/libs/hooks/care/useBookingRequest';
import { useFindingText } from '@/libs/i18n/care';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';
import { serverNow } from '@/libs/stores/clock';
import { space } from '@/styles/theme';

const Note = ({ children }: { children: string }) => (
  <Text variant="small" color="muted">
    {children}
  </Text>
);

/** What cancelling would give back, as real dates and amounts. */
function useTerms() {
  const t = useFindingText().request;
  const f = useFormat();
  return ({ price, lateRefund, fullRefundBefore }: Estimate) =>
    isBefore(serverNow(), fullRefundBefore)
      ? t.terms(f.dateTime(fullRefundBefore), f.won(price), f.won(lateRefund))
      : t.lateTerms(f.won(lateRefund));
}

/** One caregiver's price, or the server's reason why they cannot be asked. */
function QuoteLines({ quote, minutes, alone }: { quote: Quote; minutes: number; alone: boolean }) {
  const t = useFindingText().request;
  const common = useCommonText();
  const f = useFormat();
  const terms = useTerms();
  const { caregiver, query, estimate } = quote;
  if (query.error) {
    return (
      <>
        <Banner tone="error" title={alone ? undefined : t.leftOut(caregiver.nickname)}>
          {errorSentence(query.error)}
        </Banner>
        {!isRefusal(query.error) && <Button variant="link" label={common.retry} onPress={query.refetch} />}
      </>
    );
  }
  if (query.isPaused && !estimate) return <Note>{common.offlineEmpty}</Note>;
  if (!estimate) {
    return (
      <Loading>
        <Skeleton height={72} />
      </Loading>
    );
  }
  const sum = `${f.won(estimate.hourlyRate)} × ${f.duration(minutes)}`;
  if (!alone) {
    return (
      <>
        <AmountRow total label={caregiver.nickname} value={f.won(estimate.price)} />
        <Note>{`${sum}. ${terms(estimate)}`}</Note>
      </>
    );
  }
  return (
    <>
      <AmountRow label={sum} value={f.won(estimate.price)} />
      <Divider />
      <AmountRow total label={t.estimate} value={f.won(estimate.price)} />
      <Note>{`${t.charged(caregiver.nickname)} ${terms(estimate)} ${t.lapses(f.dateTime(estimate.expiresAt))}`}</Note>
    </>
  );
}

export function EstimateCard({ request: { quotes, time, children } }: { request: BookingRequest }) {
  const t = useFindingText().request;
  const [first, second] = quotes;
  if (!first) {
    return (
      <Banner tone="brand" icon="calculator-outline">
        {children.ids.length === 0 ? t.chooseChild : t.chooseTime}
      </Banner>
    );
  }
  if (!second) {
    return (
      <Card>
        <QuoteLines alone quote={first} minutes={time.minutes} />
      </Card>
    );
  }
  return (
    <>
      <MenuCard>
        {quotes.map((quote) => (
          <Stack key={quote.caregiver.userId} gap="xs" style={{ paddingVertical: space.md }}>
            <QuoteLines alone={false} quote={quote} minutes={time.minutes} />
          </Stack>
        ))}
      </MenuCard>
      <Banner>{t.chargedOnce}</Banner>
    </>
  );
}
