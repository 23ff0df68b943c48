import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { EmptyState } from '@components/EmptyState';
import { showSnackbar } from '@components/SnackbarHost';
import { Touchable } from '@components/Touchable';
import { SecondaryText, SectionHeading } from '@components/Typography';
import type { LinkTarget, TocEntry } from '@formats/bookParser';
import { resolveLinkTarget } from '@services/publication/locators';
import { getProgress } from '@services/publication/progress';
import { formatChapterTitle } from '@strings/bookLabels';
import { formatPercent } from '@strings/formatting';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@theme/tokens';

import { useReader, useReaderState } from '../../hooks/useReader';

const MAX_INDENT_DEPTH = 5;
const ROW_COUNT_ABOVE_CURRENT = 3;

export function ContentsList(): ReactElement {
  const { colors } = useAppTheme();
  const { publication, jumpToLocator, closePanel } = useReader();
  const currentTocIndex = useReaderState(state => state.summary.chapter?.tocIndex);
  const { tableOfContents } = publication.structure;
  const index = publication.getIndex();
  const startsByTocIndex = new Map(index.chapters.map(({ tocIndex, start }) => [tocIndex, start]));

  const { mutate: openEntry } = useMutation({
    mutationFn: (target: LinkTarget) => resolveLinkTarget(publication, target),
    onMutate: closePanel,
    onSuccess: locator => jumpToLocator(locator, { placement: 'top', isProvisional: false }),
    onError: () => showSnackbar(getMessage('reader.sectionFailed')),
  });

  function renderEntry({ item, index: tocIndex }: { item: TocEntry; index: number }): ReactElement {
    const { target, depth } = item;
    const start = startsByTocIndex.get(tocIndex);
    const isCurrent = tocIndex === currentTocIndex;
    const paddingLeft = SPACING.lg * (1 + Math.min(depth, MAX_INDENT_DEPTH));
    if (!target || !start) {
      return <SectionHeading style={{ paddingLeft }}>{item.title}</SectionHeading>;
    }
    return (
      <Touchable
        aria-selected={isCurrent}
        onPress={() => openEntry(target)}
        style={[
          styles.entry,
          { paddingLeft },
          isCurrent && { backgroundColor: colors.secondaryContainer },
        ]}
      >
        <Text
          variant={isCurrent ? 'titleSmall' : 'bodyMedium'}
          numberOfLines={3}
          style={styles.title}
        >
          {formatChapterTitle(item)}
        </Text>
        <SecondaryText variant="bodySmall">
          {formatPercent(getProgress(index, start))}
        </SecondaryText>
      </Touchable>
    );
  }

  if (tableOfContents.length === 0) {
    return (
      <EmptyState
        icon="format-list-bulleted"
        title={getMessage('reader.noContentsTitle')}
        message={getMessage('reader.noContentsMessage')}
      />
    );
  }
  return (
    <FlashList
      data={tableOfContents}
      renderItem={renderEntry}
      initialScrollIndex={Math.max(0, (currentTocIndex ?? 0) - ROW_COUNT_ABOVE_CURRENT)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.lg },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
  },
  title: { flex: 1 },
});
