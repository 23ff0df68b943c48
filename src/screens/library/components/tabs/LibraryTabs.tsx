import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@components/TabBar';
import type { LibraryTabParamList } from '@navigators/routes';
import { getMessage } from '@strings/messages';

import { AllBooksTab } from './AllBooksTab';
import { CollectionsTab } from './CollectionsTab';
import { ReadLaterTab } from './ReadLaterTab';
import { SmartShelvesTab } from './SmartShelvesTab';

const Tabs = createBottomTabNavigator<LibraryTabParamList>();

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const tabs = state.routeNames as (keyof LibraryTabParamList)[];
  return (
    <TabBar
      tabs={tabs}
      selectedTab={tabs[state.index]}
      getTabLabel={tab => getMessage(`library.tabs.${tab}`)}
      onSelect={tab => navigation.navigate(tab)}
    />
  );
}

export function LibraryTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={renderTabBar}
    >
      <Tabs.Screen name="All" component={AllBooksTab} />
      <Tabs.Screen name="Collections" component={CollectionsTab} />
      <Tabs.Screen name="SmartShelves" component={SmartShelvesTab} />
      <Tabs.Screen name="ReadLater" component={ReadLaterTab} />
    </Tabs.Navigator>
  );
}
