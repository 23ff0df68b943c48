import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@components/Sheet';
import { TabBar } from '@components/TabBar';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { ComfortTab } from './ComfortTab';
import { LayoutTab } from './LayoutTab';
import { TextTab } from './TextTab';
import { useReader } from '../../hooks/useReader';

const TABS = ['text', 'layout', 'comfort'] as const;

export function DisplaySheet(): ReactElement {
  const { closePanel } = useReader();
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>('text');
  return (
    <Sheet label={getMessage('display.title')} hasScrim={false} onDismiss={closePanel}>
      <TabBar
        tabs={TABS}
        selectedTab={selectedTab}
        getTabLabel={tab => getMessage(`display.tab.${tab}`)}
        onSelect={setSelectedTab}
      />
      <View style={styles.content}>
        {selectedTab === 'text' && <TextTab />}
        {selectedTab === 'layout' && <LayoutTab />}
        {selectedTab === 'comfort' && <ComfortTab />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The height of the Text tab, so that a shorter tab does not move the tab bar.
  content: { minHeight: 348, paddingTop: SPACING.sm },
});
