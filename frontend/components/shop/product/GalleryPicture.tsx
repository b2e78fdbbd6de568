import { StyleSheet } from 'react-native';
import { Picture } from '@/components/ui/Picture';
import { useContentWidth } from '@/libs/hooks/shop/useContentWidth';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { radius } from '@/styles/theme';

export const GALLERY_RATIO = 4 / 3;

export function GalleryPicture({ images, index }: { images: string[]; index: number }) {
  const label = useShopText().product.picture(index + 1, Math.max(1, images.length));
  return (
    <Picture
      url={images[index]}
      width={useContentWidth()}
      ratio={GALLERY_RATIO}
      label={label}
      style={styles.picture}
    />
  );
}

const styles = StyleSheet.create({ picture: { borderRadius: radius.card } });
