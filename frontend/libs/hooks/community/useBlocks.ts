import { listBlocks, removeBlock } from '@dodam/domain/endpoints/account/profile';
import { queryClient } from '@/libs/api/queryClient';
import { useApiMutation, usePagedQuery } from '../useApi';

export const useBlocks = () => usePagedQuery(listBlocks);

/** Their posts, comments, reviews and care profile all come back, so every read is out of date. */
export const useUnblock = () =>
  useApiMutation(removeBlock, { onSuccess: () => queryClient.invalidateQueries() });
