import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '@/libs/hooks/useAction';
import { useCommonText } from '@/libs/i18n/common';
import { useOnline } from '@/libs/stores/connection';
import { gutter, space } from '@/styles/theme';
import { Button } from './Button';
import { QueryView, type Loadable } from './QueryView';
import { CardSkeletons } from './Skeleton';

interface Paged<Item> extends Loadable<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface Props<Item> {
  /** From `usePagedQuery`. */
  query: Paged<Item>;
  /** Rows are recycled, so keep no state in them. */
  renderItem: (item: Item, index: number) => ReactElement;
  keyOf: (item: Item) => string;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** What else a pull refreshes. */
  onRefresh?: () => unknown;
  listRef?: Ref<FlashListRef<Item>>;
}

/** Keeps only the rows near the screen mounted. Put it in a `<Screen scroll={false}>`. */
export function EndlessList<Item>({
  query,
  renderItem,
  keyOf,
  header,
  empty,
  skeleton,
  onRefresh,
  listRef,
}: Props<Item>) {
  const { retry } = useCommonText();
  const { bottom } = useSafeAreaInsets();
  const online = useOnline();
  const [refresh, refreshing] = useAction(() => Promise.all([query.refetch(), onRefresh?.()]));
  const { hasNextPage, isFetchingNextPage, isFetchNextPageError } = query;

  return (
    <FlashList
      ref={listRef}
      data={query.data}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <View style={styles.cell}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header ? <View style={[styles.cell, styles.header]}>{header}</View> : null}
      ListEmptyComponent={
        <View style={styles.cell}>
          <QueryView query={query} skeleton={skeleton}>
            {() => empty}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        <View style={[styles.cell, { paddingBottom: bottom }]}>
          {isFetchingNextPage && <CardSkeletons count={1} />}
          {isFetchNextPageError && (
            <Button variant="secondary" label={retry} onPress={() => query.fetchNextPage()} />
          )}
        </View>
      }
      onEndReached={() => {
        if (hasNextPage && !isFetchingNextPage) void query.fetchNextPage();
      }}
      onEndReachedThreshold={1}
      onRefresh={online ? refresh : undefined}
      refreshing={refreshing}
      // A new first row, such as one's own post, must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const HALF_GAP = space.md / 2;

const styles = StyleSheet.create({
  content: { padding: gutter - HALF_GAP },
  cell: { padding: HALF_GAP },
  header: { gap: space.md },
});
