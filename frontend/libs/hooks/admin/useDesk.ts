import * as api from '@dodam/domain/endpoints/admin/desk';
import type { ReportStatus } from '@dodam/domain/rules/account/reports';
import { SECOND } from '@dodam/domain/rules/time';
import type { LogQuery, QueuedReport } from '@dodam/domain/schemas/admin/desk';
import { useMemo } from 'react';
import { useApiMutation, useApiQuery, usePagedQuery } from '../useApi';

export const useDeskSummary = () => useApiQuery(api.getDeskSummary, {}, { refetchInterval: 30 * SECOND });

export const useOperatorLog = (kind: LogQuery['kind']) =>
  usePagedQuery(api.listOperatorLog, { query: { kind } });

export const useSuspendedMembers = () => usePagedQuery(api.listSuspendedMembers);

/** The latest report of one text or member, with all of its reports. */
export type ReportCase = QueuedReport & { reports: QueuedReport[] };

function intoCases(reports: QueuedReport[]): ReportCase[] {
  const cases = new Map<string, ReportCase>();
  for (const report of reports) {
    const known = cases.get(report.targetId) ?? { ...report, reports: [] };
    known.reports.push(report);
    cases.set(report.targetId, known);
  }
  return [...cases.values()];
}

export function useReportCases(status: ReportStatus) {
  const query = usePagedQuery(api.listReports, { query: { status, limit: 100 } });
  const data = useMemo(() => query.data && intoCases(query.data), [query.data]);
  return { ...query, data };
}

const options = { refreshes: [api.listReports, api.listSuspendedMembers, api.getDeskSummary] };

export const useModeration = () => ({
  uphold: useApiMutation(api.actionReport, options).mutateAsync,
  dismiss: useApiMutation(api.dismissReport, options).mutateAsync,
  suspend: useApiMutation(api.suspendMember, options).mutateAsync,
  reinstate: useApiMutation(api.reinstateMember, options).mutateAsync,
});
