import { sortBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';

import type { CatalogEntry, CatalogPage } from '@api/opds/catalogPage';
import { Chip } from '@components/Chip';
import { HorizontalRow } from '@components/HorizontalRow';
import type { CatalogSource } from '@database/queries/catalogs';

import { EntryList } from './EntryList';

const MAX_SECTION_COUNT = 20;
const NEWEST_SECTION_PATTERN = /\b(new|newest|recent|recently|latest)\b/i;

/** True for a short page that only leads to others, as the root of most catalogs is. */
export function isSectionIndex({ entries, nextUrl }: CatalogPage): boolean {
  const hasFewEntries = entries.length > 0 && entries.length <= MAX_SECTION_COUNT;
  return !nextUrl && hasFewEntries && entries.every(entry => entry.navigationUrl);
}

interface SectionBrowserProps {
  source: CatalogSource;
  sections: CatalogEntry[];
}

/** Shows the sections as chips, so that a catalog opens on its newest books and not on a menu. */
export function SectionBrowser({ source, sections }: SectionBrowserProps): ReactElement {
  const [selectedId, setSelectedId] = useState<string>();
  const sortedSections = sortBy(sections, ({ title }) => !NEWEST_SECTION_PATTERN.test(title));
  const selectedSection = sections.find(({ id }) => id === selectedId) ?? sortedSections[0];
  return (
    <>
      <HorizontalRow>
        {sortedSections.map(section => (
          <Chip
            key={section.id}
            role="radio"
            label={section.title}
            isSelected={section === selectedSection}
            onPress={() => setSelectedId(section.id)}
          />
        ))}
      </HorizontalRow>
      <EntryList
        key={selectedSection.id}
        source={source}
        url={selectedSection.navigationUrl ?? undefined}
      />
    </>
  );
}
