import { CaregiverSummary } from '@/components/care/finding/CaregiverSummary';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { useSavedCaregivers } from '@/libs/hooks/care/useCaregivers';
import { useFindingText } from '@/libs/i18n/care';

export default function SavedCaregiversScreen({ navigation }: ScreenProps<'SavedCaregivers'>) {
  const t = useFindingText().saved;
  const query = useSavedCaregivers();
  return (
    <Screen title={t.title} scroll={false} savedAt={query.dataUpdatedAt}>
      <EndlessList
        query={query}
        keyOf={({ userId }) => userId}
        empty={<EmptyState icon="heart-outline" title={t.empty} note={t.emptyHint} />}
        renderItem={(caregiver) => (
          <CaregiverSummary
            caregiver={caregiver}
            onPress={() => navigation.navigate('Caregiver', { id: caregiver.userId })}
          />
        )}
      />
    </Screen>
  );
}
