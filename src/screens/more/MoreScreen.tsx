import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ListRow } from '@components/ListRow';
import { Screen } from '@components/Screen';
import { SectionHeading } from '@components/Typography';
import { TasksRow } from '@screens/tasks/components/TasksRow';
import { getMessage } from '@strings/messages';
import { CONTENT_COLUMN_STYLE, SPACING } from '@theme/tokens';

import { AppearanceRow } from './components/AppearanceRow';
import { AppLockRow } from './components/AppLockRow';
import { BackupRow } from './components/BackupRow';
import { HardcoverRow } from './components/HardcoverRow';
import { LanguageRows } from './components/LanguageRows';
import { PrivacyRow } from './components/PrivacyRow';
import { ReadingGoalRow } from './components/ReadingGoalRow';
import { SyncRow } from './components/SyncRow';
import { Wordmark } from './components/Wordmark';

export function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen hasBottomBar>
      <ScrollView contentContainerStyle={styles.content}>
        <Wordmark caption={getMessage('more.tagline')} />
        <ListRow
          icon="access-point"
          tone="accent"
          title={getMessage('nearby.title')}
          description={getMessage('nearby.summary')}
          onPress={() => navigation.navigate('Nearby')}
        />
        <TasksRow />

        <SectionHeading>{getMessage('more.settings')}</SectionHeading>
        <AppearanceRow />
        <ReadingGoalRow />
        <LanguageRows />
        <AppLockRow />
        <BackupRow />
        <SyncRow />
        <HardcoverRow />

        <SectionHeading>{getMessage('common.appName')}</SectionHeading>
        <PrivacyRow />
        <ListRow
          icon="information-outline"
          tone="accent"
          title={getMessage('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN_STYLE, paddingVertical: SPACING.lg },
});
