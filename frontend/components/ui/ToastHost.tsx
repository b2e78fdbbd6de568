import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, radius, sizes, space } from '@/styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

function Message({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  if (!isVisible) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.toast}>
      <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} color="pink" />
      <Text color="card">{text1}</Text>
    </View>
  );
}

const config = { success: Message, error: Message };

const AT_ONCE = { type: 'timing', duration: 0 } as const;

function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const watch = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => watch.remove();
  }, []);
  return reduced;
}

/** Under the header, where it covers neither its buttons nor the main action. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      swipeable={false}
      animationConfig={useReducedMotion() ? AT_ONCE : undefined}
      topOffset={top + sizes.header + space.sm}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
});
