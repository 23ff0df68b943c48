import { useIsFocused } from '@react-navigation/native';

import { usePreferenceField, usePreferences } from '@hooks/usePreferences';
import type { ReaderPageSettings } from '@platform/rpc/readerPage';
import { LANGUAGE_PREFERENCES } from '@services/preferences/languagePreferences';
import { READER_PREFERENCES } from '@services/preferences/readerPreferences';
import { useAppTheme } from '@theme/appTheme';
import { mixColors } from '@theme/palette';
import { READING_FONTS } from '@theme/readingFonts';

import { PAGE_MARGIN_HEIGHT } from './PageMargins';
import { useReaderState } from '../../hooks/useReader';
import { useReadingColors } from '../../hooks/useReadingColors';
import { useStableInsets } from '../../hooks/useStableInsets';

const DIMMED_TEXT_FRACTION = 0.3;

/** Resolves the user's preferences to what the reader page needs. */
export function usePageSettings(): ReaderPageSettings {
  const [preferences] = usePreferences(READER_PREFERENCES);
  const { background, text } = useReadingColors();
  const theme = useAppTheme();
  const insets = useStableInsets();
  const isFocused = useIsFocused();
  const bottomObstruction = useReaderState(state => state.bottomObstruction);
  const isAutoScrolling = useReaderState(
    state => state.autoScroll === 'running' && !state.panel && !state.isSearchOpen,
  );
  const isInterlinear = useReaderState(state => state.loadInterlinearSentences !== null);
  const revision = useReaderState(state => state.interlinearRevision);
  const interlinearLayout = usePreferenceField(LANGUAGE_PREFERENCES, 'interlinearLayout');

  return {
    layout: {
      mode: isInterlinear ? 'paged' : preferences.mode,
      interlinear: isInterlinear ? { layout: interlinearLayout, revision } : null,
      pageAnimation: preferences.pageAnimation,
      fontFamily: READING_FONTS[preferences.font].cssFamily,
      fontSize: preferences.fontSize,
      lineSpacing: preferences.lineSpacing,
      margin: preferences.margin,
      alignment: preferences.alignment,
      isTwoColumnEnabled: preferences.isTwoColumnEnabled && !isInterlinear,
      isBionicEnabled: preferences.isBionicEnabled,
      insets: {
        top: Math.round(insets.top + PAGE_MARGIN_HEIGHT),
        bottom: Math.round(insets.bottom + Math.max(PAGE_MARGIN_HEIGHT, bottomObstruction)),
        horizontal: Math.round(Math.max(insets.left, insets.right)),
      },
    },
    colors: {
      background,
      text,
      dimmedText: mixColors(background, text, DIMMED_TEXT_FRACTION),
      accent: theme.colors.primary,
      isDark: theme.dark,
    },
    isRulerEnabled: preferences.isRulerEnabled,
    isFocusEnabled: preferences.isFocusEnabled,
    autoScrollSpeed: isAutoScrolling && isFocused ? preferences.autoScrollSpeed : null,
  };
}
