import { getAudit } from '@dodam/domain/endpoints/system';
import { useApiMutation } from '../useApi';

/** Runs only when asked, since it reads every table. */
export const useAudit = () => useApiMutation(getAudit);
