import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Sheet } from '@components/Sheet';
import { SwitchRow } from '@components/SwitchRow';
import { SecondaryText } from '@components/Typography';
import { useServices } from '@hooks/useServices';
import { PDF_MODES, updatePdfView, type PdfView } from '@services/preferences/pdfPreferences';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { SPACING } from '@theme/tokens';

import { useNativeViewReason } from './useNativeViewReason';
import { usePdfView } from './usePdfView';
import { useReader } from '../../hooks/useReader';
import { LightSliders, SystemBrightnessButton } from '../display/LightControls';
import { OrientationRow, ScreenSwitches } from '../display/ScreenControls';
import { SegmentedRow } from '../display/SettingRows';

export function PdfDisplaySheet(): ReactElement {
  const theme = useAppTheme();
  const { preferences } = useServices();
  const { book, closePanel } = useReader();
  const view = usePdfView();
  const nativeViewReason = useNativeViewReason();
  const updateView = (changes: Partial<PdfView>): void =>
    updatePdfView(book.id, changes, preferences);

  return (
    <Sheet label={getMessage('display.title')} hasScrim={false} onDismiss={closePanel}>
      <SegmentedRow
        label={getMessage('pdf.mode.title')}
        options={PDF_MODES}
        value={view.mode}
        getOptionLabel={mode => getMessage(`pdf.mode.${mode}`)}
        onChange={mode => updateView({ mode })}
      />
      {nativeViewReason ? (
        <SecondaryText variant="bodySmall" style={styles.notice}>
          {getMessage(`pdf.nativeView.${nativeViewReason}`)}
        </SecondaryText>
      ) : (
        <>
          <SwitchRow
            title={getMessage('pdf.cropMargins')}
            value={view.isCropped}
            onChange={isCropped => updateView({ isCropped })}
          />
          <SwitchRow
            title={getMessage('pdf.nightColors')}
            value={view.hasNightColors ?? theme.dark}
            onChange={hasNightColors => updateView({ hasNightColors })}
          />
        </>
      )}
      <LightSliders />
      <SystemBrightnessButton />
      <OrientationRow />
      <ScreenSwitches />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
