import { StyleSheet, View } from 'react-native';
import { centredColumn, colors, sizes, space } from '@/styles/theme';
import { IconButton, type IconAction } from './IconButton';
import { Text } from './Text';

interface Props {
  title?: string;
  leading?: IconAction;
  actions: IconAction[];
  wide?: boolean;
}

export function Header({ title, leading, actions, wide }: Props) {
  // Both sides are as wide as the wider one, which keeps the title centred until it needs the room.
  const side = { width: sizes.target * Math.max(1, actions.length) };
  return (
    <View role="banner" style={styles.bar}>
      <View style={[styles.row, centredColumn(wide)]}>
        <View style={[styles.leading, side]}>{leading && <IconButton {...leading} />}</View>
        <View style={styles.title}>
          {title ? (
            <Text role="heading" variant="title" color="rose" align="center" lines={2}>
              {title}
            </Text>
          ) : null}
        </View>
        <View style={[styles.actions, side]}>
          {actions.map((action) => (
            <IconButton key={action.label} {...action} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.blush },
  row: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  leading: { minWidth: sizes.target, flexShrink: 1000 },
  title: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
