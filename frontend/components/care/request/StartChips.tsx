import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { gutter, space } from '@/styles/theme';

interface Props {
  label: string;
  times: string[];
  value: string | null;
  onChange: (time: string) => void;
}

/** Two chips stay in view before the chosen one. */
const LEAD = 2;

/** A day's start times in one line, which keeps the chosen one in view. */
export function StartChips({ label, times, value, onChange }: Props) {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const index = value ? times.indexOf(value) : -1;
  // A chip that was just tapped is in view, and must not slide from under the finger.
  const tapped = useRef(-1);
  useEffect(() => {
    if (index < 0 || index === tapped.current) return;
    scroller.current?.scrollTo({ x: (Math.max(0, index - LEAD) * width) / times.length, animated: false });
  }, [index, width, times.length]);

  function choose(time: string) {
    tapped.current = times.indexOf(time);
    onChange(time);
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={setWidth}
      style={styles.bleed}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {times.map((time) => (
          <Chip key={time} label={time} selected={time === value} onPress={() => choose(time)} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -gutter },
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: gutter },
});
