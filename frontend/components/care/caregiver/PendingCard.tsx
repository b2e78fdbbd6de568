import type { Earnings } from '@dodam/domain/schemas/care/earnings';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useEarningsText } from '@/libs/i18n/earnings';
import { useFormat } from '@/libs/i18n/format';

/** What is still to be paid, and when. */
export function PendingCard({ earnings, onPress }: { earnings: Earnings; onPress?: () => void }) {
  const t = useEarningsText();
  const format = useFormat();
  const { pending, paid, nextPayoutDate, account } = earnings;
  return (
    <Card tone="brand" onPress={onPress}>
      <Text variant="small" color="muted">
        {t.pendingUntil(format.day(nextPayoutDate))}
      </Text>
      <Row justify="space-between">
        <Text variant="display" style={styles.amount} testID="pending-earnings">
          {format.won(pending)}
        </Text>
        {onPress && <Icon name="chevron-forward" />}
      </Row>
      <Text variant="small" color="muted">
        {t.paidSoFar(format.won(paid))}
        {account && ` · ${t.accountEnding(account.last4)}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ amount: { fontSize: 30, lineHeight: 40 } });
