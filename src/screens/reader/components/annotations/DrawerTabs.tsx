import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { AnnotationCard } from '@components/AnnotationCard';
import { AnnotationCardActions, HighlightSheet } from '@components/AnnotationCardActions';
import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { ListSkeleton } from '@components/ListSkeleton';
import { TabBar } from '@components/TabBar';
import type { Annotation } from '@database/queries/annotations';
import { useAnnotationsQuery } from '@hooks/useAnnotations';
import { restoreLocator } from '@services/publication/locators';
import { getMessage } from '@strings/messages';

import { useReader } from '../../hooks/useReader';

const TABS = ['contents', 'bookmark', 'highlight'] as const;
type Tab = (typeof TABS)[number];

const EMPTY_STATES = {
  bookmark: {
    icon: 'bookmark-outline',
    titleKey: 'notes.noBookmarksTitle',
    messageKey: 'notes.noBookmarksMessage',
  },
  highlight: {
    icon: 'marker',
    titleKey: 'notes.noHighlightsTitle',
    messageKey: 'notes.emptyMessage',
  },
} as const;

/** Shows the book's bookmarks and highlights beside `children`, its table of contents. */
export function DrawerTabs({ children }: { children: ReactNode }): ReactElement {
  const [selectedTab, setSelectedTab] = useState<Tab>('contents');
  return (
    <>
      <TabBar<Tab>
        tabs={TABS}
        selectedTab={selectedTab}
        getTabLabel={tab =>
          getMessage(tab === 'contents' ? 'reader.contents' : `notes.types.${tab}`)
        }
        onSelect={setSelectedTab}
      />
      {selectedTab === 'contents' ? (
        children
      ) : (
        <BookAnnotations key={selectedTab} type={selectedTab} />
      )}
    </>
  );
}

function BookAnnotations({ type }: { type: keyof typeof EMPTY_STATES }): ReactElement {
  const { book, publication, closePanel, jumpToLocator } = useReader();
  const annotationsQuery = useAnnotationsQuery({ bookId: book.id, type });
  const [sheetHighlight, setSheetHighlight] = useState<Annotation | null>(null);
  const navigation = useNavigation();
  // A drawer left open under the quote card screen would take Android's Back.
  useEffect(() => navigation.addListener('blur', closePanel), [navigation, closePanel]);

  async function openAnnotation({ locatorStart }: Annotation): Promise<void> {
    closePanel();
    const locator = await restoreLocator(publication, locatorStart);
    jumpToLocator(locator, {
      placement: type === 'bookmark' ? 'top' : 'within',
      isProvisional: true,
    });
  }

  if (annotationsQuery.isPending) {
    return <ListSkeleton />;
  }
  if (annotationsQuery.isError) {
    return <ErrorState onRetry={annotationsQuery.refetch} />;
  }
  if (annotationsQuery.data.length === 0) {
    const { icon, titleKey, messageKey } = EMPTY_STATES[type];
    return <EmptyState icon={icon} title={getMessage(titleKey)} message={getMessage(messageKey)} />;
  }
  return (
    <>
      <FlashList
        data={annotationsQuery.data}
        keyExtractor={annotation => annotation.id}
        ItemSeparatorComponent={Separator}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <AnnotationCard annotation={item} onPress={() => openAnnotation(item)}>
            <AnnotationCardActions annotation={item} onShowOptions={setSheetHighlight} />
          </AnnotationCard>
        )}
      />
      {sheetHighlight && (
        <HighlightSheet highlight={sheetHighlight} onDismiss={() => setSheetHighlight(null)} />
      )}
    </>
  );
}

function Separator(): ReactElement {
  return <Divider horizontalInset />;
}
