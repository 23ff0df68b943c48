import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showSnackbar } from '@components/SnackbarHost';
import { getFormatForFileName } from '@formats/bookFormat';
import { useServices } from '@hooks/useServices';
import { getMessage } from '@strings/messages';

/** Opens the directory picker and imports the books under it. Other files are passed over. */
export function usePickDirectoryMutation(): UseMutationResult<void, Error, void> {
  const { documentPicker, importer } = useServices();
  return useMutation({
    async mutationFn() {
      const files = await documentPicker.pickDirectoryFiles();
      const bookFiles = files?.filter(file => getFormatForFileName(file.name) !== null);
      if (bookFiles?.length === 0) {
        showSnackbar(getMessage('importing.noBooksInDirectory'));
      } else if (bookFiles) {
        await importer.importFiles(bookFiles);
      }
    },
    onError: () => showSnackbar(getMessage('importing.directoryFailed')),
  });
}
