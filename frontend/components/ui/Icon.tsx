import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, type Color } from '@/styles/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Loaded with the typeface, or every icon would be drawn twice: empty first. */
export const iconFont = Ionicons.font;

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 20, color = 'rose' }: { name: IconName; size?: number; color?: Color }) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
