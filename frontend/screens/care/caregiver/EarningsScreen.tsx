import {
  EarningList,
  EmptyRow,
  FailedPayoutBanner,
  PayoutRow,
} from '@/components/care/caregiver/EarningRows';
import { PendingCard } from '@/components/care/caregiver/PendingCard';
import { WeeklyChart } from '@/components/care/caregiver/WeeklyChart';
import { Banner } from '@/components/ui/Banner';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useEarnings } from '@/libs/hooks/care/caregiver/useEarnings';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useCommonText } from '@/libs/i18n/common';
import { useEarningsText } from '@/libs/i18n/earnings';
import { useFormat } from '@/libs/i18n/format';

const SHOWN = 4;

export default function EarningsScreen({ navigation }: ScreenProps<'Earnings'>) {
  const t = useEarningsText();
  const { masked } = useCaregiverText().account;
  const { seeAll } = useCommonText();
  const format = useFormat();
  const query = useEarnings();
  const changeAccount = () => navigation.navigate('PayoutAccount');
  const seeAllOf = (list: unknown[], title: string, screen: 'EarningsSessions' | 'Payouts') =>
    list.length > SHOWN
      ? { label: seeAll, spoken: `${seeAll}: ${title}`, onPress: () => navigation.navigate(screen) }
      : undefined;

  return (
    <Screen title={t.title}>
      <QueryView query={query}>
        {(earned) => (
          <>
            <PendingCard earnings={earned} />
            {earned.held > 0 && <Banner>{t.held(format.won(earned.held))}</Banner>}
            {earned.pending < 0 && <Banner>{t.carried}</Banner>}
            {earned.payouts.some(({ status }) => status === 'failed') && (
              <FailedPayoutBanner onChangeAccount={changeAccount} />
            )}
            <WeeklyChart weeks={earned.weeks} />
            <Section title={t.sessions} action={seeAllOf(earned.sessions, t.sessions, 'EarningsSessions')}>
              <EarningList
                lines={earned.sessions.slice(0, SHOWN)}
                onOpen={(id) => navigation.navigate('Booking', { id })}
              />
            </Section>
            <Section title={t.payouts} action={seeAllOf(earned.payouts, t.payouts, 'Payouts')}>
              <MenuCard>
                {earned.payouts.slice(0, SHOWN).map((one) => (
                  <PayoutRow
                    key={one.id}
                    payout={one}
                    onPress={() => navigation.navigate('Payout', { id: one.id })}
                  />
                ))}
                {earned.payouts.length === 0 && <EmptyRow>{t.noPayouts}</EmptyRow>}
              </MenuCard>
            </Section>
            {earned.account && (
              <MenuCard>
                <MenuRow
                  icon="card-outline"
                  label={t.account.title}
                  note={masked(earned.account)}
                  onPress={changeAccount}
                />
              </MenuCard>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
