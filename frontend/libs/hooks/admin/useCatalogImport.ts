import { getImportTemplate, importCatalog } from '@dodam/domain/endpoints/admin/catalogImport';
import { listAllProducts } from '@dodam/domain/endpoints/shop/adminCatalog';
import { download } from '@/libs/api/client';
import { pickDocuments } from '@/libs/device/pickers';
import { saveFile } from '@/libs/device/saveFile';
import { toastFailure } from '@/libs/utils/toast';
import { useApiMutation } from '../useApi';

export const saveTemplate = async () =>
  saveFile(await download(getImportTemplate.path), 'dodam-products.xlsx');

/** A file is checked as soon as it is picked, and saved only on `confirm`. */
export function useCatalogImport() {
  const check = useApiMutation(importCatalog);
  const save = useApiMutation(importCatalog, { refreshes: [listAllProducts] });
  const file = check.variables?.file;

  // Not awaited, because some browsers never report a picker that was closed. Any type is offered,
  // since devices disagree on that of a CSV.
  function choose() {
    pickDocuments(1, ['*/*']).then(([picked]) => {
      if (!picked) return;
      save.reset();
      check.mutate({ query: { dryRun: 'true' }, file: picked });
    }, toastFailure);
  }

  return {
    fileName: file?.name,
    checking: check.isPending,
    saving: save.isPending,
    preview: save.data ? undefined : check.data,
    saved: save.data,
    error: save.error ?? check.error,
    choose,
    confirm: () => file && save.mutateAsync({ file }).catch(() => undefined),
  };
}
