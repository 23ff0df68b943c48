import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';

import { Icon, type IconName } from '@components/Icon';
import { DiscoverScreen } from '@screens/discover/DiscoverScreen';
import { LibraryScreen } from '@screens/library/LibraryScreen';
import { MoreScreen } from '@screens/more/MoreScreen';
import { NotesScreen } from '@screens/notes/NotesScreen';
import { MiniPlayer } from '@screens/readAloud/MiniPlayer';
import { usePreloadedReader } from '@screens/reader/hooks/usePreloadedReader';
import { StatsScreen } from '@screens/stats/StatsScreen';
import { getMessage, type MessageKey } from '@strings/messages';

import { BottomBar } from './BottomBar';
import type { HomeTabParamList } from './routes';

interface Destination {
  name: keyof HomeTabParamList;
  titleKey: MessageKey;
  icon: IconName;
  component: ComponentType;
}

const DESTINATIONS: Destination[] = [
  { name: 'Library', titleKey: 'library.title', icon: 'bookshelf', component: LibraryScreen },
  { name: 'Notes', titleKey: 'notes.title', icon: 'marker', component: NotesScreen },
  {
    name: 'Discover',
    titleKey: 'discover.title',
    icon: 'compass-outline',
    component: DiscoverScreen,
  },
  { name: 'Stats', titleKey: 'stats.title', icon: 'chart-box-outline', component: StatsScreen },
  { name: 'More', titleKey: 'more.title', icon: 'dots-horizontal', component: MoreScreen },
];

const Tabs = createBottomTabNavigator<HomeTabParamList>();

export function HomeTabs(): ReactElement {
  usePreloadedReader();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => (
        <>
          <MiniPlayer />
          <BottomBar {...props} />
        </>
      )}
    >
      {DESTINATIONS.map(({ name, titleKey, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: getMessage(titleKey),
            tabBarIcon: ({ color }) => <Icon name={icon} color={color} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
