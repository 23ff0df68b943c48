import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@components/Sheet';
import { TabBar } from '@components/TabBar';
import { getMessage } from '@strings/messages';

import { DisplayOptions } from './DisplayOptions';
import { FilterOptions } from './FilterOptions';
import { SortOptions } from './SortOptions';

const TABS = ['filter', 'sort', 'display'] as const;

export function OptionsSheet({ onDismiss }: { onDismiss(): void }): ReactElement {
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>('filter');
  return (
    <Sheet label={getMessage('library.options.title')} onDismiss={onDismiss}>
      <TabBar
        tabs={TABS}
        selectedTab={selectedTab}
        getTabLabel={tab => getMessage(`library.options.tabs.${tab}`)}
        onSelect={tab => setSelectedTab(tab)}
      />
      <View style={styles.content}>
        {selectedTab === 'filter' && <FilterOptions />}
        {selectedTab === 'sort' && <SortOptions />}
        {selectedTab === 'display' && <DisplayOptions />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The height of the Sort tab, so that the tab bar stays under the finger.
  content: { minHeight: 365 },
});
