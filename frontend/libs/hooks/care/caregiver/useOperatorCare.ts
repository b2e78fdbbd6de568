import * as calls from '@dodam/domain/endpoints/care/operator';
import type { CaregiverStatus } from '@dodam/domain/rules/care/caregiverMoves';
import type { PayoutStatus } from '@dodam/domain/rules/care/payouts';
import { useQuery } from '@tanstack/react-query';
import { download, type Input } from '@/libs/api/client';
import { useApiMutation, useApiQuery, usePagedQuery } from '../../useApi';

export function useVetting(userId: string) {
  const options = { refreshes: [calls.listCaregiverQueue, calls.getCaregiverRecord] };
  const approve = useApiMutation(calls.approveCaregiver, options);
  const reject = useApiMutation(calls.rejectCaregiver, options);
  const suspend = useApiMutation(calls.suspendCaregiver, options);
  const params = { userId };
  return {
    approve: (body: Input<typeof calls.approveCaregiver>['body']) => approve.mutateAsync({ params, body }),
    reject: (reason: string) => reject.mutateAsync({ params, body: { reason } }),
    suspend: (reason: string) => suspend.mutateAsync({ params, body: { reason } }),
  };
}

export type DecisionValues = Input<typeof calls.settleBooking>['body'];

export function useDecisions(id: string) {
  const options = { refreshes: [calls.getAnyBooking, calls.listAllBookings] };
  const cancel = useApiMutation(calls.cancelAnyBooking, options);
  const refund = useApiMutation(calls.refundBooking, options);
  const settle = useApiMutation(calls.settleBooking, options);
  const params = { id };
  return {
    cancel: (body: DecisionValues) => cancel.mutateAsync({ params, body }),
    refund: (body: DecisionValues) => refund.mutateAsync({ params, body }),
    settle: (body: DecisionValues) => settle.mutateAsync({ params, body }),
  };
}

export const useRetryPayout = () => useApiMutation(calls.retryPayout, { refreshes: [calls.listAllPayouts] });

export const useCaregiverQueue = (status: CaregiverStatus) =>
  usePagedQuery(calls.listCaregiverQueue, { query: { status } });

/** Each fetch is a logged view, and the answer is dropped on leaving. */
export const useCaregiverRecord = (userId: string) =>
  useApiQuery(calls.getCaregiverRecord, { params: { userId } }, { gcTime: 0 });

export const useAllBookings = (query: Input<typeof calls.listAllBookings>['query']) =>
  usePagedQuery(calls.listAllBookings, { query });

export const useAnyBooking = (id: string) => useApiQuery(calls.getAnyBooking, { params: { id } });

/** Fetched only when asked for, since the view is logged. */
export const useBookingContacts = () => useApiMutation(calls.getBookingContacts);

export const useAllPayouts = (status: PayoutStatus | undefined) =>
  usePagedQuery(calls.listAllPayouts, { query: { status } });

/** A picture or a PDF, as a `data:` address that is dropped on leaving. */
export const usePrivateDocument = (url: string) =>
  useQuery({ queryKey: ['document', url], queryFn: () => download(url), staleTime: Infinity, gcTime: 0 });
