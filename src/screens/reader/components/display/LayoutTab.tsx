import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '@components/SwitchRow';
import { usePreferences } from '@hooks/usePreferences';
import { PAGE_ANIMATIONS, READING_MODES } from '@platform/rpc/readerPage';
import { READER_PREFERENCES } from '@services/preferences/readerPreferences';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { OrientationRow } from './ScreenControls';
import { SegmentedRow } from './SettingRows';

export function LayoutTab(): ReactElement {
  const [preferences, updatePreferences] = usePreferences(READER_PREFERENCES);
  const isPaged = preferences.mode === 'paged';
  return (
    <View style={styles.rows}>
      <SegmentedRow
        label={getMessage('display.mode.title')}
        options={READING_MODES}
        value={preferences.mode}
        getOptionLabel={option => getMessage(`display.mode.${option}`)}
        onChange={mode => updatePreferences({ mode })}
      />
      {isPaged && (
        <SegmentedRow
          label={getMessage('display.pageAnimation.title')}
          options={PAGE_ANIMATIONS}
          value={preferences.pageAnimation}
          getOptionLabel={option => getMessage(`display.pageAnimation.${option}`)}
          onChange={pageAnimation => updatePreferences({ pageAnimation })}
        />
      )}
      <OrientationRow />
      {isPaged && (
        <SwitchRow
          title={getMessage('display.twoColumns')}
          description={getMessage('display.twoColumnsDescription')}
          value={preferences.isTwoColumnEnabled}
          onChange={isTwoColumnEnabled => updatePreferences({ isTwoColumnEnabled })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.md, paddingTop: SPACING.sm },
});
