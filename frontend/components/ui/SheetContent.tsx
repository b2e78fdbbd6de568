import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonText } from '@/libs/i18n/common';
import { centredColumn, gutter } from '@/styles/theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export interface SheetProps {
  open: boolean;
  onClose: () => unknown;
  title: string;
  /** Mounted only while the sheet is open, so a form in it starts fresh each time. */
  children: ReactNode;
}

export function SheetContent({ title, onClose, children }: Omit<SheetProps, 'open'>) {
  const { close } = useCommonText();
  return (
    <Stack style={[styles.content, centredColumn()]}>
      <Row gap="none" style={styles.head}>
        <Text role="heading" variant="heading" grow>
          {title}
        </Text>
        <IconButton icon="close" color="text" label={close} onPress={onClose} />
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: gutter, paddingBottom: gutter },
  head: { marginRight: -10 },
});
