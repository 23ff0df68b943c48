import type { ReactElement } from 'react';

import { ReadingThemePicker } from '@components/ReadingThemePicker';
import { usePreferences } from '@hooks/usePreferences';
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
import { SegmentedRow, SliderRow } from './SettingRows';
import { useThemeSlot } from '../../hooks/useReadingColors';

export function TextTab(): ReactElement {
  const [preferences, updatePreferences] = usePreferences(READER_PREFERENCES);
  const themeSlot = useThemeSlot();
  return (
    <>
      <ReadingThemePicker slot={themeSlot} />
      {preferences[themeSlot] === 'custom' && <CustomColorFields />}
      <FontPicker />
      <SliderRow
        label={getMessage('display.fontSize')}
        valueText={getMessage('display.fontSizeValue', { size: preferences.fontSize })}
        range={FONT_SIZE_RANGE}
        value={preferences.fontSize}
        onChange={fontSize => updatePreferences({ fontSize })}
      />
      <SliderRow
        label={getMessage('display.lineSpacing')}
        valueText={preferences.lineSpacing.toFixed(1)}
        range={LINE_SPACING_RANGE}
        value={preferences.lineSpacing}
        onChange={lineSpacing => updatePreferences({ lineSpacing })}
      />
      <SliderRow
        label={getMessage('display.margin')}
        valueText={String(preferences.margin)}
        range={MARGIN_RANGE}
        value={preferences.margin}
        onChange={margin => updatePreferences({ margin })}
      />
      <SegmentedRow
        label={getMessage('display.alignment.title')}
        options={TEXT_ALIGNMENTS}
        value={preferences.alignment}
        getOptionLabel={option => getMessage(`display.alignment.${option}`)}
        onChange={alignment => updatePreferences({ alignment })}
      />
    </>
  );
}
