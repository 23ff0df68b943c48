import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ReadingThemePicker } from '@components/ReadingThemePicker';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { SegmentedControl } from '@components/SegmentedControl';
import { SwitchRow } from '@components/SwitchRow';
import { SectionHeading } from '@components/Typography';
import { usePreferences } from '@hooks/usePreferences';
import {
  APPEARANCE_PREFERENCES,
  COLOR_SCHEME_SETTINGS,
} from '@services/preferences/appearancePreferences';
import { getMessage } from '@strings/messages';
import { CONTENT_COLUMN_STYLE, SPACING } from '@theme/tokens';

import { AccentPicker } from './components/AccentPicker';

export function AppearanceScreen(): ReactElement {
  const [appearance, updateAppearance] = usePreferences(APPEARANCE_PREFERENCES);
  return (
    <Screen>
      <ScreenHeader title={getMessage('appearance.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <SectionHeading>{getMessage('appearance.colorScheme.title')}</SectionHeading>
        <SegmentedControl
          label={getMessage('appearance.colorScheme.title')}
          options={COLOR_SCHEME_SETTINGS}
          value={appearance.colorScheme}
          getOptionLabel={option => getMessage(`appearance.colorScheme.${option}`)}
          onChange={colorScheme => updateAppearance({ colorScheme })}
          style={styles.colorScheme}
        />
        <SwitchRow
          title={getMessage('appearance.pureBlack')}
          description={getMessage('appearance.pureBlackDescription')}
          value={appearance.isPureBlack}
          onChange={isPureBlack => updateAppearance({ isPureBlack })}
        />
        <SectionHeading>{getMessage('appearance.accent.title')}</SectionHeading>
        <AccentPicker />
        <SectionHeading>{getMessage('appearance.dayPage')}</SectionHeading>
        <ReadingThemePicker slot="dayTheme" />
        <SectionHeading>{getMessage('appearance.nightPage')}</SectionHeading>
        <ReadingThemePicker slot="nightTheme" />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN_STYLE, paddingBottom: SPACING.xl },
  colorScheme: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
