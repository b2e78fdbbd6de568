import { spanMinutes } from '@dodam/domain/rules/care/spans';
import type { Earning, Payout } from '@dodam/domain/schemas/care/earnings';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { MenuCard } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useEarningsText } from '@/libs/i18n/earnings';
import { useFormat } from '@/libs/i18n/format';
import { sizes, space } from '@/styles/theme';

const tones = { pending: 'warning', held: 'info', paid: 'good', failed: 'error' } as const;

export function PayBadge({ status, onTint }: { status: keyof typeof tones; onTint?: boolean }) {
  return (
    <Badge tone={tones[status]} onTint={onTint}>
      {useEarningsText().statuses[status]}
    </Badge>
  );
}

function EarningRow({ earning, onPress }: { earning: Earning; onPress: () => void }) {
  const t = useEarningsText();
  const format = useFormat();
  const { kind, price, fee } = earning;
  const what = kind === 'session' ? format.duration(spanMinutes(earning)) : t.kinds[kind];
  const sum = kind === 'refund' ? t.refundLine : t.lessFee;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Stack gap="none" grow>
        <Text>{`${format.day(earning.startAt)} · ${what}`}</Text>
        <Text variant="small" color="muted">
          {sum(format.won(Math.abs(price)), format.won(Math.abs(fee)))}
        </Text>
      </Stack>
      <Stack gap="none" align="flex-end">
        <Text weight="bold">{format.won(earning.net)}</Text>
        <PayBadge status={earning.status} />
      </Stack>
    </Touchable>
  );
}

export function EmptyRow({ children }: { children: string }) {
  return (
    <Text color="muted" style={styles.empty}>
      {children}
    </Text>
  );
}

/** `onOpen` gets the id of a line's booking. */
export function EarningList({ lines, onOpen }: { lines: Earning[]; onOpen: (bookingId: string) => void }) {
  const t = useEarningsText();
  return (
    <MenuCard>
      {lines.map((line) => (
        <EarningRow key={line.id} earning={line} onPress={() => onOpen(line.bookingId)} />
      ))}
      {lines.length === 0 && <EmptyRow>{t.noSessions}</EmptyRow>}
    </MenuCard>
  );
}

/** When a payout was sent, or when a failed one is tried again. */
export function PayoutTime({ payout: { status, paidAt, retryAt } }: { payout: Payout }) {
  const t = useEarningsText();
  const format = useFormat();
  const line = paidAt
    ? t.paidAt(format.dateTime(paidAt))
    : status === 'failed' && retryAt && t.retryAt(format.dateTime(retryAt));
  return line ? (
    <Text variant="small" color="muted">
      {line}
    </Text>
  ) : null;
}

export function FailedPayoutBanner({ onChangeAccount }: { onChangeAccount: () => void }) {
  const t = useEarningsText();
  return (
    <Banner
      tone="error"
      action={<Button small variant="secondary" label={t.account.change} onPress={onChangeAccount} />}
    >
      {t.failed}
    </Banner>
  );
}

export function PayoutAmount({ payout }: { payout: Payout }) {
  return (
    <Row wrap style={styles.shrinks}>
      <Text weight="bold">{useFormat().won(payout.amount)}</Text>
      <PayBadge status={payout.status} />
    </Row>
  );
}

export function PayoutRow({ payout, onPress }: { payout: Payout; onPress: () => void }) {
  const t = useEarningsText();
  const format = useFormat();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row grow wrap justify="space-between">
        <Text>{t.weekTo(format.date(payout.periodEnd))}</Text>
        <PayoutAmount payout={payout} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: space.lg },
  shrinks: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    paddingVertical: space.md,
  },
});
