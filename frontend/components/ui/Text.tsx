import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, type StyleProp, type TextProps, type TextStyle } from 'react-native';
import { colors, fonts, typography, type Color } from '@/styles/theme';

interface Props extends Pick<
  TextProps,
  'selectable' | 'maxFontSizeMultiplier' | 'role' | 'aria-label' | 'aria-live' | 'aria-hidden' | 'testID'
> {
  variant?: keyof typeof typography;
  color?: Color;
  weight?: keyof typeof fonts;
  align?: 'center' | 'right';
  lines?: number;
  strike?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
  style?: StyleProp<TextStyle>;
  children: ReactNode;
}

const InsideText = createContext(false);

/** Inside another `Text`, it keeps that one's size and colour unless told otherwise. */
export function Text({
  variant,
  color,
  weight,
  align,
  lines,
  strike,
  grow,
  style,
  children,
  ...rest
}: Props) {
  const nested = use(InsideText);
  return (
    <NativeText
      {...rest}
      numberOfLines={lines}
      lineBreakStrategyIOS="hangul-word"
      style={[
        !nested && [typography.body, { color: colors.text, flexShrink: 1 }],
        variant && typography[variant],
        color && { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        strike && { textDecorationLine: 'line-through' },
        grow && { flex: 1 },
        style,
      ]}
    >
      <InsideText value>{children}</InsideText>
    </NativeText>
  );
}
