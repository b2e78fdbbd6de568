import { BookingSummary } from '@/components/admin/care/BookingSummary';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { useAllBookings } from '@/libs/hooks/care/caregiver/useOperatorCare';
import { useCareAdminText } from '@/libs/i18n/careAdmin';

export default function ProblemsScreen({ navigation }: ScreenProps<'AdminCareProblems'>) {
  const t = useCareAdminText();
  return (
    <Screen wide title={t.problems} scroll={false}>
      <EndlessList
        query={useAllBookings({ problem: 'true' })}
        keyOf={({ id }) => id}
        renderItem={(one) => (
          <BookingSummary booking={one} onPress={() => navigation.navigate('AdminBooking', { id: one.id })} />
        )}
        empty={<EmptyState icon="checkmark-circle-outline" title={t.noProblems} />}
      />
    </Screen>
  );
}
