import type { ReactElement } from 'react';

import { Chip } from '@components/Chip';
import { HorizontalRow } from '@components/HorizontalRow';
import { useLabelsQuery } from '@hooks/useShelves';

import { useFilterOptions } from '../../hooks/useFilterOptions';

/** One chip for each active filter. A tap removes it. */
export function ActiveFilters(): ReactElement {
  const { statusOptions, formatOptions, getTagOption } = useFilterOptions();
  const { data: tags = [] } = useLabelsQuery('tag');
  const options = [...statusOptions, ...formatOptions, ...tags.map(getTagOption)];
  return (
    <HorizontalRow>
      {options
        .filter(option => option.isActive)
        .map(({ id, label, toggleOption }) => (
          <Chip
            key={id}
            role="checkbox"
            icon="close"
            label={label}
            isSelected
            onPress={toggleOption}
          />
        ))}
    </HorizontalRow>
  );
}
