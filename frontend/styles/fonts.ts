import bold from '@/assets/fonts/Pretendard-Bold.otf';
import regular from '@/assets/fonts/Pretendard-Regular.otf';
import semibold from '@/assets/fonts/Pretendard-SemiBold.otf';

export const fontFiles = { PretendardRegular: regular, PretendardSemiBold: semibold, PretendardBold: bold };

export const fontStack = (name: keyof typeof fontFiles): string => name;
