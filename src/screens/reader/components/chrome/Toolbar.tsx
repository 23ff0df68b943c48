import type { ReactElement, ReactNode } from 'react';

import { LabelledAction } from '@components/LabelledAction';
import { getMessage } from '@strings/messages';

import { ToolRow } from './ToolRow';
import { useReader } from '../../hooks/useReader';
import { AssistantAction } from '../assistant/AssistantAction';
import { InterlinearAction } from '../language/InterlinearControls';
import { ListenAction } from '../readAloud/ListenAction';

interface ToolbarProps {
  /** True for the printed pages of a PDF, whose text cannot be restyled. */
  hasFixedPages?: boolean;
  /** Tools of one kind of book. */
  children?: ReactNode;
}

export function Toolbar({ hasFixedPages = false, children }: ToolbarProps): ReactElement {
  const { openPanel } = useReader();
  return (
    <ToolRow>
      <LabelledAction
        icon="format-list-bulleted"
        label={getMessage('reader.contents')}
        onPress={() => openPanel({ name: 'contents' })}
      />
      <LabelledAction
        icon={hasFixedPages ? 'crop' : 'format-size'}
        label={getMessage('reader.display')}
        onPress={() => openPanel({ name: hasFixedPages ? 'pdfDisplay' : 'display' })}
      />
      {children}
      <ListenAction />
      {!hasFixedPages && <InterlinearAction />}
      <AssistantAction />
    </ToolRow>
  );
}
