import { MAX_BODY } from '@dodam/domain/rules/community/posts';
import { lengthOf, readLines } from '@dodam/domain/rules/community/richText';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { actions, createHTML, RichEditor } from 'react-native-pell-rich-editor';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Divider, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCommunityText } from '@/libs/i18n/community';
import { useFormat } from '@/libs/i18n/format';
import { colors, radius, sizes, space, typography } from '@/styles/theme';

export interface BodyEditorHandle {
  /** All that is typed at this moment, with a syllable that is still being composed. */
  read: () => Promise<string>;
}

interface Props {
  /** Only the first value goes into the editor: writing to it later would break a syllable in progress. */
  value: string;
  onChange: (html: string) => void;
  onFocus: () => void;
  error?: string;
  ref: Ref<BodyEditorHandle>;
}

const FORMATS = [
  {
    name: 'bold',
    action: actions.setBold,
    sign: (
      <Text variant="large" weight="bold">
        B
      </Text>
    ),
  },
  {
    name: 'italic',
    action: actions.setItalic,
    sign: (
      <Text variant="large" style={{ fontStyle: 'italic' }}>
        I
      </Text>
    ),
  },
  {
    name: 'underline',
    action: actions.setUnderline,
    sign: (
      <Text variant="large" style={{ textDecorationLine: 'underline' }}>
        U
      </Text>
    ),
  },
  { name: 'unorderedList', action: actions.insertBulletsList, sign: <Icon name="list" color="text" /> },
  { name: 'orderedList', action: actions.insertOrderedList, sign: <Text variant="large">1.</Text> },
] as const;

const pellPage = createHTML({
  backgroundColor: colors.card,
  color: colors.text,
  caretColor: colors.rose,
  placeholderColor: colors.muted,
  contentCSSText: `font: ${typography.large.fontSize}px/1.5 Pretendard, system-ui, sans-serif; padding: ${space.md}px; word-break: keep-all;`,
  cssText: 'p, ul, ol { margin: 0; }',
  useContainer: false,
  pasteAsPlainText: true,
  autoCapitalize: 'sentences',
});

// Left alone, pell wraps the first keystroke in a block while Hangul is still being composed, which can split
// that syllable. This is part of the page because pell's `command` needs eval, which the web app's policy forbids.
const pageWith = (label: string) =>
  pellPage.replace(
    '</body>',
    `<script>
      var run = document.execCommand.bind(document);
      document.execCommand = function (name, ui, value) { return name !== 'formatBlock' && run(name, ui, value); };
      var box = document.getElementById('content');
      box.setAttribute('role', 'textbox');
      box.setAttribute('aria-multiline', 'true');
      box.setAttribute('aria-label', ${JSON.stringify(label)});
    </script></body>`,
  );

export function BodyEditor({ value, onChange, onFocus, error, ref }: Props) {
  const t = useCommunityText().editor;
  const format = useFormat();
  const editor = useRef<RichEditor>(null);
  const [ready, setReady] = useState(false);
  const [focused, setFocused] = useState(false);
  const [active, setActive] = useState<unknown[]>([]);
  const length = lengthOf(readLines(value) ?? []);

  useImperativeHandle(ref, () => ({
    read: async () => (ready && editor.current ? editor.current.getContentHtml() : value),
  }));

  function start() {
    editor.current?.registerToolbar(setActive);
    setReady(true);
  }

  function apply(action: actions) {
    editor.current?.focusContentEditor();
    editor.current?.sendAction(action, 'result');
  }

  return (
    <Field label={t.body} error={error}>
      <View style={[styles.box, focused && styles.focused, error !== undefined && styles.wrong]}>
        <Row gap="none" wrap style={styles.tools}>
          {FORMATS.map(({ name, action, sign }) => (
            <Touchable
              key={name}
              role="checkbox"
              label={t.formats[name]}
              aria-checked={active.includes(name)}
              onPress={() => apply(action)}
              style={[styles.tool, active.includes(name) && styles.on]}
            >
              {sign}
            </Touchable>
          ))}
          <Text
            variant="caption"
            color={length > MAX_BODY ? 'error' : 'muted'}
            align="right"
            style={styles.count}
          >
            {format.number(length)}/{format.number(MAX_BODY)}
          </Text>
        </Row>
        <Divider />
        <View style={styles.page}>
          <RichEditor
            ref={editor}
            accessibilityLabel={t.body}
            useContainer={false}
            scrollEnabled
            initialContentHTML={value}
            placeholder={t.bodyHint}
            // Pell reads this prop, though its types leave it out.
            {...{ html: pageWith(t.body) }}
            editorInitializedCallback={start}
            onChange={onChange}
            onFocus={() => {
              setFocused(true);
              onFocus();
            }}
            onBlur={() => setFocused(false)}
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.blush,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.rose },
  wrong: { borderColor: colors.error },
  tools: { paddingRight: space.md },
  tool: { minWidth: sizes.target, minHeight: sizes.target, alignItems: 'center', justifyContent: 'center' },
  on: { backgroundColor: colors.blush },
  count: { flexGrow: 1 },
  page: { height: 220 },
});
