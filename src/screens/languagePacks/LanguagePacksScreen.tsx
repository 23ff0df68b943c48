import { sortBy, without } from 'lodash-es';
import prettyBytes from 'pretty-bytes';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorState } from '@components/ErrorState';
import { ListSkeleton } from '@components/ListSkeleton';
import { NoticeCard } from '@components/NoticeCard';
import { OfflineBanner } from '@components/OfflineBanner';
import { OverflowMenu } from '@components/OverflowMenu';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { TabBar } from '@components/TabBar';
import { SecondaryText, SectionHeading } from '@components/Typography';
import { useInstalledPacksQuery, useRegistryHost } from '@hooks/useLanguagePacks';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { TYPICAL_PACK_SIZE_BYTES } from '@services/translation/installPack';
import {
  getPackId,
  listMissingPacks,
  PIVOT_LANGUAGE,
  TRANSLATION_LANGUAGES,
  type LanguagePair,
} from '@services/translation/languages';
import { formatTranslationLanguage } from '@strings/languageLabels';
import { getMessage } from '@strings/messages';
import { CONTENT_COLUMN_STYLE, SPACING } from '@theme/tokens';

import { ImportPackSheet } from './components/ImportPackSheet';
import { AvailablePackRow, InstalledPackRow } from './components/PackRows';
import { RegistryDialog } from './components/RegistryDialog';

const DIRECTIONS = ['fromEnglish', 'intoEnglish'] as const;

type Direction = (typeof DIRECTIONS)[number];

function listPacks(direction: Direction): LanguagePair[] {
  return sortBy(without(TRANSLATION_LANGUAGES, PIVOT_LANGUAGE), formatTranslationLanguage).map(
    language =>
      direction === 'fromEnglish'
        ? { source: PIVOT_LANGUAGE, target: language }
        : { source: language, target: PIVOT_LANGUAGE },
  );
}

export function LanguagePacksScreen(): ReactElement {
  const host = useRegistryHost();
  const [isEditingAddress, setIsEditingAddress] = useState(false);
  const pickMutation = useServiceMutation((_: void, { documentPicker }) =>
    documentPicker.pickFiles(),
  );

  return (
    <Screen>
      <ScreenHeader title={getMessage('translation.packs.title')}>
        <OverflowMenu
          items={[
            {
              icon: 'file-import-outline',
              title: getMessage('translation.packs.importFiles'),
              onPress: pickMutation.mutate,
            },
            {
              icon: 'web',
              title: getMessage('translation.packs.address'),
              onPress: () => setIsEditingAddress(true),
            },
          ]}
        />
      </ScreenHeader>
      <OfflineBanner />
      <ScrollView contentContainerStyle={CONTENT_COLUMN_STYLE}>
        <NoticeCard
          icon="translate"
          text={getMessage('translation.packs.intro', {
            host,
            size: prettyBytes(TYPICAL_PACK_SIZE_BYTES),
          })}
        />
        <PackLists />
      </ScrollView>
      {!!pickMutation.data?.length && (
        <ImportPackSheet files={pickMutation.data} onDismiss={pickMutation.reset} />
      )}
      {isEditingAddress && <RegistryDialog onDismiss={() => setIsEditingAddress(false)} />}
    </Screen>
  );
}

function PackLists(): ReactElement {
  const packsQuery = useInstalledPacksQuery();
  const [direction, setDirection] = useState<Direction>('fromEnglish');

  if (packsQuery.isPending) {
    return <ListSkeleton />;
  }
  if (packsQuery.isError) {
    return <ErrorState onRetry={packsQuery.refetch} />;
  }
  const installedPacks = packsQuery.data;
  const availablePacks = listPacks(direction).flatMap(pack =>
    listMissingPacks(pack, installedPacks),
  );
  return (
    <>
      <SectionHeading>{getMessage('translation.packs.installed')}</SectionHeading>
      {installedPacks.length === 0 && (
        <SecondaryText style={styles.empty}>{getMessage('translation.packs.none')}</SecondaryText>
      )}
      {installedPacks.map(pack => (
        <InstalledPackRow key={getPackId(pack)} pack={pack} />
      ))}
      <TabBar
        tabs={DIRECTIONS}
        selectedTab={direction}
        getTabLabel={tab => getMessage(`translation.packs.directions.${tab}`)}
        onSelect={setDirection}
      />
      {availablePacks.map(pack => (
        <AvailablePackRow key={getPackId(pack)} pack={pack} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
