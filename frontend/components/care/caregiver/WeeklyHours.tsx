import type { Slot } from '@dodam/domain/rules/care/availability';
import { slotsOn, tidySlots, WEEKDAYS } from '@dodam/domain/rules/care/weeklyHours';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { MenuCard } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';
import { radius, sizes, space, tones } from '@/styles/theme';
import { HoursForm } from './HoursForm';

/** The week's slots, a row for each day. */
export function WeeklyHours({ slots, onChange }: { slots: Slot[]; onChange: (slots: Slot[]) => void }) {
  const t = useCaregiverText().hours;
  const common = useCommonText();
  const format = useFormat();
  const [addingTo, setAddingTo] = useState<number[] | null>(null);

  function add(added: Slot[]) {
    onChange(tidySlots([...slots, ...added]));
    setAddingTo(null);
  }

  const remove = ({ weekday, start }: Slot) =>
    onChange(tidySlots(slots).filter((slot) => slot.weekday !== weekday || slot.start !== start));

  return (
    <>
      <Button variant="secondary" icon="add" label={t.add} onPress={() => setAddingTo([])} />
      <MenuCard>
        {WEEKDAYS.map((weekday) => {
          const day = format.weekdayName(weekday);
          const hours = slotsOn(slots, weekday);
          return (
            <Row key={weekday} style={styles.day}>
              <Text variant="label" style={styles.name}>
                {day}
              </Text>
              <Row grow wrap gap="none" style={styles.slots}>
                {hours.length === 0 && <Text color="muted">{t.none}</Text>}
                {hours.map((slot) => (
                  <Touchable
                    key={slot.start}
                    label={common.remove(`${day} ${slot.start}–${slot.end}`)}
                    onPress={() => remove(slot)}
                    style={styles.target}
                  >
                    <Row gap="xs" style={styles.slot}>
                      <Text
                        variant="small"
                        weight="semibold"
                        color="good"
                      >{`${slot.start}–${slot.end}`}</Text>
                      <Icon name="close" size={14} color="good" />
                    </Row>
                  </Touchable>
                ))}
              </Row>
              <IconButton
                icon="add-circle-outline"
                label={t.addOn(day)}
                onPress={() => setAddingTo([weekday])}
              />
            </Row>
          );
        })}
      </MenuCard>
      <Sheet title={t.add} open={addingTo !== null} onClose={() => setAddingTo(null)}>
        {addingTo && <HoursForm initialDays={addingTo} onAdd={add} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: space.xs, marginRight: -space.sm },
  name: { minWidth: 36, flexShrink: 0 },
  slots: { columnGap: space.xs },
  target: { minHeight: sizes.target, maxWidth: '100%', justifyContent: 'center' },
  slot: {
    paddingVertical: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.chip,
    backgroundColor: tones.good.fill,
  },
});
