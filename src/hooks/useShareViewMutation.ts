import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';

import { shareNewFile } from '@services/sharing/shareNewFile';

import { useServices } from './useServices';

/** Shares an image of the view. The mutation's variable is the file name without its extension. */
export function useShareViewMutation(
  viewRef: RefObject<View | null>,
): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: baseName =>
      shareNewFile(
        {
          name: `${baseName}.png`,
          mimeType: 'image/png',
          writeContent: path => services.viewCapture.captureView(viewRef, path),
        },
        services,
      ),
  });
}
