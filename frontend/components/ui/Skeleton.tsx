import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useCommonText } from '@/libs/i18n/common';
import { colors, radius } from '@/styles/theme';
import { Card } from './Card';
import { Stack } from './Layout';

/** One grey shape. It keeps still, so there is no motion to reduce. */
export function Skeleton({ width = '100%', height = 14 }: { width?: DimensionValue; height?: number }) {
  return (
    <View
      style={{ width, height, borderRadius: Math.min(height / 2, radius.card), backgroundColor: colors.mist }}
    />
  );
}

/** Holds a screen's skeletons, and tells a screen reader that it is loading. */
export function Loading({ children }: { children: ReactNode }) {
  return (
    <Stack accessible role="progressbar" aria-label={useCommonText().loading}>
      {children}
    </Stack>
  );
}

export function CardSkeletons({ count = 3 }: { count?: number }) {
  return (
    <Loading>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} gap="md">
          <Skeleton width="45%" height={18} />
          <Skeleton />
          <Skeleton width="70%" />
        </Card>
      ))}
    </Loading>
  );
}
