import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius } from '@/styles/theme';
import { SheetContent, type SheetProps } from './SheetContent';
import { InputContext } from './TextField';

export const OverlayHost = ({ children }: { children: ReactNode }) => (
  <GestureHandlerRootView>
    <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
  </GestureHandlerRootView>
);

function OpenSheet(props: SheetProps) {
  const sheet = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const close = useEffectEvent(() => void props.onClose());

  useEffect(() => {
    sheet.current?.present();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);

  // It closes only through `onClose`, which may first ask about unsaved text.
  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      stackBehavior="push"
      enablePanDownToClose={false}
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      backgroundStyle={styles.sheet}
      backdropComponent={(backdrop) => (
        <BottomSheetBackdrop
          {...backdrop}
          appearsOnIndex={0}
          disappearsOnIndex={-1}
          pressBehavior={0}
          onPress={props.onClose}
        />
      )}
    >
      <BottomSheetScrollView
        aria-modal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <InputContext value={BottomSheetTextInput}>
          <SheetContent {...props} />
        </InputContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export const Sheet = (props: SheetProps) => props.open && <OpenSheet {...props} />;

const styles = StyleSheet.create({ sheet: { borderRadius: radius.sheet, backgroundColor: colors.page } });
