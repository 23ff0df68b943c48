import { useRef, type ReactElement } from 'react';
import { StyleSheet, Text, View, type LayoutChangeEvent } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';

import { usePreferenceField, useUpdatePreferences } from '@hooks/usePreferences';
import { getReadingColors, READER_PREFERENCES } from '@services/preferences/readerPreferences';
import { getMessage } from '@strings/messages';
import { READING_THEME_NAMES } from '@theme/readingThemes';
import { SERIF_FONT } from '@theme/tokens';

import { HorizontalRow } from './HorizontalRow';
import { Icon } from './Icon';
import { Swatch } from './Swatch';

/** How far from the start of the row the selected theme is placed. */
const SELECTED_THEME_OFFSET = 220;

/** Chooses the reading theme for the light or the dark colour scheme. */
export function ReadingThemePicker({ slot }: { slot: 'dayTheme' | 'nightTheme' }): ReactElement {
  const selectedName = usePreferenceField(READER_PREFERENCES, slot);
  const customBackground = usePreferenceField(READER_PREFERENCES, 'customBackground');
  const customText = usePreferenceField(READER_PREFERENCES, 'customText');
  const updatePreferences = useUpdatePreferences(READER_PREFERENCES);
  const rowRef = useRef<ScrollView>(null);

  function scrollToSelected({ nativeEvent }: LayoutChangeEvent): void {
    const x = Math.max(0, nativeEvent.layout.x - SELECTED_THEME_OFFSET);
    rowRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <HorizontalRow ref={rowRef}>
      {[...READING_THEME_NAMES, 'custom' as const].map(name => {
        const { background, text } = getReadingColors(name, { customBackground, customText });
        const isSelected = name === selectedName;
        return (
          <View key={name} onLayout={isSelected ? scrollToSelected : undefined} style={styles.item}>
            <Swatch
              label={getMessage(`display.theme.${name}`)}
              color={background}
              isSelected={isSelected}
              onPress={() => updatePreferences({ [slot]: name })}
            >
              {name === 'custom' ? (
                <Icon name="palette-outline" color={text} />
              ) : (
                <Text allowFontScaling={false} style={[styles.sample, { color: text }]}>
                  {getMessage('display.themeSample')}
                </Text>
              )}
            </Swatch>
          </View>
        );
      })}
    </HorizontalRow>
  );
}

const styles = StyleSheet.create({
  item: { marginHorizontal: -3 },
  sample: { fontFamily: SERIF_FONT.regular, fontSize: 19 },
});
