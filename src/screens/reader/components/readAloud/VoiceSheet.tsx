import { groupBy, sortBy } from 'lodash-es';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceRow } from '@components/ChoiceRow';
import { ErrorState } from '@components/ErrorState';
import { IconAction } from '@components/IconAction';
import { ListRow } from '@components/ListRow';
import { ListSkeleton } from '@components/ListSkeleton';
import { Sheet } from '@components/Sheet';
import { SectionHeading } from '@components/Typography';
import { usePreferences } from '@hooks/usePreferences';
import { usePlayback, useVoicesQuery } from '@hooks/useReadAloud';
import { useServices } from '@hooks/useServices';
import type { Voice } from '@platform/speech';
import {
  READ_ALOUD_PREFERENCES,
  SPEECH_SPEED_RANGE,
} from '@services/preferences/readAloudPreferences';
import { getPrimaryLanguage } from '@services/text/language';
import { getMessage } from '@strings/messages';
import { formatSpeed, formatVoiceLanguage, formatVoiceName } from '@strings/voiceLabels';
import { SPACING } from '@theme/tokens';

import { useReader } from '../../hooks/useReader';
import { SliderRow } from '../display/SettingRows';

export function VoiceSheet(): ReactElement {
  const { closePanel } = useReader();
  return (
    <Sheet label={getMessage('readAloud.voiceAndSpeed')} onDismiss={closePanel}>
      <SpeedSlider />
      <VoiceList />
    </Sheet>
  );
}

/** Each stored change restarts the utterance, so the speed is stored when the finger lifts. */
function SpeedSlider(): ReactElement {
  const [{ speed }, updatePreferences] = usePreferences(READ_ALOUD_PREFERENCES);
  const [draggedSpeed, setDraggedSpeed] = useState(speed);
  return (
    <SliderRow
      label={getMessage('readAloud.speed')}
      valueText={formatSpeed(draggedSpeed)}
      range={SPEECH_SPEED_RANGE}
      value={draggedSpeed}
      onChange={setDraggedSpeed}
      onComplete={finalSpeed => updatePreferences({ speed: finalSpeed })}
    />
  );
}

/** A phone can have hundreds of voices, so those of other languages are shown on request. */
function VoiceList(): ReactNode {
  const voicesQuery = useVoicesQuery();
  const language = usePlayback(playback =>
    getPrimaryLanguage(playback.voice?.language ?? playback.language),
  );
  const [areAllShown, setAreAllShown] = useState(false);

  if (voicesQuery.isPending) {
    return <ListSkeleton rowCount={3} />;
  }
  if (voicesQuery.isError) {
    return (
      <ErrorState
        message={getMessage('readAloud.refusal.noEngine')}
        onRetry={voicesQuery.refetch}
      />
    );
  }
  const voices = voicesQuery.data;
  const isOtherLanguage = (voice: Voice): boolean =>
    getPrimaryLanguage(voice.language) !== language;
  const getHeading = (voice: Voice): string => formatVoiceLanguage(voice.language);
  const shownVoices = voices.filter(voice => areAllShown || !isOtherLanguage(voice));
  const groups = groupBy(sortBy(shownVoices, isOtherLanguage, getHeading), getHeading);

  return (
    <>
      {Object.entries(groups).map(([heading, groupVoices]) => (
        <Fragment key={heading}>
          <SectionHeading>{heading}</SectionHeading>
          {groupVoices.map(voice => (
            <VoiceRow key={voice.id} voice={voice} name={formatVoiceName(voice, voices)} />
          ))}
        </Fragment>
      ))}
      {shownVoices.length < voices.length && (
        <ListRow
          icon="translate"
          title={getMessage('readAloud.otherLanguages')}
          onPress={() => setAreAllShown(true)}
        />
      )}
    </>
  );
}

function VoiceRow({ voice, name }: { voice: Voice; name: string }): ReactElement {
  const { readAloud } = useServices();
  const isSelected = usePlayback(playback => playback.voice?.id === voice.id) ?? false;
  const playSample = (): Promise<void> =>
    readAloud.speakSample(readAloud.store.getState().playback?.sentence.text ?? name, voice);
  return (
    <View style={styles.row}>
      <View style={styles.choice}>
        <ChoiceRow
          role="radio"
          title={name}
          checked={isSelected}
          onPress={() => readAloud.selectVoice(voice)}
        />
      </View>
      <IconAction
        icon="volume-high"
        label={getMessage('readAloud.playSample', { voice: name })}
        onPress={playSample}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  choice: { flex: 1 },
});
