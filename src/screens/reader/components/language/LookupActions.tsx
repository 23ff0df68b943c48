import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabelledAction } from '@components/LabelledAction';
import type { TextSelection } from '@platform/viewer';
import type { ReaderPanel } from '@services/reading/readerState';
import { getMessage } from '@strings/messages';

import { useReader } from '../../hooks/useReader';

interface LookupActionsProps {
  selection: TextSelection;
  /** Called after any of the actions. */
  onDone(): void;
}

/** Define, Translate and Ask, for the selection menu. */
export function LookupActions({ selection, onDone }: LookupActionsProps): ReactElement {
  const reader = useReader();

  function openPanel(panel: ReaderPanel): void {
    reader.openPanel(panel);
    onDone();
  }

  return (
    <>
      <LabelledAction
        icon="book-alphabet"
        label={getMessage('dictionary.tabs.define')}
        onPress={() => openPanel({ name: 'lookup', tab: 'define', selection })}
      />
      <View style={styles.wideAction}>
        <LabelledAction
          icon="translate"
          label={getMessage('dictionary.tabs.translate')}
          onPress={() => openPanel({ name: 'lookup', tab: 'translate', selection })}
        />
      </View>
      <LabelledAction
        icon="creation-outline"
        label={getMessage('assistant.ask')}
        onPress={() => openPanel({ name: 'assistant', selectedText: selection.text })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // On a 360 dp screen, seven 48 dp targets leave 6 dp for the longest label.
  wideAction: { flexDirection: 'row', flexGrow: 1, flexBasis: 6 },
});
