import { Pager } from '@/components/shop/catalog/Pager';
import { GalleryPicture } from './GalleryPicture';

/** A browser snaps by itself, which spares it the animation and gesture libraries. */
export function Gallery({ images }: { images: string[] }) {
  if (images.length < 2) return <GalleryPicture images={images} index={0} />;
  return (
    <Pager
      pages={images.map((url, index) => (
        <GalleryPicture key={url} images={images} index={index} />
      ))}
    />
  );
}
