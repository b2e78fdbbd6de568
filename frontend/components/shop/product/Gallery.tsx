import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Dots } from '@/components/shop/catalog/Dots';
import { useContentWidth } from '@/libs/hooks/shop/useContentWidth';
import { GALLERY_RATIO, GalleryPicture } from './GalleryPicture';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

export function Gallery({ images }: { images: string[] }) {
  const width = useContentWidth();
  const carousel = useRef<CarouselRef>(null);
  const [current, setCurrent] = useState(0);
  if (images.length < 2) return <GalleryPicture images={images} index={0} />;
  return (
    <View>
      <Carousel
        ref={carousel}
        data={images}
        renderItem={({ index }) => <GalleryPicture images={images} index={index} />}
        onSnapToItem={setCurrent}
        // An upward swipe belongs to the page.
        onConfigurePanGesture={(pan) => pan.activeOffsetX([-10, 10])}
        style={{ width, height: width / GALLERY_RATIO }}
      />
      <Dots
        count={images.length}
        current={current}
        onMove={(index) => carousel.current?.scrollTo({ index })}
      />
    </View>
  );
}
