import { useWindowDimensions } from 'react-native';
import { gutter, sizes } from '@/styles/theme';

/** The room between a screen's gutters, in points. */
export const useContentWidth = (): number => Math.min(useWindowDimensions().width, sizes.column) - 2 * gutter;
