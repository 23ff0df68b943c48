import type { ReactElement } from 'react';

import { LabelledAction } from '@components/LabelledAction';
import { getMessage } from '@strings/messages';

import { useReader } from '../../hooks/useReader';

export function AssistantAction(): ReactElement {
  const { openPanel } = useReader();
  return (
    <LabelledAction
      icon="creation-outline"
      label={getMessage('assistant.title')}
      onPress={() => openPanel({ name: 'assistant' })}
    />
  );
}
