import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@components/Icon';
import { ListRow } from '@components/ListRow';
import { Sheet } from '@components/Sheet';
import { SectionHeading } from '@components/Typography';
import { COMIC_MODES, type ComicMode } from '@services/preferences/comicPreferences';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';

import { useComicMode } from './useComicMode';
import { useReader } from '../../hooks/useReader';

export const COMIC_MODE_ICONS: Record<ComicMode, IconName> = {
  ltr: 'arrow-right',
  rtl: 'arrow-left',
  strip: 'arrow-down',
};

export function ComicModeSheet(): ReactElement {
  const { colors } = useAppTheme();
  const { closePanel } = useReader();
  const [selectedMode, setMode] = useComicMode();
  return (
    <Sheet label={getMessage('comic.mode.title')} onDismiss={closePanel}>
      <SectionHeading>{getMessage('comic.mode.title')}</SectionHeading>
      <View role="radiogroup">
        {COMIC_MODES.map(mode => (
          <ListRow
            key={mode}
            role="radio"
            aria-checked={mode === selectedMode}
            icon={COMIC_MODE_ICONS[mode]}
            title={getMessage(`comic.mode.${mode}`)}
            description={getMessage(`comic.modeDescription.${mode}`)}
            onPress={() => {
              setMode(mode);
              closePanel();
            }}
          >
            {mode === selectedMode && <Icon name="check" color={colors.primary} />}
          </ListRow>
        ))}
      </View>
    </Sheet>
  );
}
