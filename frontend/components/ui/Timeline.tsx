import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, type Color } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const marks = {
  done: { name: 'checkmark-circle', color: 'good' },
  current: { name: 'radio-button-on', color: 'rose' },
  ahead: { name: 'ellipse-outline', color: 'faint' },
  stopped: { name: 'close-circle', color: 'muted' },
} satisfies Record<string, { name: IconName; color: Color }>;

export interface TimelineStep {
  title: string;
  note?: string;
  state?: keyof typeof marks;
  /** In place of the state's mark. */
  icon?: IconName;
  /** Under the note, such as a photo. */
  extra?: ReactNode;
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  return (
    <View role="list">
      {steps.map(({ title, note, state = 'done', icon, extra }, index) => {
        const more = index < steps.length - 1;
        return (
          <Row key={index} role="listitem" gap="md" align="stretch">
            <Stack gap="none" align="center">
              <Icon size={22} {...(icon ? { name: icon } : marks[state])} />
              {more && <View style={styles.line} />}
            </Stack>
            <Stack gap="none" grow style={more && styles.spaced}>
              <Text variant="label" color={state === 'ahead' ? 'muted' : 'text'}>
                {title}
              </Text>
              {note ? (
                <Text variant="small" color="muted">
                  {note}
                </Text>
              ) : null}
              {extra}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, width: 2, backgroundColor: colors.blush },
  spaced: { paddingBottom: space.md },
});
