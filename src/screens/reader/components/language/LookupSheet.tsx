import { useEffect, useState, type ReactElement } from 'react';

import { Sheet } from '@components/Sheet';
import { TabBar } from '@components/TabBar';
import type { TextSelection } from '@platform/viewer';
import { DICTIONARY_LANGUAGE } from '@services/dictionary/dictionary';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';

import { DefineTab } from './DefineTab';
import { TranslateTab } from './TranslateTab';
import { useBookLanguages } from './useBookLanguages';
import { useReader } from '../../hooks/useReader';

const TABS = ['define', 'translate'] as const;

type LookupTab = (typeof TABS)[number];

interface LookupSheetProps {
  initialTab: LookupTab;
  selection: TextSelection;
}

export function LookupSheet({ initialTab, selection }: LookupSheetProps): ReactElement {
  const { closePanel, setDecorations } = useReader();
  const { pair } = useBookLanguages();
  const { primary } = useAppTheme().colors;
  const [chosenTab, setTab] = useState<LookupTab | null>(null);
  const tab = chosenTab ?? (pair.source === DICTIONARY_LANGUAGE ? initialTab : 'translate');

  useEffect(() => {
    const style = { textColor: primary, underlineColor: primary };
    setDecorations('lookup', [{ id: 'lookup', range: selection.range, style }]);
    return () => setDecorations('lookup', []);
  }, [primary, selection, setDecorations]);

  return (
    <Sheet label={getMessage('dictionary.sheet')} hasScrim={false} onDismiss={closePanel}>
      <TabBar
        tabs={TABS}
        selectedTab={tab}
        getTabLabel={name => getMessage(`dictionary.tabs.${name}`)}
        onSelect={setTab}
      />
      {tab === 'define' ? (
        <DefineTab selection={selection} onTranslate={() => setTab('translate')} />
      ) : (
        <TranslateTab selection={selection} />
      )}
    </Sheet>
  );
}
