import { startTimes } from '@dodam/domain/rules/care/availability';
import { koreanTime } from '@dodam/domain/rules/time';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { BookingRequest } from '@/libs/hooks/care/useBookingRequest';
import { offeredDays } from '@/libs/hooks/care/useCaregivers';
import { useFindingText } from '@/libs/i18n/care';
import { DayPicker } from '../finding/DayPicker';
import { LengthRow, StartField } from '../finding/TimeFields';
import { StartChips } from './StartChips';

/** Free times as chips. The calendar and the time picker take any other time, which the server then judges. */
export function WhenSection({
  request: {
    free: { free, missing },
    time: value,
    setTime: onChange,
    anyTime,
    setAnyTime,
  },
}: {
  request: BookingRequest;
}) {
  const { when: t, request } = useFindingText();
  const startsOn = (date: string) => startTimes(free, date, value.minutes).map(koreanTime);
  const starts = [...new Set(startsOn(value.date))].sort();
  return (
    <>
      <Section
        title={request.when}
        action={{ label: anyTime ? t.week : t.otherTime, onPress: () => setAnyTime(!anyTime) }}
      />
      <Card gap="md">
        <DayPicker
          month={anyTime}
          selected={value.date}
          onSelect={(date) => onChange({ ...value, date })}
          isOpen={missing ? undefined : (date) => startsOn(date).length > 0}
        />
        {anyTime && <StartField value={value} onChange={onChange} />}
      </Card>
      {missing ? (
        <QueryView query={missing} skeleton={<Skeleton height={44} />}>
          {() => null}
        </QueryView>
      ) : starts.length > 0 ? (
        <StartChips
          label={t.freeStarts}
          times={starts}
          value={value.time}
          onChange={(time) => onChange({ ...value, time })}
        />
      ) : (
        <Text color="muted">{offeredDays().includes(value.date) ? t.noStart : t.notListed}</Text>
      )}
      <LengthRow value={value} onChange={onChange} />
    </>
  );
}
