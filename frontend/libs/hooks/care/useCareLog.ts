import { addLogEntry, listLogEntries, removeLogEntry } from '@dodam/domain/endpoints/care/sessions';
import type { Booking } from '@dodam/domain/schemas/care/bookings';
import type { Input } from '@/libs/api/client';
import { useSessionText } from '@/libs/i18n/care';
import { confirm } from '@/libs/stores/dialog';
import { useApiMutation, usePagedQuery } from '../useApi';

export type LogValues = Input<typeof addLogEntry>['body'];
export type CareLog = ReturnType<typeof useCareLog>;

export function useCareLog({ id, startedAt }: Booking) {
  const t = useSessionText().log;
  const query = usePagedQuery(
    listLogEntries,
    { params: { id }, query: { limit: 50 } },
    { enabled: !!startedAt },
  );
  const adding = useApiMutation(addLogEntry, { refreshes: [listLogEntries] });
  const removing = useApiMutation(removeLogEntry, { refreshes: [listLogEntries] });
  return {
    query,
    add: (body: LogValues) => adding.mutateAsync({ params: { id }, body }),
    async remove(entryId: string) {
      if (await confirm({ ...t.remove, danger: true }))
        await removing.mutateAsync({ params: { id, entryId } });
    },
  };
}
