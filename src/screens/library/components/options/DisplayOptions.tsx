import { range } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '@components/SegmentedControl';
import { SwitchRow } from '@components/SwitchRow';
import { SectionHeading } from '@components/Typography';
import { usePreferences } from '@hooks/usePreferences';
import {
  COLUMN_COUNT_RANGE,
  DISPLAY_MODES,
  LIBRARY_PREFERENCES,
} from '@services/preferences/libraryPreferences';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

const COLUMN_COUNT_OPTIONS = range(COLUMN_COUNT_RANGE.min, COLUMN_COUNT_RANGE.max + 1).map(String);

export function DisplayOptions(): ReactElement {
  const [preferences, updatePreferences] = usePreferences(LIBRARY_PREFERENCES);
  return (
    <>
      <SectionHeading>{getMessage('library.options.layout')}</SectionHeading>
      <SegmentedControl
        label={getMessage('library.options.layout')}
        options={DISPLAY_MODES}
        value={preferences.displayMode}
        getOptionLabel={mode => getMessage(`library.options.displayModes.${mode}`)}
        onChange={displayMode => updatePreferences({ displayMode })}
        style={styles.control}
      />
      {preferences.displayMode === 'grid' && (
        <>
          <SectionHeading>{getMessage('library.options.columns')}</SectionHeading>
          <SegmentedControl
            label={getMessage('library.options.columns')}
            options={COLUMN_COUNT_OPTIONS}
            value={String(preferences.columnCount)}
            getOptionLabel={option => option}
            onChange={option => updatePreferences({ columnCount: Number(option) })}
            style={styles.control}
          />
        </>
      )}
      <SwitchRow
        title={getMessage('library.options.groupBySeries')}
        description={getMessage('library.options.groupBySeriesHint')}
        value={preferences.isGroupedBySeries}
        onChange={isGroupedBySeries => updatePreferences({ isGroupedBySeries })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  control: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
