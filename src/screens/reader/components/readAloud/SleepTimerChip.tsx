import type { ReactElement } from 'react';

import { Chip } from '@components/Chip';
import { usePlayback } from '@hooks/useReadAloud';
import { useSecondsUntil } from '@hooks/useSecondsUntil';
import { getMessage } from '@strings/messages';

import { useReader } from '../../hooks/useReader';

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function SleepTimerChip(): ReactElement {
  const sleepTimer = usePlayback(playback => playback.sleepTimer);
  if (sleepTimer && 'deadlineMs' in sleepTimer) {
    return <CountdownChip deadlineMs={sleepTimer.deadlineMs} />;
  }
  const isSet = sleepTimer?.option === 'chapter';
  return (
    <TimerChip
      label={getMessage(`readAloud.sleepTimer.${isSet ? 'chapterChip' : 'chip'}`)}
      isSet={isSet}
    />
  );
}

function CountdownChip({ deadlineMs }: { deadlineMs: number }): ReactElement {
  return <TimerChip label={formatCountdown(useSecondsUntil(deadlineMs))} isSet />;
}

function TimerChip({ label, isSet }: { label: string; isSet: boolean }): ReactElement {
  const { openPanel } = useReader();
  return (
    <Chip
      icon="power-sleep"
      label={label}
      isSelected={isSet}
      onPress={() => openPanel({ name: 'sleepTimer' })}
    />
  );
}
