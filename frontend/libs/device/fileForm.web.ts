import type { PickedFile } from './types';

export async function fileForm({ uri, name }: PickedFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', await (await fetch(uri)).blob(), name);
  return form;
}
