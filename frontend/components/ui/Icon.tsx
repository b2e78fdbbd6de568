import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, type Color } from '@/styles/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 20, color = 'rose' }: { name: IconName; size?: number; color?: Color }) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
