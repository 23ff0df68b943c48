import type { ReactElement } from 'react';

import { usePreferenceField, useUpdatePreferences } from '@hooks/usePreferences';
import { READER_PREFERENCES, type NumberRange } from '@services/preferences/readerPreferences';
import { getMessage } from '@strings/messages';

import { SliderRow } from './SettingRows';

interface PreferenceSliderProps {
  name: 'autoScrollSpeed' | 'fontSize' | 'lineSpacing' | 'margin' | 'warmth';
  range: NumberRange;
  formatValue?(value: number): string;
}

/** Edits one numeric reader setting. A drag renders only this row again. */
export function PreferenceSlider({
  name,
  range,
  formatValue = String,
}: PreferenceSliderProps): ReactElement {
  const value = usePreferenceField(READER_PREFERENCES, name);
  const updatePreferences = useUpdatePreferences(READER_PREFERENCES);
  return (
    <SliderRow
      label={getMessage(`display.${name}`)}
      valueText={formatValue(value)}
      range={range}
      value={value}
      onChange={newValue => updatePreferences({ [name]: newValue })}
    />
  );
}
