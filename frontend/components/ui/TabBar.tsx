import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centredColumn, colors, space } from '@/styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Tab {
  label: string;
  icon: 'bag-handle' | 'people' | 'heart' | 'person';
  onPress: () => void;
}

export function TabBar({ tabs, current }: { tabs: Tab[]; current: number }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={[styles.tabs, centredColumn()]}>
        {tabs.map(({ label, icon, onPress }, index) => {
          const on = index === current;
          return (
            <Touchable
              key={icon}
              role="tab"
              label={label}
              aria-selected={on}
              onPress={onPress}
              style={styles.tab}
            >
              <Icon name={on ? icon : `${icon}-outline`} size={24} color={on ? 'rose' : 'muted'} />
              <Text
                variant="caption"
                weight={on ? 'bold' : 'regular'}
                color={on ? 'rose' : 'muted'}
                align="center"
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.blush, backgroundColor: colors.card },
  tabs: { flexDirection: 'row' },
  // Equal in width, until large text makes one label need more.
  tab: { flexGrow: 1, minWidth: '18%', alignItems: 'center', gap: 2, paddingVertical: space.sm },
});
