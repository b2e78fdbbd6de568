import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useContentWidth } from '@/libs/hooks/shop/useContentWidth';
import { gutter } from '@/styles/theme';
import { Dots } from './Dots';

/** Pages that swipe sideways, each as tall as the tallest, so that large text is never cut. */
export function Pager({ pages }: { pages: ReactElement[] }) {
  const width = useContentWidth() + 2 * gutter;
  const scroller = useRef<ScrollView>(null);
  const [current, setCurrent] = useState(0);
  // The pages out of sight are drawn after the screen shows.
  const drawn = useDeferredValue(pages.length, 1);
  return (
    <View>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.x / width))}
        style={styles.scroller}
      >
        {pages.slice(0, drawn).map((page) => (
          <View key={page.key} style={[styles.page, { width }]}>
            {page}
          </View>
        ))}
      </ScrollView>
      <Dots
        count={pages.length}
        current={Math.min(current, pages.length - 1)}
        onMove={(index) => scroller.current?.scrollTo({ x: index * width, animated: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -gutter, flexGrow: 0 },
  page: { flexGrow: 1, paddingHorizontal: gutter },
});
