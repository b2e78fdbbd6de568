import { caregiverStatuses, type CaregiverStatus } from '@dodam/domain/rules/care/caregiverMoves';
import { useState } from 'react';
import { CaregiverLine } from '@/components/admin/care/CaregiverLine';
import { StatusFilter } from '@/components/admin/care/StatusFilter';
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
          <StatusFilter
            statuses={caregiverStatuses}
            value={status}
            nameOf={(one) => statuses[one]}
            onChange={setStatus}
          />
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
