import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconAction } from '@components/IconAction';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { FloatingPill } from '../chrome/FloatingPill';

interface MatchStepperProps {
  matchIndex: number;
  matchCount: number;
  onSelect(matchIndex: number): void;
  onShowList(): void;
  onClose(): void;
}

export function MatchStepper({
  matchIndex,
  matchCount,
  onSelect,
  onShowList,
  onClose,
}: MatchStepperProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.stepper, { bottom: bottom + SPACING.xs }]}>
      <FloatingPill>
        <IconAction
          icon="text-search"
          label={getMessage('reader.search.allMatches')}
          onPress={onShowList}
        />
        <IconAction
          icon="chevron-up"
          label={getMessage('reader.search.previousMatch')}
          onPress={() => onSelect((matchIndex + matchCount - 1) % matchCount)}
        />
        <Text variant="labelLarge">
          {getMessage('reader.search.matchNumber', { number: matchIndex + 1, total: matchCount })}
        </Text>
        <IconAction
          icon="chevron-down"
          label={getMessage('reader.search.nextMatch')}
          onPress={() => onSelect((matchIndex + 1) % matchCount)}
        />
        <IconAction icon="close" label={getMessage('reader.search.close')} onPress={onClose} />
      </FloatingPill>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { position: 'absolute', alignSelf: 'center' },
});
