import { payoutMoves, payoutStatuses } from '@dodam/domain/rules/care/payouts';
import { useState } from 'react';
import { FilterChips } from '@/components/admin/FilterChips';
import { PayoutAmount, PayoutTime } from '@/components/care/caregiver/EarningRows';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAllPayouts, useRetryPayout } from '@/libs/hooks/care/caregiver/useOperatorCare';
import { useCareAdminText } from '@/libs/i18n/careAdmin';
import { useEarningsText } from '@/libs/i18n/earnings';
import { useFormat } from '@/libs/i18n/format';
import { toast, toastSetback } from '@/libs/utils/toast';

export default function AllPayoutsScreen({ route }: ScreenProps<'AdminPayouts'>) {
  const t = useCareAdminText();
  const words = useEarningsText();
  const format = useFormat();
  const [status, setStatus] = useState(payoutStatuses.find((one) => one === route.params?.status));
  const retry = useRetryPayout();

  async function sendAgain(id: string) {
    const payout = await retry.mutateAsync({ params: { id } });
    if (payout.status === 'paid') toast(t.payoutSent);
    else toastSetback(t.payoutRefused);
  }

  return (
    <Screen wide title={t.payouts} scroll={false}>
      <EndlessList
        query={useAllPayouts(status)}
        header={
          <FilterChips
            choices={[undefined, ...payoutStatuses]}
            value={status}
            names={words.statuses}
            onChange={setStatus}
          />
        }
        keyOf={({ id }) => id}
        renderItem={(one) => (
          <Card>
            <Row justify="space-between" wrap>
              <Text variant="subheading">{one.nickname}</Text>
              <PayoutAmount payout={one} />
            </Row>
            <Text
              variant="small"
              color="muted"
            >{`${words.weekTo(format.date(one.periodEnd))} · ${t.attempts(one.attempts)}`}</Text>
            <PayoutTime payout={one} />
            {payoutMoves.retry.from.includes(one.status) && (
              <Button
                key={one.id}
                small
                needsNetwork
                variant="secondary"
                label={t.retry}
                spoken={`${t.retry}: ${one.nickname}`}
                onPress={() => sendAgain(one.id)}
              />
            )}
          </Card>
        )}
        empty={<EmptyState icon="wallet-outline" title={t.noPayouts} />}
      />
    </Screen>
  );
}
