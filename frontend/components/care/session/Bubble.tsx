import type { Message } from '@dodam/domain/schemas/care/sessions';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/libs/i18n/format';
import { colors, radius, space } from '@/styles/theme';

interface Props {
  message: Message;
  mine: boolean;
  /** Spoken, since only the side of the screen shows it. */
  sender: string;
  firstOfDay: boolean;
}

export function Bubble({ message: { body, createdAt }, mine, sender, firstOfDay }: Props) {
  const f = useFormat();
  return (
    <Stack gap="sm">
      {firstOfDay && (
        <Text variant="caption" color="muted" align="center">
          {f.day(createdAt)}
        </Text>
      )}
      <Row
        accessible
        role="group"
        aria-label={`${sender}, ${f.time(createdAt)}: ${body}`}
        align="flex-end"
        style={mine && styles.reversed}
      >
        <View style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
          <Text selectable color={mine ? 'ink' : 'text'}>
            {body}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {f.time(createdAt)}
        </Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  reversed: { flexDirection: 'row-reverse' },
  bubble: {
    maxWidth: '78%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  mine: { backgroundColor: colors.pink, borderBottomRightRadius: space.xs },
  theirs: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.blush,
    borderBottomLeftRadius: space.xs,
  },
});
