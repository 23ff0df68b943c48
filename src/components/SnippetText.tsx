import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { Snippet } from '@services/search/searchPublication';
import { SERIF_FONT } from '@theme/tokens';

import { Quotation } from './Typography';

/** A search match in bold, inside its context. */
export function SnippetText({ snippet }: { snippet: Snippet }): ReactElement {
  return (
    <Quotation variant="bodyMedium" numberOfLines={3}>
      {snippet.before}
      <Text style={styles.match}>{snippet.match}</Text>
      {snippet.after}
    </Quotation>
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: SERIF_FONT.semiBold },
});
