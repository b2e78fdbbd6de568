import { caregiverStatuses, type CaregiverStatus } from '@dodam/domain/rules/care/caregiverMoves';
import { useState } from 'react';
import { CaregiverLine } from '@/components/admin/care/CaregiverLine';
import { FilterChips } from '@/components/admin/FilterChips';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { useCaregiverQueue } from '@/libs/hooks/care/caregiver/useOperatorCare';
import { useCareAdminText } from '@/libs/i18n/careAdmin';
import { useCaregiverText } from '@/libs/i18n/caregiver';

export default function CaregiverQueueScreen({ navigation }: ScreenProps<'AdminCaregivers'>) {
  const t = useCareAdminText();
  const { statuses } = useCaregiverText();
  const [status, setStatus] = useState<CaregiverStatus>('pending');
  return (
    <Screen wide title={t.caregivers} scroll={false}>
      <EndlessList
        query={useCaregiverQueue(status)}
        header={
          <FilterChips choices={caregiverStatuses} value={status} names={statuses} onChange={setStatus} />
        }
        keyOf={({ userId }) => userId}
        renderItem={(one) => (
          <Card onPress={() => navigation.navigate('AdminCaregiver', { userId: one.userId })}>
            <CaregiverLine profile={one} />
          </Card>
        )}
        empty={<EmptyState icon="people-outline" title={t.noCaregivers} />}
      />
    </Screen>
  );
}
