import type { Slot } from '@dodam/domain/rules/care/availability';
import { MIN_BOOKING_MINUTES } from '@dodam/domain/rules/care/bookingTimes';
import { SLOT_TIMES, slotMinutes, WEEKDAYS } from '@dodam/domain/rules/care/weeklyHours';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Row, Stack } from '@/components/ui/Layout';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useFormat } from '@/libs/i18n/format';
import { toggled } from '@/libs/utils/toggled';
import { colors, fieldBox } from '@/styles/theme';

const times = SLOT_TIMES.map((time) => ({ value: time, label: time }));

/** One stretch of hours, for any number of weekdays. */
export function HoursForm({ initialDays, onAdd }: { initialDays: number[]; onAdd: (slots: Slot[]) => void }) {
  const t = useCaregiverText().hours;
  const format = useFormat();
  const [days, setDays] = useState(initialDays);
  const [start, setStart] = useState('09:00');
  const [end, setEnd] = useState('18:00');
  const [tried, setTried] = useState(false);
  const tooShort = slotMinutes({ start, end }) < MIN_BOOKING_MINUTES;

  function add() {
    setTried(true);
    if (days.length > 0 && !tooShort) onAdd(days.map((weekday) => ({ weekday, start, end })));
  }

  return (
    <Stack>
      <Field label={t.days} error={tried && days.length === 0 ? t.daysMissing : undefined}>
        <Row role="group" aria-label={t.days} gap="xs" wrap>
          {WEEKDAYS.map((day) => (
            <Touchable
              key={day}
              role="checkbox"
              aria-checked={days.includes(day)}
              onPress={() => setDays(toggled(days, day))}
              style={[styles.day, days.includes(day) && styles.chosen]}
            >
              <Text
                variant="small"
                weight="semibold"
                color={days.includes(day) ? 'ink' : 'muted'}
                align="center"
                style={styles.name}
              >
                {format.weekdayName(day)}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Field>
      <Field label={t.title} hideLabel hint={t.overnight} error={tooShort ? t.tooShort : undefined}>
        <Row gap="md">
          <Stack grow>
            <Select label={t.from} options={times.slice(0, -1)} value={start} onChange={setStart} />
          </Stack>
          <Stack grow>
            <Select label={t.until} options={times.slice(1)} value={end} onChange={setEnd} />
          </Stack>
        </Row>
      </Field>
      <Button label={t.confirm} onPress={add} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: { ...fieldBox, flexGrow: 1, justifyContent: 'center', paddingHorizontal: 0 },
  // Equal at the usual size; larger names move to a second row.
  name: { minWidth: 32 },
  chosen: { borderColor: colors.pink, backgroundColor: colors.pink },
});
