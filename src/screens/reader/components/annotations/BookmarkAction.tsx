import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { IconAction } from '@components/IconAction';
import { useAnnotationActions } from '@hooks/useAnnotationActions';
import { useAnnotationsQuery } from '@hooks/useAnnotations';
import { useServices } from '@hooks/useServices';
import { createBookmark } from '@services/annotations/createAnnotation';
import { findBookmarkOnPage } from '@services/annotations/resolveAnnotations';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';

import { useReader, useReaderState } from '../../hooks/useReader';

/** Adds a bookmark to the visible page, or removes the one that it has. */
export function BookmarkAction(): ReactElement {
  const { colors } = useAppTheme();
  const services = useServices();
  const reader = useReader();
  const { deleteWithUndo } = useAnnotationActions();
  const bookmarksQuery = useAnnotationsQuery({ bookId: reader.book.id, type: 'bookmark' });
  const location = useReaderState(state => state.location);
  const position = useReaderState(state => state.position);
  const bookmark = location && findBookmarkOnPage(bookmarksQuery.data ?? [], location);
  const createMutation = useMutation({
    mutationFn: () => createBookmark(reader, location?.start ?? position, services),
    onSuccess: () => services.haptics.playTick(),
  });

  return bookmark ? (
    <IconAction
      icon="bookmark"
      color={colors.primary}
      label={getMessage('notes.removeBookmark')}
      onPress={() => deleteWithUndo(bookmark)}
    />
  ) : (
    <IconAction
      icon="bookmark-outline"
      label={getMessage('notes.addBookmark')}
      isDisabled={createMutation.isPending || bookmarksQuery.isRefetching}
      onPress={createMutation.mutate}
    />
  );
}
