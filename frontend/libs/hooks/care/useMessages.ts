import { getBooking, getCareSummary, listBookings } from '@dodam/domain/endpoints/care/bookings';
import { listMessages, markMessagesRead, sendMessage } from '@dodam/domain/endpoints/care/sessions';
import { useEffect } from 'react';
import { refresh } from '@/libs/api/queryClient';
import { useApiMutation, usePagedQuery } from '../useApi';
import { useScreenState } from '../useScreenState';

/** A booking's messages, newest first. `messageCount` is the server's latest count; what is on screen is read. */
export function useMessages(id: string, messageCount = 0) {
  const { focused } = useScreenState();
  const query = usePagedQuery(listMessages, { params: { id }, query: { limit: 50 } });
  const sending = useApiMutation(sendMessage, { refreshes: [listMessages] });
  const { mutate: markRead } = useApiMutation(markMessagesRead, {
    refreshes: [getCareSummary, listBookings, getBooking],
  });
  const newest = query.data?.[0]?.number ?? 0;

  const behind = !query.isFetching && !query.isError && messageCount > newest;
  useEffect(() => {
    if (behind) void refresh(listMessages);
  }, [behind]);

  useEffect(() => {
    if (focused && newest > 0) markRead({ params: { id }, body: { upTo: newest } });
  }, [focused, id, newest, markRead]);

  return { query, send: (body: string) => sending.mutateAsync({ params: { id }, body: { body } }) };
}
