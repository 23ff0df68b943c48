import type { ReactElement } from 'react';

import { ChoiceRow } from '@components/ChoiceRow';
import { Sheet } from '@components/Sheet';
import { SectionHeading } from '@components/Typography';
import { usePlayback } from '@hooks/useReadAloud';
import { useServices } from '@hooks/useServices';
import { SLEEP_TIMER_OPTIONS } from '@services/readAloud/playbackState';
import { getMessage } from '@strings/messages';

import { useReader } from '../../hooks/useReader';

export function SleepTimerSheet(): ReactElement {
  const { readAloud } = useServices();
  const { closePanel } = useReader();
  const selectedOption = usePlayback(playback => playback.sleepTimer.option);
  const title = getMessage('readAloud.sleepTimer.title');
  return (
    <Sheet label={title} onDismiss={closePanel}>
      <SectionHeading>{title}</SectionHeading>
      {SLEEP_TIMER_OPTIONS.map(option => (
        <ChoiceRow
          key={option}
          role="radio"
          checked={option === selectedOption}
          title={
            typeof option === 'number'
              ? getMessage('readAloud.sleepTimer.minutes', { minutes: option })
              : getMessage(`readAloud.sleepTimer.${option}`)
          }
          onPress={() => {
            readAloud.setSleepTimer(option);
            closePanel();
          }}
        />
      ))}
    </Sheet>
  );
}
