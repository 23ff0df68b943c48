import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@components/Button';
import { Chip } from '@components/Chip';
import { ChipGroup } from '@components/ChipGroup';
import { SectionHeading } from '@components/Typography';
import { usePreferences } from '@hooks/usePreferences';
import { useLabelsQuery } from '@hooks/useShelves';
import {
  EMPTY_FILTER,
  isFilterActive,
  LIBRARY_PREFERENCES,
} from '@services/preferences/libraryPreferences';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { useFilterOptions, type FilterOption } from '../../hooks/useFilterOptions';
import { LabelFinder } from '../labels/LabelFinder';

export function FilterOptions(): ReactElement {
  const [preferences, updatePreferences] = usePreferences(LIBRARY_PREFERENCES);
  const { statusOptions, formatOptions, getTagOption } = useFilterOptions();
  const { data: tags = [] } = useLabelsQuery('tag');
  return (
    <>
      <SectionHeading>{getMessage('shelves.fields.status')}</SectionHeading>
      <FilterChips options={statusOptions} />
      {formatOptions.length > 0 && (
        <SectionHeading>{getMessage('shelves.fields.format')}</SectionHeading>
      )}
      <FilterChips options={formatOptions} />
      {tags.length > 0 && <SectionHeading>{getMessage('shelves.tag.title')}</SectionHeading>}
      <LabelFinder
        labels={tags}
        isPrioritized={tag => preferences.tagIds.includes(tag.id)}
        renderLabels={shownTags => <FilterChips options={shownTags.map(getTagOption)} />}
      />
      <Button
        label={getMessage('library.options.clearFilters')}
        isDisabled={!isFilterActive(preferences)}
        onPress={() => updatePreferences(EMPTY_FILTER)}
        style={styles.clear}
      />
    </>
  );
}

function FilterChips({ options }: { options: FilterOption[] }): ReactElement {
  return (
    <ChipGroup>
      {options.map(({ id, label, isActive, toggleOption }) => (
        <Chip
          key={id}
          role="checkbox"
          icon={isActive ? 'check' : undefined}
          label={label}
          isSelected={isActive}
          onPress={toggleOption}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  clear: { alignSelf: 'flex-end', marginTop: 'auto', marginHorizontal: SPACING.sm },
});
