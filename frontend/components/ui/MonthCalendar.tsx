import clsx from 'clsx';
import { addMonths } from '@dodam/domain/rules/time';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';
import { today } from '@/libs/stores/clock';
import { colors, radius, sizes } from '@/styles/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** Plain dates, as everywhere here. */
  selected: readonly string[];
  onPick: (date: string) => unknown;
  /** Days with a dot, and what a dot means, for screen readers. */
  dots?: { dates: readonly string[]; meaning: string };
  min?: string;
  max?: string;
  /** Called with the first day of the month that is turned to. */
  onMonth?: (firstDay: string) => void;
}

const NoHeader = () => null;

/** The library lays out the month. Its days and header are ours, for their labels, sizes and Korean "today". */
export function MonthCalendar({ selected, onPick, dots, min, max, onMonth }: Props) {
  const t = useCommonText();
  const format = useFormat();
  const [month, setMonth] = useState(() => `${(selected[0] ?? today()).slice(0, 7)}-01`);

  function turn(by: number) {
    setMonth(addMonths(month, by));
    onMonth?.(addMonths(month, by));
  }

  function renderDay({
    date: { dateString: date = '', day = 0 } = {},
  }: {
    date?: { dateString?: string; day?: number };
  }) {
    const [chosen, dotted] = [selected.includes(date), dots?.dates.includes(date)];
    const disabled = date < (min ?? date) || date > (max ?? date);
    const ink = disabled ? 'faint' : chosen ? 'ink' : date === today() ? 'rose' : 'text';
    return (
      <Touchable
        role="checkbox"
        label={clsx(format.day(date), dotted && dots?.meaning)}
        aria-checked={chosen}
        disabled={disabled}
        onPress={() => onPick(date)}
        style={[styles.day, chosen && styles.chosen]}
      >
        <Text variant="label" color={ink}>
          {day}
        </Text>
        <View style={[styles.dot, dotted && styles.dotted]} />
      </Touchable>
    );
  }

  return (
    <View>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label={t.previousMonth}
          disabled={min !== undefined && month <= min}
          onPress={() => turn(-1)}
        />
        <Text variant="subheading" aria-live="polite">
          {format.month(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t.nextMonth}
          disabled={max !== undefined && addMonths(month, 1) > max}
          onPress={() => turn(1)}
        />
      </Row>
      <Row aria-hidden gap="none">
        {[0, 1, 2, 3, 4, 5, 6].map((weekday) => (
          <Text key={weekday} grow align="center" variant="caption" color="muted">
            {format.weekdayName(weekday).charAt(0)}
          </Text>
        ))}
      </Row>
      <Calendar
        key={month}
        current={month}
        hideExtraDays
        customHeader={NoHeader}
        dayComponent={renderDay}
        theme={theme}
        style={styles.month}
      />
    </View>
  );
}

const theme = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const styles = StyleSheet.create({
  month: { paddingLeft: 0, paddingRight: 0 },
  day: {
    width: '100%',
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  chosen: { backgroundColor: colors.pink },
  dot: { width: 5, height: 5, borderRadius: radius.round },
  dotted: { backgroundColor: colors.rose },
});
