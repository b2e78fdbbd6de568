import type { OwedRefund } from '@dodam/domain/schemas/money/payments';
import { clsx } from 'clsx';
import { Badge } from '@/components/ui/Badge';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useOwedRefunds, useRetryRefund } from '@/libs/hooks/shop/useFulfilment';
import { useFormat } from '@/libs/i18n/format';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';
import { toast, toastSetback } from '@/libs/utils/toast';

export default function RefundsScreen({ navigation }: ScreenProps<'AdminRefunds'>) {
  const { refunds: t } = useShopOperatorText();
  const format = useFormat();
  const retry = useRetryRefund();

  async function sendAgain(id: string) {
    const { status } = await retry({ params: { id } });
    if (status === 'paid') toast(t.paid);
    else toastSetback(t.stillOwed);
  }

  const renderItem = ({ id, amount, subjectType, subjectId, failures, createdAt, retryAt }: OwedRefund) => (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="heading">{format.won(amount)}</Text>
        <Badge tone={failures > 0 ? 'error' : 'warning'}>
          {failures > 0 ? t.failed(failures) : t.pending}
        </Badge>
      </Row>
      <Text variant="small" color="muted">
        {clsx(
          t.subjects[subjectType],
          '·',
          format.dateTime(createdAt),
          retryAt && `· ${t.nextTry(format.dateTime(retryAt))}`,
        )}
      </Text>
      <ButtonRow>
        <Button
          grow
          small
          variant="secondary"
          label={t.open[subjectType]}
          onPress={() =>
            navigation.navigate(subjectType === 'order' ? 'AdminOrder' : 'AdminBooking', { id: subjectId })
          }
        />
        <Button grow small needsNetwork label={t.retry} onPress={() => sendAgain(id)} />
      </ButtonRow>
    </Card>
  );

  return (
    <Screen wide title={t.title} scroll={false}>
      <EndlessList
        query={useOwedRefunds()}
        keyOf={({ id }) => id}
        renderItem={renderItem}
        empty={<EmptyState icon="checkmark-done-outline" title={t.none} note={t.noneHint} />}
      />
    </Screen>
  );
}
