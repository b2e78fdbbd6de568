import { readLines, type Line, type Run } from '@dodam/domain/rules/community/richText';
import { useMemo } from 'react';
import { Text as NativeText, StyleSheet, View, type TextStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, fonts, space } from '@/styles/theme';

interface Props {
  html: string;
  onLink: (url: string) => void;
}

function lookOf({ marks, href }: Run): TextStyle {
  const underline = marks.includes('underline') || href !== undefined;
  const struck = underline ? 'underline line-through' : 'line-through';
  return {
    ...(marks.includes('bold') && { fontFamily: fonts.bold }),
    ...(marks.includes('italic') && { fontStyle: 'italic' }),
    ...(href && { color: colors.rose }),
    textDecorationLine: marks.includes('strike') ? struck : underline ? 'underline' : 'none',
  };
}

const MAX_INDENT = 4;

const BodyLine = ({ line, onLink }: { line: Line } & Pick<Props, 'onLink'>) => (
  <View style={[styles.line, line.quoted && styles.quoted]}>
    {line.indent > 0 && (
      <Text
        variant="large"
        align="right"
        style={[styles.marker, { minWidth: Math.min(line.indent, MAX_INDENT) * space.xl }]}
      >
        {line.marker}
      </Text>
    )}
    <Text selectable grow variant={line.heading ? 'heading' : 'large'} color={line.quoted ? 'muted' : 'text'}>
      {line.runs.map((run, index) => {
        const { href } = run;
        return (
          <NativeText
            key={index}
            style={lookOf(run)}
            {...(href && { role: 'link', onPress: () => onLink(href) })}
          >
            {run.text}
          </NativeText>
        );
      })}
      {line.runs.length === 0 && '\u00A0'}
    </Text>
  </View>
);

/** A post's HTML as native text. No markup of anyone else's ever reaches a web view. */
export function RichBody({ html, onLink }: Props) {
  const lines = useMemo(() => readLines(html) ?? [], [html]);
  return (
    <View>
      {lines.map((line, index) => (
        <BodyLine key={index} line={line} onLink={onLink} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm, paddingVertical: space.xs / 2 },
  marker: { flexShrink: 0 },
  quoted: {
    marginVertical: space.xs,
    paddingLeft: space.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.pink,
  },
});
