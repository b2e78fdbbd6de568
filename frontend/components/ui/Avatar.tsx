import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts, pastelFor, radius } from '@/styles/theme';
import { Picture } from './Picture';

export function Avatar({ name, url, size = 48 }: { name: string; url?: string | null; size?: number }) {
  if (url) return <Picture url={url} width={size} style={styles.round} />;
  return (
    <View
      aria-hidden
      style={[styles.round, styles.centre, { width: size, height: size, backgroundColor: pastelFor(name) }]}
    >
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.4 }]}>
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radius.round },
  centre: { alignItems: 'center', justifyContent: 'center' },
  initial: { fontFamily: fonts.bold, color: colors.ink },
});
