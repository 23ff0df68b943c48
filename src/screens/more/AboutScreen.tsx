import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ListRow } from '@components/ListRow';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { Quotation, SectionHeading } from '@components/Typography';
import { getMessage } from '@strings/messages';
import { CONTENT_COLUMN_STYLE, RADIUS, SPACING } from '@theme/tokens';

import { Wordmark } from './components/Wordmark';
import { CREDITS } from './credits';
import appIcon from '../../../assets/icon.png';
import { version } from '../../../package.json';

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={getMessage('about.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <Image source={appIcon} style={styles.icon} />
        <Wordmark caption={getMessage('about.version', { version })} />
        <Quotation style={styles.summary}>{getMessage('about.summary')}</Quotation>
        <SectionHeading>{getMessage('about.credits')}</SectionHeading>
        {CREDITS.map(({ name, notice }) => (
          <ListRow key={name} title={name} description={notice} />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN_STYLE, paddingVertical: SPACING.lg },
  icon: { alignSelf: 'center', width: 96, height: 96, borderRadius: RADIUS.sheet },
  summary: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm, textAlign: 'center' },
});
