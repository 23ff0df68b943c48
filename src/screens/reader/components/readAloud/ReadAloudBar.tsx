import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@components/Button';
import { Chip } from '@components/Chip';
import { Icon } from '@components/Icon';
import { IconAction } from '@components/IconAction';
import { ProgressBar } from '@components/ProgressBar';
import { Touchable } from '@components/Touchable';
import { SecondaryText } from '@components/Typography';
import { usePreferenceField } from '@hooks/usePreferences';
import { usePlayback, useVoicesQuery } from '@hooks/useReadAloud';
import { useServices } from '@hooks/useServices';
import { READ_ALOUD_PREFERENCES } from '@services/preferences/readAloudPreferences';
import type { PlaybackProblem } from '@services/readAloud/playbackState';
import { getMessage } from '@strings/messages';
import { formatSpeed, formatVoiceLanguage, formatVoiceName } from '@strings/voiceLabels';
import { useAppTheme } from '@theme/appTheme';
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS, SHADOW, SPACING } from '@theme/tokens';

import { SleepTimerChip } from './SleepTimerChip';
import { useReader } from '../../hooks/useReader';

export function ReadAloudBar(): ReactElement {
  const { colors } = useAppTheme();
  const { store, openPanel } = useReader();
  const { data: voices = [] } = useVoicesQuery();
  const voice = usePlayback(playback => playback.voice);
  const problem = usePlayback(playback => playback.problem);
  const voiceLabel = voice
    ? `${formatVoiceLanguage(voice.language)} · ${formatVoiceName(voice, voices)}`
    : getMessage('readAloud.chooseVoice');

  useEffect(() => () => store.setState({ bottomObstruction: 0 }), [store]);

  return (
    <View
      role="region"
      aria-label={getMessage('readAloud.title')}
      onLayout={({ nativeEvent }) =>
        store.setState({ bottomObstruction: nativeEvent.layout.height + SPACING.xl })
      }
      style={[styles.bar, { backgroundColor: colors.bar }]}
    >
      {problem && <ProblemNotice problem={problem} />}
      <TransportControls />
      <View style={styles.chips}>
        <Chip
          icon="account-voice"
          label={voiceLabel}
          onPress={() => openPanel({ name: 'voice' })}
        />
        <SleepTimerChip />
      </View>
      <ExtractionProgress />
    </View>
  );
}

function TransportControls(): ReactElement {
  const { colors } = useAppTheme();
  const { readAloud } = useServices();
  const { openPanel } = useReader();
  const isPlaying = usePlayback(playback => playback.status === 'playing');
  const speed = usePreferenceField(READ_ALOUD_PREFERENCES, 'speed');
  return (
    <View style={styles.transport}>
      <Touchable
        aria-label={`${getMessage('readAloud.speed')} ${formatSpeed(speed)}`}
        onPress={() => openPanel({ name: 'voice' })}
        style={styles.speed}
      >
        <Text variant="titleMedium" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {formatSpeed(speed)}
        </Text>
      </Touchable>
      <IconAction
        icon="skip-previous"
        label={getMessage('readAloud.previousSentence')}
        onPress={() => readAloud.skipSentence(-1)}
      />
      <Touchable
        aria-label={getMessage(isPlaying ? 'readAloud.pause' : 'readAloud.play')}
        onPress={() => (isPlaying ? readAloud.pauseListening() : readAloud.resumeListening())}
        style={[styles.play, { backgroundColor: colors.primary }]}
      >
        <Icon name={isPlaying ? 'pause' : 'play'} size={30} color={colors.onPrimary} />
      </Touchable>
      <IconAction
        icon="skip-next"
        label={getMessage('readAloud.nextSentence')}
        onPress={() => readAloud.skipSentence(1)}
      />
      <IconAction
        icon="close"
        label={getMessage('readAloud.stop')}
        onPress={readAloud.stopListening}
      />
    </View>
  );
}

function ExtractionProgress(): ReactElement | null {
  const total = useReader().publication.sectionCount;
  const number = usePlayback(playback => playback.lastExtractedPageNumber);
  if (number === null) {
    return null;
  }
  return (
    <View style={styles.extraction}>
      <ProgressBar progress={number / total} />
      <SecondaryText variant="bodySmall" style={styles.extractionText}>
        {getMessage('readAloud.extractionProgress', { number, total })}
      </SecondaryText>
    </View>
  );
}

function ProblemNotice({ problem }: { problem: PlaybackProblem }): ReactElement {
  const { appLifecycle } = useServices();
  return (
    <View role="alert" style={styles.problem}>
      <Text variant="titleSmall">{getMessage(`readAloud.problem.${problem}.title`)}</Text>
      <SecondaryText variant="bodySmall">
        {getMessage(`readAloud.problem.${problem}.detail`)}
      </SecondaryText>
      {/* Android shuts the engine down with the activity, and the library never reconnects. */}
      {problem === 'engineSilent' && (
        <Button label={getMessage('readAloud.restartApp')} onPress={appLifecycle.restartApp} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a wide screen the chips fit beside the transport controls, which leaves more of the page.
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.floating,
  },
  problem: { width: '100%', paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
  extraction: { width: '100%', gap: SPACING.xs, paddingHorizontal: SPACING.md },
  extractionText: { textAlign: 'center' },
  transport: {
    flexGrow: 1,
    flexBasis: 300,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    maxWidth: 380,
  },
  speed: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: RADIUS.pill,
  },
  play: { alignItems: 'center', justifyContent: 'center', width: 64, height: 56, borderRadius: 20 },
  chips: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
