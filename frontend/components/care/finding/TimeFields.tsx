import {
  MAX_BOOKING_MINUTES,
  MIN_BOOKING_MINUTES,
  STEP_MINUTES,
} from '@dodam/domain/rules/care/bookingTimes';
import { koreanDate } from '@dodam/domain/rules/time';
import { TimeField } from '@/components/ui/DateField';
import { Row } from '@/components/ui/Layout';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useFindingText } from '@/libs/i18n/care';
import { useFormat } from '@/libs/i18n/format';
import { spanOfTime, type CareTime } from '@/libs/utils/careTime';

interface TimeProps {
  value: CareTime;
  onChange: (value: CareTime) => void;
}

export function StartField({ value, onChange }: TimeProps) {
  const t = useFindingText().when;
  return (
    <TimeField
      label={t.start}
      minuteStep={STEP_MINUTES}
      value={value.time}
      onChange={(time) => onChange({ ...value, time })}
    />
  );
}

/** How long care lasts, beside the end that follows from it. */
export function LengthRow({ value, onChange }: TimeProps) {
  const t = useFindingText().when;
  const f = useFormat();
  const end = spanOfTime(value)?.endAt;
  return (
    <Row justify="space-between" wrap>
      <Text variant="label">
        {end ? t.until(koreanDate(end) === value.date ? f.time(end) : t.nextDay(f.time(end))) : t.howLong}
      </Text>
      <Stepper
        label={t.length}
        value={value.minutes}
        onChange={(minutes) => onChange({ ...value, minutes })}
        min={MIN_BOOKING_MINUTES}
        max={MAX_BOOKING_MINUTES}
        step={STEP_MINUTES}
        format={f.duration}
      />
    </Row>
  );
}
