import { sortBy } from 'lodash-es';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormField } from '@components/FormField';
import { SecondaryText } from '@components/Typography';
import type { CountedLabel } from '@database/queries/labels';
import { foldText } from '@services/search/foldText';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

const MAX_SHOWN_COUNT = 24;

interface LabelFinderProps {
  labels: CountedLabel[];
  /** Such a label is the last to be left out. */
  isPrioritized(label: CountedLabel): boolean;
  renderLabels(labels: CountedLabel[]): ReactNode;
}

/** Keeps a sheet short when there are many labels: it shows some, and finds the others by name. */
export function LabelFinder({
  labels,
  isPrioritized,
  renderLabels,
}: LabelFinderProps): ReactElement {
  const { control } = useForm({ defaultValues: { query: '' } });
  const foldedQuery = foldText(useWatch({ control, name: 'query' }).trim());
  const matches = labels.filter(label => label.nameKey.includes(foldedQuery));
  const shownLabels = new Set(
    sortBy(matches, label => !isPrioritized(label)).slice(0, MAX_SHOWN_COUNT),
  );
  const hiddenCount = matches.length - shownLabels.size;

  return (
    <>
      {labels.length > MAX_SHOWN_COUNT && (
        <FormField
          control={control}
          name="query"
          label={getMessage('shelves.findByName')}
          autoCapitalize="none"
          style={styles.inset}
        />
      )}
      {renderLabels(matches.filter(label => shownLabels.has(label)))}
      {hiddenCount > 0 && (
        <SecondaryText style={styles.inset}>
          {getMessage('shelves.moreByName', { count: hiddenCount })}
        </SecondaryText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
