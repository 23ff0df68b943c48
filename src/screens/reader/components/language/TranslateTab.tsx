import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineError } from '@components/InlineError';
import { LanguagePairPicker } from '@components/LanguagePairPicker';
import { Quotation, SecondaryText } from '@components/Typography';
import type { TextSelection } from '@platform/viewer';
import { describeError } from '@strings/describeError';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { SPACING } from '@theme/tokens';

import { LookupButtons } from './LookupButtons';
import { MissingPacks } from './MissingPacks';
import { PronounceButton } from './PronounceButton';
import { TextSkeleton } from './TextSkeleton';
import { useBookLanguages } from './useBookLanguages';
import { useTranslationQuery } from './useTranslationQuery';

export function TranslateTab({ selection }: { selection: TextSelection }): ReactElement {
  const { colors } = useAppTheme();
  const { pair, missingPacks, changePair } = useBookLanguages();
  const text = selection.text.trim();
  const { data: translation, error, isFetching, refetch } = useTranslationQuery(text);

  return (
    <>
      <View style={styles.content}>
        <LanguagePairPicker pair={pair} onChange={changePair} />
        <View style={styles.original}>
          <Quotation numberOfLines={4} style={styles.originalText}>
            {text}
          </Quotation>
          <PronounceButton text={text} language={pair.source} />
        </View>
        <MissingPacks packs={missingPacks} />
        {isFetching && <TextSkeleton />}
        {error && !isFetching && <InlineError {...describeError(error)} onRetry={refetch} />}
        {translation === '' && <SecondaryText>{getMessage('translation.empty')}</SecondaryText>}
        {!!translation && (
          <Quotation selectable style={[styles.translation, { color: colors.primary }]}>
            {translation}
          </Quotation>
        )}
      </View>
      {missingPacks.length === 0 && (
        <LookupButtons selection={selection} front={text} back={translation} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  original: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  originalText: { flex: 1 },
  translation: { fontSize: 18, lineHeight: 28 },
});
