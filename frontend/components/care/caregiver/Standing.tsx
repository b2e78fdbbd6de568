import type { CaregiverStatus } from '@dodam/domain/rules/care/caregiverMoves';
import type { CaregiverProfile } from '@dodam/domain/schemas/care/applications';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useFormat } from '@/libs/i18n/format';

const tones = { pending: 'warning', approved: 'good', rejected: 'error', suspended: 'error' } as const;

export function StandingBadge({ status, onTint }: { status: CaregiverStatus; onTint?: boolean }) {
  return (
    <Badge tone={tones[status]} onTint={onTint}>
      {useCaregiverText().statuses[status]}
    </Badge>
  );
}

/** Why someone cannot take requests, and what comes next. Nothing for an approved caregiver. */
export function StandingCard({
  profile: { status, statusReason, appliedAt, decidedAt },
}: {
  profile: CaregiverProfile;
}) {
  const t = useCaregiverText().status;
  const format = useFormat();
  if (status === 'approved') return null;
  return (
    <Card tone={tones[status]}>
      <Row justify="space-between" wrap>
        <StandingBadge status={status} onTint />
        <Text variant="small" color="muted">
          {decidedAt ? format.day(decidedAt) : t.sent(format.day(appliedAt))}
        </Text>
      </Row>
      <Text role="heading" variant="heading">
        {t[status].title}
      </Text>
      <Text color="muted">{t[status].body}</Text>
      {statusReason ? (
        <>
          <Divider />
          <Text variant="label">{t.reason}</Text>
          <Text variant="large">{statusReason}</Text>
        </>
      ) : null}
    </Card>
  );
}
