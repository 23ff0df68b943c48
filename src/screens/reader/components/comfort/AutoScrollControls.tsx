import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { IconAction } from '@components/IconAction';
import { usePreferenceField, useUpdatePreferences } from '@hooks/usePreferences';
import {
  AUTO_SCROLL_SPEED_RANGE,
  READER_PREFERENCES,
} from '@services/preferences/readerPreferences';
import { getMessage } from '@strings/messages';

import { useReader, useReaderState } from '../../hooks/useReader';
import { FloatingPill } from '../chrome/FloatingPill';

export function AutoScrollControls(): ReactElement | null {
  const { store } = useReader();
  const autoScroll = useReaderState(state => state.autoScroll);
  const speed = usePreferenceField(READER_PREFERENCES, 'autoScrollSpeed');
  const updatePreferences = useUpdatePreferences(READER_PREFERENCES);
  const isRunning = autoScroll === 'running';

  if (autoScroll === 'off') {
    return null;
  }
  return (
    <FloatingPill>
      <IconAction
        icon={isRunning ? 'pause' : 'play'}
        label={getMessage(isRunning ? 'reader.autoScroll.pause' : 'reader.autoScroll.resume')}
        onPress={() => store.setState({ autoScroll: isRunning ? 'paused' : 'running' })}
      />
      <IconAction
        icon="minus"
        label={getMessage('reader.autoScroll.slower')}
        isDisabled={speed <= AUTO_SCROLL_SPEED_RANGE.min}
        onPress={() => updatePreferences({ autoScrollSpeed: speed - 1 })}
      />
      <Text variant="labelLarge">{getMessage('reader.autoScroll.speed', { speed })}</Text>
      <IconAction
        icon="plus"
        label={getMessage('reader.autoScroll.faster')}
        isDisabled={speed >= AUTO_SCROLL_SPEED_RANGE.max}
        onPress={() => updatePreferences({ autoScrollSpeed: speed + 1 })}
      />
      <IconAction
        icon="close"
        label={getMessage('reader.autoScroll.stop')}
        onPress={() => store.setState({ autoScroll: 'off' })}
      />
    </FloatingPill>
  );
}
