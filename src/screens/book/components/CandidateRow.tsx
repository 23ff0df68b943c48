import { compact } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { Text } from 'react-native-paper';

import type { OpenLibraryRecord } from '@api/openLibrary/openLibrary';
import { BookRow } from '@components/BookRow';
import { SecondaryText } from '@components/Typography';
import type { Book } from '@database/queries/books';

import { ReviewMetadataDialog } from './ReviewMetadataDialog';
import { useCandidateCoverQuery } from '../hooks/useMetadataQueries';

export function CandidateRow({
  book,
  candidate,
}: {
  book: Book;
  candidate: OpenLibraryRecord;
}): ReactElement {
  const { data: coverPath = null } = useCandidateCoverQuery(candidate);
  const [isReviewing, setIsReviewing] = useState(false);
  const { title, publishDate } = candidate;
  const author = candidate.authors.join(', ');

  return (
    <>
      <BookRow book={{ ...book, title, author, coverPath }} onPress={() => setIsReviewing(true)}>
        <Text variant="titleMedium" numberOfLines={2}>
          {title}
        </Text>
        <SecondaryText numberOfLines={2}>
          {compact([author, publishDate]).join(' · ')}
        </SecondaryText>
      </BookRow>
      {isReviewing && (
        <ReviewMetadataDialog
          book={book}
          candidate={candidate}
          coverPath={coverPath}
          onDismiss={() => setIsReviewing(false)}
        />
      )}
    </>
  );
}
