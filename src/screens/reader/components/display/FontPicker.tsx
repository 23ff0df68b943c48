import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { Chip } from '@components/Chip';
import { HorizontalRow } from '@components/HorizontalRow';
import { usePreferenceField, useUpdatePreferences } from '@hooks/usePreferences';
import { READER_PREFERENCES } from '@services/preferences/readerPreferences';
import { getMessage } from '@strings/messages';
import { FONT_SAMPLE_ASSETS } from '@theme/fontAssets';
import { READING_FONT_NAMES, READING_FONTS } from '@theme/readingFonts';

export function FontPicker(): ReactElement {
  const selectedFont = usePreferenceField(READER_PREFERENCES, 'font');
  const updatePreferences = useUpdatePreferences(READER_PREFERENCES);
  const [areSamplesLoaded] = useFonts(FONT_SAMPLE_ASSETS);
  return (
    <HorizontalRow>
      {READING_FONT_NAMES.map(font => (
        <Chip
          key={font}
          role="radio"
          label={getMessage(`display.font.${font}`)}
          fontFamily={areSamplesLoaded ? READING_FONTS[font].sampleFamily : undefined}
          icon={font === selectedFont ? 'check' : undefined}
          isSelected={font === selectedFont}
          onPress={() => updatePreferences({ font })}
        />
      ))}
    </HorizontalRow>
  );
}
