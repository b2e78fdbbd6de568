import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonText } from '@/libs/i18n/common';
import { colors, radius, space } from '@/styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** `value` runs from 0 to 1. */
export function ProgressBar({ label, value, good }: { label: string; value: number; good?: boolean }) {
  const percent = Math.round(Math.max(0, Math.min(1, value)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }, good && styles.good]} />
    </View>
  );
}

/** `step` counts from 1. */
export function StepIndicator({ step, steps }: { step: number; steps: number }) {
  const t = useCommonText();
  return (
    <View accessible role="img" aria-label={t.step(step, steps)} style={styles.steps}>
      {Array.from({ length: steps }, (_, index) => index + 1).map((place) => (
        <Fragment key={place}>
          {place > 1 && <View style={[styles.link, place <= step && styles.reached]} />}
          <View style={[styles.step, place === step && styles.reached]}>
            {place < step ? (
              <Icon name="checkmark" size={18} color="ink" />
            ) : (
              <Text variant="label" color="ink">
                {place}
              </Text>
            )}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, alignSelf: 'stretch', borderRadius: radius.round, backgroundColor: colors.scrimFaint },
  bar: { height: 6, borderRadius: radius.round, backgroundColor: colors.coral },
  good: { backgroundColor: colors.good },
  steps: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  step: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.blush,
  },
  link: { flex: 1, maxWidth: 64, height: 2, backgroundColor: colors.blush },
  reached: { backgroundColor: colors.pink },
});
