import { useQuery } from '@tanstack/react-query';

import { usePreferenceField, useUpdatePreferences } from '@hooks/usePreferences';
import { useServices } from '@hooks/useServices';
import { READER_PREFERENCES } from '@services/preferences/readerPreferences';

interface Brightness {
  /** The reader's own level, or else the system's. */
  level: number;
  isOverridden: boolean;
  /** Null returns to the system's level. */
  setLevel(level: number | null): void;
}

export function useBrightness(): Brightness {
  const { display } = useServices();
  const override = usePreferenceField(READER_PREFERENCES, 'brightness');
  const updatePreferences = useUpdatePreferences(READER_PREFERENCES);
  const { data: systemLevel = 0.5 } = useQuery({
    queryKey: ['systemBrightness'],
    queryFn: () => display.getBrightness(),
    gcTime: 0,
  });
  return {
    level: override ?? systemLevel,
    isOverridden: override !== null,
    setLevel: brightness => updatePreferences({ brightness }),
  };
}
