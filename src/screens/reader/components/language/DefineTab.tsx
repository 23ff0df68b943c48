import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { compact } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/Button';
import { Chip } from '@components/Chip';
import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { HorizontalRow } from '@components/HorizontalRow';
import { Quotation, SecondaryText, SerifTitle } from '@components/Typography';
import { useServices } from '@hooks/useServices';
import type { TextSelection } from '@platform/viewer';
import { DICTIONARY_LANGUAGE, type WordDefinition } from '@services/dictionary/dictionary';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { SPACING } from '@theme/tokens';

import { LookupButtons } from './LookupButtons';
import { PronounceButton } from './PronounceButton';
import { SenseList } from './SenseList';
import { TextSkeleton } from './TextSkeleton';
import { useTranslationQuery } from './useTranslationQuery';

interface DefineTabProps {
  selection: TextSelection;
  onTranslate(): void;
}

export function DefineTab({ selection, onTranslate }: DefineTabProps): ReactElement {
  const { dictionary } = useServices();
  const [text, setText] = useState(selection.text);
  const definitionQuery = useQuery({
    queryKey: ['definition', text],
    queryFn: () => dictionary.lookUpWord(text),
    placeholderData: keepPreviousData,
  });

  if (definitionQuery.isPending) {
    return (
      <View style={styles.loading}>
        <TextSkeleton />
      </View>
    );
  }
  if (definitionQuery.isError) {
    return <ErrorState onRetry={definitionQuery.refetch} />;
  }
  const definition = definitionQuery.data;
  if (!definition) {
    return (
      <EmptyState
        icon="book-search-outline"
        title={getMessage('dictionary.notFoundTitle')}
        message={getMessage('dictionary.notFoundMessage')}
      >
        <Button
          variant="tonal"
          icon="translate"
          label={getMessage('dictionary.translateInstead')}
          onPress={onTranslate}
        />
      </EmptyState>
    );
  }
  return (
    <Definition
      key={definition.word}
      definition={definition}
      selection={selection}
      onSelectWord={setText}
    />
  );
}

interface DefinitionProps {
  definition: WordDefinition;
  selection: TextSelection;
  onSelectWord(word: string): void;
}

function Definition({ definition, selection, onSelectWord }: DefinitionProps): ReactElement {
  const { word, ipa, entries, synonyms } = definition;
  const { colors } = useAppTheme();
  const { data: translation, isLoading: isTranslating } = useTranslationQuery(word);
  const [{ lemma, senses }] = entries;
  const details = compact([
    ipa && `/${ipa}/`,
    lemma !== word && getMessage('dictionary.inflectedFrom', { lemma }),
  ]);

  return (
    <>
      <View style={styles.header}>
        <View style={styles.headword}>
          <SerifTitle role="heading" variant="headlineSmall">
            {word}
          </SerifTitle>
          {details.length > 0 && <SecondaryText>{details.join(' · ')}</SecondaryText>}
          {(isTranslating || !!translation) && (
            <Quotation style={{ color: colors.primary }}>{translation ?? '…'}</Quotation>
          )}
        </View>
        <PronounceButton text={word} language={DICTIONARY_LANGUAGE} />
      </View>
      <SenseList entries={entries} />
      {synonyms.length > 0 && (
        <>
          <SecondaryText variant="labelMedium" style={styles.synonyms}>
            {getMessage('dictionary.synonyms')}
          </SecondaryText>
          <HorizontalRow>
            {synonyms.map(synonym => (
              <Chip key={synonym} label={synonym} onPress={() => onSelectWord(synonym)} />
            ))}
          </HorizontalRow>
        </>
      )}
      <LookupButtons
        selection={selection}
        front={word}
        back={isTranslating ? undefined : compact([translation, senses[0].definition]).join('\n')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  loading: { minHeight: 240, padding: SPACING.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
  },
  headword: { flex: 1 },
  synonyms: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
