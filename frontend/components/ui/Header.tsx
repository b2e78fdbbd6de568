import { useState } from 'react';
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
  // Large text can leave a title too little room between the icons. It then gets a line of its own.
  const [crowded, setCrowded] = useState<string>();
  const below = crowded === title;
  // Both sides are as wide as the wider one, which keeps the title centred until it needs the room.
  const side = sizes.target * Math.max(1, actions.length);
  const heading = title ? (
    <View onLayout={({ nativeEvent }) => nativeEvent.layout.height > sizes.header && setCrowded(title)}>
      <Text role="heading" variant="title" color="rose" align="center" lines={2}>
        {title}
      </Text>
    </View>
  ) : null;
  return (
    <View role="banner" style={styles.bar}>
      <View style={[styles.row, centredColumn(wide)]}>
        <View style={styles.icons}>{leading && <IconButton {...leading} />}</View>
        <View style={[styles.spare, { width: side - (leading ? sizes.target : 0) }]} />
        <View style={styles.title}>{!below && heading}</View>
        <View style={[styles.icons, { minWidth: side }]}>
          {actions.map((action) => (
            <IconButton key={action.label} {...action} />
          ))}
        </View>
      </View>
      {below && heading}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.blush },
  row: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  spare: { flexShrink: 1000 },
  title: { flexGrow: 1, flexShrink: 1 },
  icons: { flexDirection: 'row', justifyContent: 'flex-end' },
});
