import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { TabBar } from '@components/TabBar';
import type { HomeTabParamList } from '@navigators/routes';
import { CatalogsTab } from '@screens/catalogs/components/CatalogsTab';
import { FeedsMenu } from '@screens/feeds/components/FeedsMenu';
import { FeedsTab } from '@screens/feeds/components/FeedsTab';
import { getMessage } from '@strings/messages';

const TABS = ['Catalogs', 'Feeds'] as const;

export function DiscoverScreen(): ReactElement {
  const navigation = useNavigation();
  const selectedTab = useRoute<RouteProp<HomeTabParamList, 'Discover'>>().params?.tab ?? 'Catalogs';
  const [feedId, setFeedId] = useState<string | null>(null);
  return (
    <Screen hasBottomBar>
      <ScreenHeader title={getMessage('discover.title')} leading="none">
        {selectedTab === 'Feeds' && <FeedsMenu feedId={feedId} onManage={() => setFeedId(null)} />}
      </ScreenHeader>
      <TabBar
        tabs={TABS}
        selectedTab={selectedTab}
        getTabLabel={tab => getMessage(`discover.tabs.${tab}`)}
        onSelect={tab => navigation.navigate('Home', { screen: 'Discover', params: { tab } })}
      />
      {selectedTab === 'Feeds' ? (
        <FeedsTab feedId={feedId} onSelectFeed={setFeedId} />
      ) : (
        <CatalogsTab />
      )}
    </Screen>
  );
}
