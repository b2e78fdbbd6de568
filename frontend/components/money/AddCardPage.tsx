import { Modal } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { OutsidePage } from '@/libs/device/OutsidePage';
import { useCommonText } from '@/libs/i18n/common';

/** Covers the form that asked for it, which keeps what was typed. */
export function AddCardPage({ url, onClose }: { url: string; onClose: () => void }) {
  const t = useCommonText();
  return (
    <Modal aria-label={t.addCard} onRequestClose={onClose}>
      <Screen title={t.addCard} leading={{ icon: 'close', label: t.close, onPress: onClose }} scroll={false}>
        <OutsidePage url={url} title={t.addCard} />
      </Screen>
    </Modal>
  );
}
