import type { ReactElement } from 'react';

import { ReadingThemePicker } from '@components/ReadingThemePicker';
import { usePreferenceField, useUpdatePreferences } from '@hooks/usePreferences';
import { TEXT_ALIGNMENTS } from '@platform/rpc/readerPage';
import {
  FONT_SIZE_RANGE,
  LINE_SPACING_RANGE,
  MARGIN_RANGE,
  READER_PREFERENCES,
} from '@services/preferences/readerPreferences';
import { getMessage } from '@strings/messages';

import { CustomColorFields } from './CustomColorFields';
import { FontPicker } from './FontPicker';
import { PreferenceSlider } from './PreferenceSlider';
import { SegmentedRow } from './SettingRows';
import { useThemeSlot } from '../../hooks/useReadingColors';

export function TextTab(): ReactElement {
  const themeSlot = useThemeSlot();
  const themeName = usePreferenceField(READER_PREFERENCES, themeSlot);
  const alignment = usePreferenceField(READER_PREFERENCES, 'alignment');
  const updatePreferences = useUpdatePreferences(READER_PREFERENCES);
  return (
    <>
      <ReadingThemePicker slot={themeSlot} />
      {themeName === 'custom' && <CustomColorFields />}
      <FontPicker />
      <PreferenceSlider
        name="fontSize"
        range={FONT_SIZE_RANGE}
        formatValue={size => getMessage('display.fontSizeValue', { size })}
      />
      <PreferenceSlider
        name="lineSpacing"
        range={LINE_SPACING_RANGE}
        formatValue={value => value.toFixed(1)}
      />
      <PreferenceSlider name="margin" range={MARGIN_RANGE} />
      <SegmentedRow
        label={getMessage('display.alignment.title')}
        options={TEXT_ALIGNMENTS}
        value={alignment}
        getOptionLabel={option => getMessage(`display.alignment.${option}`)}
        onChange={option => updatePreferences({ alignment: option })}
      />
    </>
  );
}
