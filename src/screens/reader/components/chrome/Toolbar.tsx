import type { ReactElement } from 'react';

import { LabelledAction } from '@components/LabelledAction';
import { getMessage } from '@strings/messages';

import { ToolRow } from './ToolRow';
import { useReader } from '../../hooks/useReader';
import { ListenAction } from '../readAloud/ListenAction';

export function Toolbar(): ReactElement {
  const { openPanel } = useReader();
  return (
    <ToolRow>
      <LabelledAction
        icon="format-list-bulleted"
        label={getMessage('reader.contents')}
        onPress={() => openPanel({ name: 'contents' })}
      />
      <LabelledAction
        icon="format-size"
        label={getMessage('reader.display')}
        onPress={() => openPanel({ name: 'display' })}
      />
      <ListenAction />
    </ToolRow>
  );
}
