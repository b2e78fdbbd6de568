import { EarningList } from '@/components/care/caregiver/EarningRows';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { useEarningLines } from '@/libs/hooks/care/caregiver/useEarnings';
import { useEarningsText } from '@/libs/i18n/earnings';

export default function SessionsScreen({ navigation }: ScreenProps<'EarningsSessions'>) {
  const t = useEarningsText();
  return (
    <Screen title={t.sessions} scroll={false}>
      <EndlessList
        query={useEarningLines()}
        keyOf={({ id }) => id}
        renderItem={(line) => (
          <EarningList lines={[line]} onOpen={(id) => navigation.navigate('Booking', { id })} />
        )}
        empty={<EmptyState icon="wallet-outline" title={t.noSessions} />}
      />
    </Screen>
  );
}
