import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button } from '@components/Button';
import { HorizontalRow } from '@components/HorizontalRow';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { SegmentedControl } from '@components/SegmentedControl';
import { Swatch } from '@components/Swatch';
import { useShareViewMutation } from '@hooks/useShareViewMutation';
import type { RootScreenProps } from '@navigators/routes';
import { getMessage } from '@strings/messages';
import { SHADOW, SPACING } from '@theme/tokens';

import { QuoteCard } from './components/QuoteCard';
import {
  CARD_HEIGHTS,
  CARD_SIZES,
  CARD_WIDTH,
  QUOTE_TEMPLATE_NAMES,
  QUOTE_TEMPLATES,
  type CardSize,
  type QuoteTemplateName,
} from './quoteTemplates';

export function QuoteCardScreen({ route }: RootScreenProps<'QuoteCard'>): ReactElement {
  const frame = useSafeAreaFrame();
  const isLandscape = frame.width > frame.height;
  const [templateName, setTemplateName] = useState<QuoteTemplateName>('paper');
  const [size, setSize] = useState<CardSize>('square');
  const [previewArea, setPreviewArea] = useState({ width: 0, height: 0 });
  const cardRef = useRef<View>(null);
  const shareMutation = useShareViewMutation(cardRef);
  const height = CARD_HEIGHTS[size];
  const scale = Math.min(previewArea.width / CARD_WIDTH, previewArea.height / height);

  return (
    <Screen>
      <ScreenHeader title={getMessage('quoteCard.title')} leading="close" />
      <View style={[styles.fill, isLandscape && styles.row]}>
        <View
          onLayout={event => setPreviewArea(event.nativeEvent.layout)}
          style={styles.previewArea}
        >
          <View style={[styles.preview, { transform: [{ scale }] }]}>
            <QuoteCard
              ref={cardRef}
              passage={route.params}
              templateName={templateName}
              height={height}
            />
          </View>
        </View>
        <ScrollView
          style={isLandscape ? styles.fill : styles.fitContent}
          contentContainerStyle={styles.controls}
        >
          <HorizontalRow>
            {QUOTE_TEMPLATE_NAMES.map(name => {
              const { backgroundColors, quoteStyle, textColor } = QUOTE_TEMPLATES[name];
              return (
                <Swatch
                  key={name}
                  label={getMessage(`quoteCard.templates.${name}`)}
                  color={backgroundColors[0]}
                  isSelected={name === templateName}
                  onPress={() => setTemplateName(name)}
                >
                  <Text
                    allowFontScaling={false}
                    style={[styles.sample, quoteStyle, { color: textColor }]}
                  >
                    {getMessage('quoteCard.sample')}
                  </Text>
                </Swatch>
              );
            })}
          </HorizontalRow>
          <SegmentedControl<CardSize>
            label={getMessage('quoteCard.size')}
            options={CARD_SIZES}
            value={size}
            getOptionLabel={option => getMessage(`quoteCard.sizes.${option}`)}
            onChange={setSize}
            style={styles.inset}
          />
          <Button
            variant="filled"
            icon="share-variant-outline"
            label={getMessage('quoteCard.share')}
            isLoading={shareMutation.isPending}
            onPress={() => shareMutation.mutate(getMessage('quoteCard.fileName'))}
            style={styles.inset}
          />
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  fitContent: { flexGrow: 0 },
  previewArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
  },
  preview: { position: 'absolute', boxShadow: SHADOW.floating },
  controls: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, paddingBottom: SPACING.lg },
  sample: { fontSize: 20 },
  inset: { marginHorizontal: SPACING.lg },
});
