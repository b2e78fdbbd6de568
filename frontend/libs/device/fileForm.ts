import type { PickedFile } from './types';

export async function fileForm(file: PickedFile): Promise<FormData> {
  const form = new FormData();
  // React Native's FormData streams a file from its `uri`.
  form.append('file', file as unknown as Blob);
  return form;
}
