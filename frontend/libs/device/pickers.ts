import { FULL_WIDTH } from '@dodam/domain/rules/account/uploads';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import type { PickedFile } from './types';

async function toJpeg({ uri, width }: ImagePickerAsset): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  if (width > FULL_WIDTH) context.resize({ width: FULL_WIDTH });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return { uri: saved.uri, name: 'photo.jpg', type: 'image/jpeg' };
}

/** Empty when the person cancels. Some pickers ignore the limit, so the list is cut. */
export async function pickPhotos(limit: number): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  return Promise.all((assets ?? []).slice(0, limit).map(toJpeg));
}

export async function pickDocuments(
  limit: number,
  types = ['image/jpeg', 'image/png', 'image/webp', 'application/pdf'],
): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: types, multiple: limit > 1, base64: false });
  return (assets ?? [])
    .slice(0, limit)
    .map(({ uri, name, mimeType }) => ({ uri, name, type: mimeType ?? 'application/octet-stream' }));
}
