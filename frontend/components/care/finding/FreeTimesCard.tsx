import { freeOn } from '@dodam/domain/rules/care/availability';
import { useState } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { offeredDays, type FreeTimes } from '@/libs/hooks/care/useCaregivers';
import { useFindingText } from '@/libs/i18n/care';
import { useFormat } from '@/libs/i18n/format';
import { DayPicker } from './DayPicker';

interface Props {
  times: FreeTimes;
  date: string;
  onSelect: (date: string) => void;
}

export function FreeTimesCard({ times: { free, missing }, date, onSelect }: Props) {
  const { profile: t, when } = useFindingText();
  const f = useFormat();
  const [month, setMonth] = useState(false);
  const spans = freeOn(free, date);
  return (
    <>
      <Section
        title={t.freeTimes}
        action={{ label: month ? when.week : when.calendar, onPress: () => setMonth(!month) }}
      />
      <Card gap="md">
        {missing ? (
          <QueryView query={missing} skeleton={<Skeleton height={72} />}>
            {() => null}
          </QueryView>
        ) : (
          <>
            <DayPicker
              month={month}
              selected={date}
              onSelect={onSelect}
              isOpen={(day) => freeOn(free, day).length > 0}
            />
            <Row wrap aria-live="polite">
              {spans.map(({ startAt, endAt }) => (
                <Badge key={startAt.getTime()} tone="good">
                  {f.timeRange(startAt, endAt).replace(/00:00$/, '24:00')}
                </Badge>
              ))}
              {spans.length === 0 && (
                <Text variant="small" color="muted">
                  {offeredDays().includes(date) ? t.notFree : when.notListed}
                </Text>
              )}
            </Row>
          </>
        )}
      </Card>
    </>
  );
}
