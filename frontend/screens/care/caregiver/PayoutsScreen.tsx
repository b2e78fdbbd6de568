import { PayoutRow } from '@/components/care/caregiver/EarningRows';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { usePayouts } from '@/libs/hooks/care/caregiver/useEarnings';
import { useEarningsText } from '@/libs/i18n/earnings';

export default function PayoutsScreen({ navigation }: ScreenProps<'Payouts'>) {
  const t = useEarningsText();
  return (
    <Screen title={t.payouts} scroll={false}>
      <EndlessList
        query={usePayouts()}
        keyOf={({ id }) => id}
        renderItem={(one) => (
          <Card flush>
            <PayoutRow payout={one} onPress={() => navigation.navigate('Payout', { id: one.id })} />
          </Card>
        )}
        empty={<EmptyState icon="wallet-outline" title={t.noPayouts} />}
      />
    </Screen>
  );
}
