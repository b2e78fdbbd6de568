import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePictureSource } from '@/libs/hooks/usePictureSource';
import { useOnline } from '@/libs/stores/connection';
import { colors, radius } from '@/styles/theme';
import { Icon } from './Icon';

interface Props {
  /** As the API gave it, or a file on this device. */
  url: string | null | undefined;
  /** In points. It picks the width that is fetched, and sizes the box unless `fluid`. */
  width: number;
  /** Width over height. */
  ratio?: number;
  /** As wide as its parent. */
  fluid?: boolean;
  fit?: 'cover' | 'contain';
  /** Leave it out when the text beside it says the same. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Picture({ url, width, ratio = 1, fluid, fit = 'cover', label, style }: Props) {
  const { uri, isPublic, missing } = usePictureSource(url, width);
  const online = useOnline();
  const [failure, setFailure] = useState<{ uri: string; online: boolean }>();
  // A picture that failed offline is fetched again once the connection is back.
  const failed = !!failure && failure.uri === uri && failure.online === online;
  return (
    <View style={[styles.box, { width: fluid ? '100%' : width, aspectRatio: ratio }, style]}>
      {(missing || failed) && <Icon name="image-outline" size={Math.min(32, width / 2)} color="faint" />}
      {uri && !failed ? (
        <Image
          source={{ uri }}
          recyclingKey={url}
          accessibilityLabel={label ?? ''}
          onError={() => setFailure({ uri, online })}
          contentFit={fit}
          cachePolicy={isPublic ? 'memory-disk' : 'memory'}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.petal,
  },
});
