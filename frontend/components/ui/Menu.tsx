import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '@/libs/hooks/useAction';
import { sizes, space } from '@/styles/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Divider, Split } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A card of rows, with a line between each two. */
export function MenuCard({ children }: { children: ReactNode }) {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface Props {
  label: string;
  note?: string;
  icon?: IconName;
  /** Text or a badge, before the arrow. */
  value?: ReactNode;
  danger?: boolean;
  /** Without it the row only shows. */
  onPress?: Action;
}

export function MenuRow({ label, note, icon, value, danger, onPress }: Props) {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={danger ? 'error' : 'rose'} />}
      <Split
        end={
          typeof value === 'string' || typeof value === 'number' ? <Text color="muted">{value}</Text> : value
        }
      >
        <Text variant="large" color={danger ? 'error' : 'text'}>
          {label}
        </Text>
        {note ? (
          <Text variant="small" color="muted">
            {note}
          </Text>
        ) : null}
      </Split>
      {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
});
