import { addDays, daysBetween } from '@dodam/domain/rules/time';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/libs/i18n/format';
import { today } from '@/libs/stores/clock';
import { colors, radius, space } from '@/styles/theme';

interface Props {
  selected: string;
  onSelect: (date: string) => void;
  isOpen?: (date: string) => boolean;
}

const WEEK = 7;

/** The seven days, counted from today, among which the selected one lies. */
export function WeekStrip({ selected, onSelect, isOpen }: Props) {
  const f = useFormat();
  const first = addDays(today(), Math.max(0, Math.floor(daysBetween(today(), selected) / WEEK)) * WEEK);
  return (
    <Row role="radiogroup" aria-label={f.month(selected)} gap="none" wrap style={styles.week}>
      {Array.from({ length: WEEK }, (_, index) => addDays(first, index)).map((date) => {
        const on = date === selected;
        const closed = !on && isOpen?.(date) === false;
        const look = { color: on ? 'ink' : closed ? 'faint' : 'text' } as const;
        return (
          <Touchable
            key={date}
            role="radio"
            label={f.day(date)}
            aria-checked={on}
            disabled={closed}
            onPress={() => onSelect(date)}
            style={[styles.day, on && styles.selected]}
          >
            <Text variant="caption" {...look}>
              {f.weekday(date)}
            </Text>
            <Text variant="subheading" weight="bold" {...look}>
              {Number(date.slice(8))}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  week: { marginHorizontal: -space.xs },
  // A seventh each. In large text the last days move to a second line.
  day: {
    minWidth: '14.28%',
    paddingHorizontal: space.xs,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.field,
  },
  selected: { backgroundColor: colors.pink },
});
