import type { ReactElement } from 'react';

import { useReaderState } from '../hooks/useReader';
import { AssistantSheet } from './assistant/AssistantSheet';
import { ComicDisplaySheet } from './comic/ComicDisplaySheet';
import { ComicModeSheet } from './comic/ComicModeSheet';
import { PageGrid } from './comic/PageGrid';
import { DisplaySheet } from './display/DisplaySheet';
import { InterlinearSheet } from './language/InterlinearControls';
import { LookupSheet } from './language/LookupSheet';
import { ExternalLinkDialog } from './navigation/ExternalLinkDialog';
import { FootnoteSheet } from './navigation/FootnoteSheet';
import { GoToPageDialog } from './navigation/GoToPageDialog';
import { ImageViewer } from './navigation/ImageViewer';
import { RecentPositionsSheet } from './navigation/RecentPositionsSheet';
import { PdfDisplaySheet } from './pdf/PdfDisplaySheet';
import { SleepTimerSheet } from './readAloud/SleepTimerSheet';
import { VoiceSheet } from './readAloud/VoiceSheet';

export function ReaderPanels(): ReactElement | null {
  const panel = useReaderState(state => state.panel);
  switch (panel?.name) {
    case 'assistant':
      return (
        <AssistantSheet selectedText={panel.selectedText} shouldExplain={panel.shouldExplain} />
      );
    case 'comicDisplay':
      return <ComicDisplaySheet />;
    case 'comicMode':
      return <ComicModeSheet />;
    case 'comicPages':
      return <PageGrid />;
    case 'display':
      return <DisplaySheet />;
    case 'externalLink':
      return <ExternalLinkDialog url={panel.url} />;
    case 'footnote':
      return <FootnoteSheet text={panel.text} locator={panel.locator} />;
    case 'goToPage':
      return <GoToPageDialog />;
    case 'image':
      return <ImageViewer uri={panel.uri} description={panel.description} />;
    case 'interlinear':
      return <InterlinearSheet />;
    case 'lookup':
      return <LookupSheet initialTab={panel.tab} selection={panel.selection} />;
    case 'pdfDisplay':
      return <PdfDisplaySheet />;
    case 'recentPositions':
      return <RecentPositionsSheet />;
    case 'sleepTimer':
      return <SleepTimerSheet />;
    case 'voice':
      return <VoiceSheet />;
    default:
      return null;
  }
}
