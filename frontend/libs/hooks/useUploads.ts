import { uploadFile } from '@dodam/domain/endpoints/account/files';
import type { UploadPurpose } from '@dodam/domain/rules/account/uploads';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { call } from '@/libs/api/client';
import { errorSentence } from '@/libs/api/errors';
import { pickDocuments, pickPhotos } from '@/libs/device/pickers';
import type { PickedFile } from '@/libs/device/types';
import { toastFailure } from '@/libs/utils/toast';

/** Uploading while it has neither a `url` nor a `failure`. */
export interface Upload {
  key: string;
  file?: PickedFile;
  url?: string;
  failure?: string;
}

interface Options {
  purpose: UploadPurpose;
  max: number;
  /** Files that are on the server already. */
  initial?: string[];
  onChange?: (urls: string[]) => void;
}

export type Uploads = ReturnType<typeof useUploads>;

/** The files of a form, for `PhotoRow` or `DocumentList`. Each uploads as soon as it is picked. */
export function useUploads({ purpose, max, initial = [], onChange }: Options) {
  const [items, setItems] = useState<Upload[]>(() => initial.map((url) => ({ key: url, url })));
  const urls = items.flatMap(({ url }) => url ?? []);

  const joined = urls.join();
  const report = useEffectEvent(() => onChange?.(urls));
  useEffect(() => void report(), [joined]);

  async function upload({ key, file }: Upload) {
    if (!file) return;
    const update = (outcome: Partial<Upload>) =>
      setItems((all) => all.map((item) => (item.key === key ? { key, file, ...outcome } : item)));
    update({});
    try {
      update(await call(uploadFile, { query: { purpose }, file }));
    } catch (error) {
      update({ failure: errorSentence(error) });
    }
  }

  // Not awaited, because some browsers never report a picker that was closed.
  const addFrom = (pick: (limit: number) => Promise<PickedFile[]>) => () => {
    const room = max - items.length;
    pick(room).then((files) => {
      const added = files.slice(0, room).map((file) => ({ key: randomUUID(), file }));
      setItems((all) => [...all, ...added].slice(0, max));
      for (const item of added) void upload(item);
    }, toastFailure);
  };

  return {
    items,
    max,
    urls,
    /** False while a file is uploading or has failed: sending the form now would leave it out. */
    ready: urls.length === items.length,
    addPhotos: addFrom(pickPhotos),
    addDocuments: addFrom(pickDocuments),
    retry: upload,
    remove: ({ key }: Upload) => setItems((all) => all.filter((item) => item.key !== key)),
    clear: () => setItems([]),
  };
}
