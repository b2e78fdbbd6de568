import { reportStatuses, type ReportStatus } from '@dodam/domain/rules/account/reports';
import { useState } from 'react';
import { FilterChips } from '@/components/admin/FilterChips';
import { ReasonSheet } from '@/components/admin/ReasonSheet';
import { ReportCard } from '@/components/admin/ReportCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { useModeration, useReportCases, type ReportCase } from '@/libs/hooks/admin/useDesk';
import { useDeskText } from '@/libs/i18n/desk';
import { confirm } from '@/libs/stores/dialog';

export default function ReportsScreen() {
  const { reports: t, members } = useDeskText();
  const [status, setStatus] = useState<ReportStatus>('open');
  const cases = useReportCases(status);
  const moderation = useModeration();
  const [toSuspend, setToSuspend] = useState<ReportCase['author']>(null);

  const suspension = ({ author }: ReportCase) => ({
    title: members.suspendQuestion(author?.nickname ?? t.formerMember),
    message: members.suspendNote,
    action: members.suspend,
    danger: true,
  });

  async function uphold(report: ReportCase) {
    const removal = { ...t.removeQuestion, action: t.remove, danger: true };
    if (await confirm(report.targetType === 'user' ? suspension(report) : removal))
      await moderation.uphold({ params: { id: report.id } });
  }

  return (
    <Screen wide title={t.title} scroll={false}>
      <EndlessList
        query={cases}
        keyOf={({ targetId }) => targetId}
        header={
          <FilterChips choices={reportStatuses} names={t.statuses} value={status} onChange={setStatus} />
        }
        renderItem={(report) => (
          <ReportCard
            report={report}
            onUphold={() => uphold(report)}
            onDismiss={() => moderation.dismiss({ params: { id: report.id } })}
            onSuspend={() => setToSuspend(report.author)}
          />
        )}
        empty={<EmptyState icon="flag-outline" title={t.empty} note={t.emptyNote} />}
      />
      {toSuspend && (
        <ReasonSheet
          title={members.suspendQuestion(toSuspend.nickname ?? t.formerMember)}
          note={members.suspendNote}
          label={members.reason}
          action={members.suspend}
          onSend={(reason) => moderation.suspend({ params: { userId: toSuspend.userId }, body: { reason } })}
          onClose={() => setToSuspend(null)}
        />
      )}
    </Screen>
  );
}
