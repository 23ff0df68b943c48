import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@hooks/useServices';

/** Opens the file picker and imports the chosen files. `ImportStatus` shows the outcome. */
export function usePickBooksMutation(): UseMutationResult<unknown, Error, void> {
  const { documentPicker, importer } = useServices();
  return useMutation({
    mutationFn: async () => importer.importFiles(await documentPicker.pickFiles()),
  });
}
