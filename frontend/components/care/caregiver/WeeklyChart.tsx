import type { Earnings } from '@dodam/domain/schemas/care/earnings';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useEarningsText } from '@/libs/i18n/earnings';
import { useFormat } from '@/libs/i18n/format';
import { colors, space } from '@/styles/theme';

const TALLEST = 92;
const SHORTEST = 4;

/** A bar for each week. Pressing one names its amount. */
export function WeeklyChart({ weeks }: Pick<Earnings, 'weeks'>) {
  const t = useEarningsText();
  const format = useFormat();
  const latest = weeks.length - 1;
  const [chosen, setChosen] = useState(latest);
  const most = Math.max(1, ...weeks.map(({ amount }) => amount));
  const names = weeks.map(
    ({ weekStart, amount }, index) =>
      `${index === latest ? t.thisWeek : t.weekOf(format.date(weekStart))} · ${format.won(amount)}`,
  );
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text role="heading" variant="subheading">
          {t.lastWeeks(weeks.length)}
        </Text>
        <Text variant="small" color="rose" weight="semibold">
          {names[chosen]}
        </Text>
      </Row>
      <Row role="radiogroup" aria-label={t.lastWeeks(weeks.length)} gap="none" style={styles.bars}>
        {weeks.map(({ weekStart, amount }, index) => (
          <Touchable
            key={weekStart}
            role="radio"
            label={names[index]}
            aria-checked={index === chosen}
            onPress={() => setChosen(index)}
            style={styles.column}
          >
            <View
              style={[
                styles.bar,
                index === chosen && styles.chosen,
                { height: Math.max(SHORTEST, (TALLEST * amount) / most) },
              ]}
            />
          </Touchable>
        ))}
      </Row>
      <Row aria-hidden justify="space-between">
        <Text variant="small" color="muted">
          {weeks[0] && format.date(weeks[0].weekStart)}
        </Text>
        <Text variant="small" color="muted">
          {t.thisWeek}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { marginHorizontal: -space.xs },
  column: { flex: 1, height: TALLEST, justifyContent: 'flex-end', paddingHorizontal: space.xs },
  bar: { borderRadius: space.sm, backgroundColor: colors.pink, opacity: 0.45 },
  chosen: { backgroundColor: colors.coral, opacity: 1 },
});
