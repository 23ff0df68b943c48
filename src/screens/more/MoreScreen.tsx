import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ListRow } from '@components/ListRow';
import { Screen } from '@components/Screen';
import { SectionHeading } from '@components/Typography';
import { TasksRow } from '@screens/tasks/components/TasksRow';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { AppearanceRow } from './components/AppearanceRow';
import { AppLockRow } from './components/AppLockRow';
import { PrivacyRow } from './components/PrivacyRow';
import { ReadingGoalRow } from './components/ReadingGoalRow';
import { Wordmark } from './components/Wordmark';

export function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen hasBottomBar>
      <ScrollView contentContainerStyle={styles.content}>
        <Wordmark caption={getMessage('more.tagline')} />
        <TasksRow />

        <SectionHeading>{getMessage('more.settings')}</SectionHeading>
        <AppearanceRow />
        <ReadingGoalRow />
        <AppLockRow />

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
  content: { paddingVertical: SPACING.lg },
});
