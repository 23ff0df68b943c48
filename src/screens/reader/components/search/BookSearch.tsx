import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenSurface } from '@components/Screen';
import { SearchBar } from '@components/SearchBar';
import { useBackButton } from '@hooks/useBackButton';
import type { Decoration } from '@platform/viewer';
import {
  findMatches,
  loadSearchableSections,
  type SearchMatch,
} from '@services/search/searchPublication';
import { getMessage } from '@strings/messages';

import { MatchStepper } from './MatchStepper';
import { SearchResults } from './SearchResults';
import { useReader } from '../../hooks/useReader';

const DECORATION_GROUP = 'search';
const MATCH_STYLE = { backgroundColor: 'rgba(255, 179, 0, 0.3)' };
const CURRENT_MATCH_STYLE = { backgroundColor: '#ffb300', textColor: '#1b1b1f' };

function createDecorations(matches: SearchMatch[], currentMatch: SearchMatch): Decoration[] {
  return matches
    .filter(({ range }) => range.start.sectionIndex === currentMatch.range.start.sectionIndex)
    .map(match => ({
      id: String(match.range.start.offset),
      range: match.range,
      style: match === currentMatch ? CURRENT_MATCH_STYLE : MATCH_STYLE,
    }));
}

/** Lists the matches of a query, and then steps through them on the page. */
export function BookSearch(): ReactElement {
  const { book, publication, store, jumpToLocator, setDecorations } = useReader();
  const [query, setQuery] = useState('');
  const [matchIndex, setMatchIndex] = useState<number | null>(null);
  const sectionsQuery = useQuery({
    queryKey: ['searchableSections', book.id],
    queryFn: ({ signal }) => loadSearchableSections(publication, signal),
    structuralSharing: false,
    gcTime: 0,
  });
  const matches = findMatches(sectionsQuery.data ?? [], query);

  function showMatch(index: number): void {
    setMatchIndex(index);
    setDecorations(DECORATION_GROUP, createDecorations(matches, matches[index]));
    jumpToLocator(matches[index].range.start, { placement: 'within', isProvisional: true });
  }

  function closeSearch(): void {
    store.setState({ isSearchOpen: false });
  }

  useBackButton(matchIndex === null ? closeSearch : () => setMatchIndex(null));
  useEffect(() => () => setDecorations(DECORATION_GROUP, []), [setDecorations]);

  return (
    <>
      {/* Hidden rather than unmounted, so that the list keeps its scroll position. */}
      <View
        role="dialog"
        aria-label={getMessage('reader.search.title')}
        style={[styles.overlay, matchIndex !== null && styles.hidden]}
      >
        <ScreenSurface>
          <SearchBar
            autoFocus
            placeholder={getMessage('reader.search.title')}
            query={query}
            onChangeQuery={setQuery}
            onBack={closeSearch}
          />
          <SearchResults
            query={query}
            matches={matches}
            sectionsQuery={sectionsQuery}
            onSelect={showMatch}
          />
        </ScreenSurface>
      </View>
      {matchIndex !== null && (
        <MatchStepper
          matchIndex={matchIndex}
          matchCount={matches.length}
          onSelect={showMatch}
          onShowList={() => setMatchIndex(null)}
          onClose={closeSearch}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0 },
  hidden: { display: 'none' },
});
