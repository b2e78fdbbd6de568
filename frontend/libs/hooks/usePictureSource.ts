import { pictureWidthFor } from '@dodam/domain/rules/account/uploads';
import { useQuery } from '@tanstack/react-query';
import { PixelRatio } from 'react-native';
import { download } from '@/libs/api/client';
import { apiAddress } from '@/libs/device/apiAddress';

/** Where to draw a picture from, for a box of `width` points. A private one is fetched with the token. */
export function usePictureSource(url: string | null | undefined, width: number) {
  // Past two pixels a point, a photo costs far more and looks no sharper.
  const w = pictureWidthFor(width * Math.min(PixelRatio.get(), 2));
  const isPublic = url?.startsWith('/pictures/') === true;
  const isPrivate = url?.startsWith('/') === true && !isPublic;
  const file = useQuery({
    queryKey: ['file', url, w],
    queryFn: () => download(url ?? '', { w }),
    enabled: isPrivate,
    staleTime: Infinity,
  });
  if (isPublic) return { uri: `${apiAddress()}${url}?w=${w}`, isPublic, missing: false };
  return {
    uri: isPrivate ? file.data : url,
    isPublic,
    missing: !url || (!file.data && (file.isError || file.isPaused)),
  };
}
