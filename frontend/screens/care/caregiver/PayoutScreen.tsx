import {
  EarningList,
  FailedPayoutBanner,
  PayBadge,
  PayoutTime,
} from '@/components/care/caregiver/EarningRows';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePayout } from '@/libs/hooks/care/caregiver/useEarnings';
import { useEarningsText } from '@/libs/i18n/earnings';
import { useFormat } from '@/libs/i18n/format';

export default function PayoutScreen({ navigation, route }: ScreenProps<'Payout'>) {
  const t = useEarningsText();
  const format = useFormat();
  return (
    <Screen title={t.payout}>
      <QueryView query={usePayout(route.params.id)}>
        {(detail) => (
          <>
            <Card tone="brand">
              <Row justify="space-between" wrap>
                <Text color="muted">{t.weekTo(format.date(detail.periodEnd))}</Text>
                <PayBadge status={detail.status} onTint />
              </Row>
              <Text variant="display">{format.won(detail.amount)}</Text>
              <PayoutTime payout={detail} />
            </Card>
            {detail.status === 'failed' && (
              <FailedPayoutBanner onChangeAccount={() => navigation.navigate('PayoutAccount')} />
            )}
            <Section title={t.covers}>
              <EarningList lines={detail.earnings} onOpen={(id) => navigation.navigate('Booking', { id })} />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
