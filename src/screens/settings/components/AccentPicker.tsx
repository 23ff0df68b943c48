import type { ReactElement } from 'react';

import { HorizontalRow } from '@components/HorizontalRow';
import { Icon } from '@components/Icon';
import { Swatch } from '@components/Swatch';
import { usePreferences } from '@hooks/usePreferences';
import { useServices } from '@hooks/useServices';
import { APPEARANCE_PREFERENCES } from '@services/preferences/appearancePreferences';
import { getMessage } from '@strings/messages';
import { ACCENT_NAMES, ACCENT_SEEDS } from '@theme/accents';

export function AccentPicker(): ReactElement {
  const { display } = useServices();
  const [{ accent: selectedAccent }, updateAppearance] = usePreferences(APPEARANCE_PREFERENCES);
  const colorsByAccent = { ...ACCENT_SEEDS, wallpaper: display.getWallpaperColor() };

  return (
    <HorizontalRow>
      {['wallpaper' as const, ...ACCENT_NAMES].map(accent => {
        const color = colorsByAccent[accent];
        const isSelected = accent === selectedAccent;
        return color === null ? null : (
          <Swatch
            key={accent}
            label={getMessage(`appearance.accent.${accent}`)}
            color={color}
            isSelected={isSelected}
            onPress={() => updateAppearance({ accent })}
          >
            {isSelected && <Icon name="check" color="#ffffff" />}
            {!isSelected && accent === 'wallpaper' && <Icon name="wallpaper" color="#ffffff" />}
          </Swatch>
        );
      })}
    </HorizontalRow>
  );
}
