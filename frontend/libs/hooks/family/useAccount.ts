import {
  deleteMe,
  exportMyData,
  getComingUp,
  getNoticeSettings,
  listDeletionBlockers,
  saveNoticeSettings,
} from '@dodam/domain/endpoints/family/me';
import { getServiceInfo } from '@dodam/domain/endpoints/system';
import type { NoticeSettings } from '@dodam/domain/schemas/family/overview';
import { download } from '@/libs/api/client';
import { setAnswer } from '@/libs/api/queryClient';
import { saveFile } from '@/libs/device/saveFile';
import { toastFailure } from '@/libs/utils/toast';
import { useApiMutation, useApiQuery } from '../useApi';

export const useComingUp = () => useApiQuery(getComingUp, {}, { keep: true });

export const useBusiness = () => useApiQuery(getServiceInfo, {}, { keep: true }).data?.business;

/** A switch moves at once, and moves back if the change is refused. */
export function useNoticeSettings() {
  const query = useApiQuery(getNoticeSettings, {}, { keep: true });
  const save = useApiMutation(saveNoticeSettings);
  function change(body: NoticeSettings) {
    const before = query.data;
    setAnswer(getNoticeSettings, {}, body);
    save.mutateAsync({ body }).catch((error: unknown) => {
      if (before) setAnswer(getNoticeSettings, {}, before);
      toastFailure(error);
    });
  }
  return { query, change };
}

export const downloadMyData = async () => saveFile(await download(exportMyData.path), 'dodam.json');

export const useDeletionBlockers = () => useApiQuery(listDeletionBlockers);

export const useDeleteMe = () => useApiMutation(deleteMe);
