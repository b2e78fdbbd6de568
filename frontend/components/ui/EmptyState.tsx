import { StyleSheet } from 'react-native';
import type { Action } from '@/libs/hooks/useAction';
import { space } from '@/styles/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  note?: string;
  action?: { label: string; onPress: Action };
}

export function EmptyState({ icon, title, note, action }: Props) {
  return (
    <Stack gap="sm" align="center" style={styles.box}>
      <Icon name={icon} size={44} color="pink" />
      <Text variant="subheading" align="center">
        {title}
      </Text>
      {note ? (
        <Text variant="small" color="muted" align="center">
          {note}
        </Text>
      ) : null}
      {action && <Button small variant="secondary" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ box: { paddingVertical: space.xxl, paddingHorizontal: space.md } });
