import { FontDisplay } from 'expo-font';
import bold from '@/assets/fonts/Pretendard-Bold.woff2';
import regular from '@/assets/fonts/Pretendard-Regular.woff2';
import semibold from '@/assets/fonts/Pretendard-SemiBold.woff2';

const swapped = (uri: string) => ({ uri, display: FontDisplay.SWAP });

export const fontFiles = {
  PretendardRegular: swapped(regular),
  PretendardSemiBold: swapped(semibold),
  PretendardBold: swapped(bold),
};

/** The web files hold the common syllables only; the system's typeface draws the rest. */
export const fontStack = (name: keyof typeof fontFiles): string => `${name}, system-ui, sans-serif`;
