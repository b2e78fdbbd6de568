import type { BookingProblem } from '@dodam/domain/schemas/care/bookings';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useBookingText } from '@/libs/i18n/care';
import { useCareAdminText } from '@/libs/i18n/careAdmin';
import { useFormat } from '@/libs/i18n/format';

export function ProblemCard({ problem }: { problem: BookingProblem }) {
  const t = useCareAdminText().booking;
  const { problemKinds, settled } = useBookingText().details;
  const format = useFormat();
  const tone = problem.settledAt ? 'good' : 'error';
  return (
    <Card tone={tone}>
      <Row justify="space-between" wrap>
        <Text variant="subheading">{problemKinds[problem.kind]}</Text>
        <Badge tone={tone} onTint>
          {problem.settledAt ? settled : t.problemOpen}
        </Badge>
      </Row>
      <Text
        variant="small"
        color="muted"
      >{`${t.parties[problem.by]} · ${format.dateTime(problem.createdAt)}`}</Text>
      {problem.description ? <Text selectable>{problem.description}</Text> : null}
      {problem.resolution ? <Text color="good">{`${t.parties.operator}: ${problem.resolution}`}</Text> : null}
    </Card>
  );
}
