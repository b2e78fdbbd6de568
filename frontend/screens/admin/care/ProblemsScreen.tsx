import { BookingSummary } from '@/components/admin/care/BookingSummary';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAllBookings } from '@/libs/hooks/care/caregiver/useOperatorCare';
import { useBookingText } from '@/libs/i18n/care';
import { useCareAdminText } from '@/libs/i18n/careAdmin';

export default function ProblemsScreen({ navigation }: ScreenProps<'AdminCareProblems'>) {
  const t = useCareAdminText();
  const { problemKinds } = useBookingText().details;
  return (
    <Screen wide title={t.problems} scroll={false}>
      <EndlessList
        query={useAllBookings({ problem: 'true' })}
        keyOf={({ id }) => id}
        renderItem={(one) => (
          <BookingSummary booking={one} onPress={() => navigation.navigate('AdminBooking', { id: one.id })}>
            {one.problems
              .filter(({ settledAt }) => !settledAt)
              .map(({ id, kind, description }) => (
                <Text key={id} lines={2}>
                  {description || problemKinds[kind]}
                </Text>
              ))}
          </BookingSummary>
        )}
        empty={<EmptyState icon="checkmark-circle-outline" title={t.noProblems} />}
      />
    </Screen>
  );
}
