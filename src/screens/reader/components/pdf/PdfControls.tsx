import type { ReactElement } from 'react';

import { LabelledAction } from '@components/LabelledAction';
import { showSnackbar } from '@components/SnackbarHost';
import { useServices } from '@hooks/useServices';
import { setTextView } from '@services/reading/setTextView';
import { getMessage } from '@strings/messages';

import { usePdfView } from './usePdfView';
import { useReader } from '../../hooks/useReader';
import { AidChips } from '../chrome/AidChips';
import { PageSeekBar } from '../chrome/PageSeekBar';
import { Toolbar } from '../chrome/Toolbar';

export function PdfControls(): ReactElement {
  const { preferences } = useServices();
  const reader = useReader();
  const { isTextView } = usePdfView();

  function switchView(): void {
    if (reader.publication.structure.isScan) {
      reader.store.setState({ isChromeVisible: false });
      showSnackbar(getMessage('pdf.noTextView'));
    } else {
      setTextView(!isTextView, reader, preferences);
    }
  }

  return (
    <>
      {isTextView && <AidChips />}
      <PageSeekBar />
      <Toolbar hasFixedPages={!isTextView}>
        <LabelledAction
          icon={isTextView ? 'file-document-outline' : 'text'}
          label={getMessage(isTextView ? 'pdf.pageView' : 'pdf.textView')}
          onPress={switchView}
        />
      </Toolbar>
    </>
  );
}
