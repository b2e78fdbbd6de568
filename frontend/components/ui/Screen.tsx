import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenState } from '@/libs/hooks/useScreenState';
import { useCommonText } from '@/libs/i18n/common';
import { useOnline } from '@/libs/stores/connection';
import { centredColumn, colors, gutter, space } from '@/styles/theme';
import { Header } from './Header';
import type { IconAction } from './IconButton';
import { AboveKeyboard } from './Keyboard';
import { OfflineBanner, type OfflineDetails } from './OfflineBanner';

interface Props extends OfflineDetails {
  title?: string;
  /** Icons at the header's right. An empty place is skipped. */
  actions?: (IconAction | false | undefined)[];
  /** At the header's left, in place of the back arrow. */
  leading?: IconAction;
  noHeader?: boolean;
  /** Pinned under the content and above the keyboard: the main action. */
  footer?: ReactNode;
  /** Turn it off for an `EndlessList`, which scrolls and pads itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** An operator's list, which uses a desktop's width. */
  wide?: boolean;
  children?: ReactNode;
}

/** The frame of every screen: safe areas, header, offline banner, content and footer. */
export function Screen({
  title,
  actions = [],
  leading,
  noHeader,
  footer,
  scroll = true,
  scrollRef,
  wide,
  children,
  ...offline
}: Props) {
  const { goBack } = useScreenState();
  const { back } = useCommonText();
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const column = centredColumn(wide);

  return (
    <AboveKeyboard behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      {!noHeader && (
        <Header
          title={title}
          wide={wide}
          leading={leading ?? (goBack && { icon: 'arrow-back', label: back, onPress: goBack })}
          actions={actions.filter((action) => !!action)}
        />
      )}
      {!online && (
        <View role="status" style={[styles.banner, column]}>
          <OfflineBanner {...offline} />
        </View>
      )}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          role="main"
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            column,
            !footer && { paddingBottom: gutter + insets.bottom },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View role="main" style={[styles.fill, column]}>
          {children}
        </View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, space.md) }]}>
          <View style={[styles.footerContent, column]}>{footer}</View>
        </View>
      ) : null}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  banner: { paddingHorizontal: gutter, paddingTop: space.md },
  content: { flexGrow: 1, gap: space.md, padding: gutter },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.blush,
    backgroundColor: colors.card,
  },
  footerContent: { gap: space.sm, paddingHorizontal: gutter },
});
