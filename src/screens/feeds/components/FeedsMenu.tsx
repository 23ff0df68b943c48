import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { OverflowMenu } from '@components/OverflowMenu';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { useServices } from '@hooks/useServices';
import { markAllRead } from '@services/feeds/readMarks';
import { exportOpml } from '@services/feeds/subscriptions';
import { getMessage } from '@strings/messages';

import { useFeedRefresh } from '../hooks/useFeedRefresh';
import { useOpmlImport } from '../hooks/useOpmlImport';

interface FeedsMenuProps {
  /** The feed that the list shows, or null for all. */
  feedId: string | null;
  onManage(): void;
}

export function FeedsMenu({ feedId, onManage }: FeedsMenuProps): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const { startRefresh } = useFeedRefresh();
  const pickOpml = useOpmlImport();
  const { mutate: markRead } = useServiceMutation(markAllRead);
  const { mutate: shareOpml } = useMutation({ mutationFn: () => exportOpml(services) });

  function manageFeeds(): void {
    onManage();
    navigation.navigate('ManageFeeds');
  }

  return (
    <OverflowMenu
      items={[
        { title: getMessage('feeds.refresh'), icon: 'refresh', onPress: () => startRefresh(0) },
        {
          title: getMessage('feeds.markAllRead'),
          icon: 'check-all',
          onPress: () => markRead(feedId),
        },
        { title: getMessage('feeds.manage'), icon: 'playlist-edit', onPress: manageFeeds },
        { title: getMessage('feeds.importOpml'), icon: 'tray-arrow-down', onPress: pickOpml },
        { title: getMessage('feeds.exportOpml'), icon: 'tray-arrow-up', onPress: shareOpml },
      ]}
    />
  );
}
