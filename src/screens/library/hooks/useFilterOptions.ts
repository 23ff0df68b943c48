import { union, xor } from 'lodash-es';

import type { Label } from '@database/queries/labels';
import { BOOK_STATUSES } from '@database/tables/readingStates';
import { useLibraryFormatsQuery } from '@hooks/useBooks';
import { usePreferences } from '@hooks/usePreferences';
import { LIBRARY_PREFERENCES } from '@services/preferences/libraryPreferences';
import { formatBookFormat } from '@strings/bookLabels';
import { getMessage } from '@strings/messages';

export interface FilterOption {
  id: string;
  label: string;
  isActive: boolean;
  toggleOption(): void;
}

interface FilterOptions {
  statusOptions: FilterOption[];
  formatOptions: FilterOption[];
  getTagOption(tag: Label): FilterOption;
}

export function useFilterOptions(): FilterOptions {
  const [{ statuses, formats, tagIds }, updatePreferences] = usePreferences(LIBRARY_PREFERENCES);
  const { data: libraryFormats = [] } = useLibraryFormatsQuery();
  return {
    statusOptions: BOOK_STATUSES.map(status => ({
      id: status,
      label: getMessage(`library.statuses.${status}`),
      isActive: statuses.includes(status),
      toggleOption: () => updatePreferences({ statuses: xor(statuses, [status]) }),
    })),
    formatOptions: union(libraryFormats, formats).map(format => ({
      id: format,
      label: formatBookFormat({ format }),
      isActive: formats.includes(format),
      toggleOption: () => updatePreferences({ formats: xor(formats, [format]) }),
    })),
    getTagOption: ({ id, name }) => ({
      id,
      label: name,
      isActive: tagIds.includes(id),
      toggleOption: () => updatePreferences({ tagIds: xor(tagIds, [id]) }),
    }),
  };
}
