import { useMutation } from '@tanstack/react-query';

import { showSnackbar } from '@components/SnackbarHost';
import { getMessage } from '@strings/messages';

import { useServices } from './useServices';

/** Returns a function that copies text to the clipboard and confirms it. */
export function useCopyText(): (text: string) => void {
  const { clipboard } = useServices();
  return useMutation({
    mutationFn: (text: string) => clipboard.copyText(text),
    onSuccess: () => showSnackbar(getMessage('notes.copied')),
  }).mutate;
}
