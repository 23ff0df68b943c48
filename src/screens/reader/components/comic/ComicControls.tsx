import { clamp, range } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabelledAction } from '@components/LabelledAction';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { COMIC_MODE_ICONS } from './ComicModeSheet';
import { PageThumbnail } from './PageThumbnail';
import { useComicMode } from './useComicMode';
import { usePageNavigation } from '../../hooks/usePageNavigation';
import { useReader, useReaderState } from '../../hooks/useReader';
import { PageSeekBar } from '../chrome/PageSeekBar';
import { ToolRow } from '../chrome/ToolRow';
import { ListenAction } from '../readAloud/ListenAction';

const NEARBY_PAGE_COUNT = 5;
const THUMBNAIL_WIDTH = 54;

export function ComicControls(): ReactElement {
  const { openPanel } = useReader();
  const [mode] = useComicMode();
  return (
    <>
      <PageSeekBar renderPreview={pageIndex => <NearbyPages pageIndex={pageIndex} />} />
      <ToolRow>
        <LabelledAction
          icon="view-grid-outline"
          label={getMessage('comic.pages')}
          onPress={() => openPanel({ name: 'comicPages' })}
        />
        {mode && (
          <LabelledAction
            icon={COMIC_MODE_ICONS[mode]}
            label={getMessage(`comic.mode.${mode}`)}
            onPress={() => openPanel({ name: 'comicMode' })}
          />
        )}
        <LabelledAction
          icon="brightness-6"
          label={getMessage('reader.display')}
          onPress={() => openPanel({ name: 'comicDisplay' })}
        />
        <ListenAction />
      </ToolRow>
    </>
  );
}

function NearbyPages({ pageIndex }: { pageIndex: number }): ReactElement {
  const { pageCount, jumpToPage } = usePageNavigation();
  const isRightToLeft = useReaderState(state => state.readingDirection === 'rtl');
  const count = Math.min(NEARBY_PAGE_COUNT, pageCount);
  const firstIndex = clamp(pageIndex - Math.floor(count / 2), 0, pageCount - count);
  return (
    <View style={[styles.pages, { flexDirection: isRightToLeft ? 'row-reverse' : 'row' }]}>
      {range(firstIndex, firstIndex + count).map(index => (
        <PageThumbnail
          key={index}
          pageIndex={index}
          width={THUMBNAIL_WIDTH}
          isCurrent={index === pageIndex}
          onPress={jumpToPage}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { justifyContent: 'center', alignItems: 'center', paddingTop: SPACING.md },
});
