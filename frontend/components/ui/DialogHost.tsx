import { Modal, ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useCommonText } from '@/libs/i18n/common';
import { useDialog, type OpenQuestion } from '@/libs/stores/dialog';
import { colors, gutter, radius, space } from '@/styles/theme';
import { Button, ButtonRow } from './Button';
import { AboveKeyboard } from './Keyboard';
import { Text } from './Text';

function Question({ title, message, action, cancel, danger, answer }: OpenQuestion) {
  const t = useCommonText();
  const backOut = () => answer(false);
  // The modal puts it above an open sheet, and holds the focus.
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={backOut}>
      <AboveKeyboard behavior="height" style={styles.fill}>
        <Dialog visible onDismiss={backOut} theme={theme} style={styles.dialog}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text color="muted">{message}</Text> : null}
            <ButtonRow>
              <Button grow small variant="secondary" label={cancel ?? t.cancel} onPress={backOut} />
              <Button
                grow
                small
                variant={danger ? 'danger' : 'primary'}
                label={action}
                onPress={() => answer(true)}
              />
            </ButtonRow>
          </ScrollView>
        </Dialog>
      </AboveKeyboard>
    </Modal>
  );
}

/** Draws the question that `confirm` is waiting on. */
export function DialogHost() {
  const question = useDialog((dialog) => dialog.question);
  return question && <Question key={question.id} {...question} />;
}

const theme = { animation: { scale: 0 }, colors: { backdrop: colors.scrim } };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    width: '90%',
    maxWidth: 420,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  scroller: { flexGrow: 0 },
  content: { gap: space.md, paddingHorizontal: space.xl, paddingBottom: gutter },
});
