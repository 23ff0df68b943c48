import { useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation, useMutationState } from '@tanstack/react-query';

import { HttpError } from '@api/http/httpError';
import { showSnackbar } from '@components/SnackbarHost';
import { useServices } from '@hooks/useServices';
import { refreshFeeds, type FeedFailure } from '@services/feeds/refreshFeeds';
import { getMessage } from '@strings/messages';

interface FeedRefresh {
  isRefreshing: boolean;
  /** Those of the last refresh. */
  failures: FeedFailure[];
  startRefresh(minAgeMs: number): void;
}

const mutationKey = ['refreshFeeds'];

/** `OfflineBanner` already shows these. */
function isOfflineFailure({ error }: FeedFailure): boolean {
  return error instanceof HttpError && ['offline', 'blocked'].includes(error.code);
}

export function useFeedRefresh(): FeedRefresh {
  const navigation = useNavigation();
  const services = useServices();
  const { mutate } = useMutation({
    mutationKey,
    scope: { id: 'refreshFeeds' },
    mutationFn: (minAgeMs: number) => refreshFeeds(minAgeMs, services),
    onSuccess(failures) {
      if (!failures.every(isOfflineFailure)) {
        showSnackbar(getMessage('feeds.refreshFailed', { count: failures.length }), {
          label: getMessage('feeds.showFailures'),
          onPress: () => navigation.navigate('ManageFeeds'),
        });
      }
    },
  });
  const results = useMutationState({
    filters: { mutationKey, status: 'success' },
    select: mutation => mutation.state.data as FeedFailure[],
  });
  return {
    isRefreshing: useIsMutating({ mutationKey }) > 0,
    failures: results.at(-1) ?? [],
    startRefresh: mutate,
  };
}
