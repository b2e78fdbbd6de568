import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { centredColumn, colors, radius, space } from '@/styles/theme';
import { SheetContent, type SheetProps } from './SheetContent';

export { Fragment as OverlayHost } from 'react';

/** A browser's modal traps the focus and closes on Escape, and needs no gesture or animation library. */
export function Sheet(props: SheetProps) {
  if (!props.open) return null;
  return (
    <Modal transparent aria-label={props.title} onRequestClose={props.onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={props.onClose} style={styles.scrim} />
      <View style={[styles.sheet, centredColumn()]}>
        <ScrollView>
          <SheetContent {...props} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    maxHeight: '92%',
    marginTop: 'auto',
    paddingTop: space.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
});
