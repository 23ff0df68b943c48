import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { RootStackParamList } from '@navigators/routes';
import { SERIF_FONT } from '@theme/tokens';

import {
  CARD_WIDTH,
  QUOTE_TEMPLATES,
  type QuoteTemplate,
  type QuoteTemplateName,
} from '../quoteTemplates';
import { FittedText } from './FittedText';
import { TemplateArtwork } from './TemplateArtwork';

const SIDE_MARGIN = 40;
const QUOTE_TOP = 66;
const SOURCE_HEIGHT = 96;

interface QuoteCardProps {
  ref: Ref<View>;
  passage: RootStackParamList['QuoteCard'];
  templateName: QuoteTemplateName;
  height: number;
}

export function QuoteCard({ ref, passage, templateName, height }: QuoteCardProps): ReactElement {
  const { backgroundColors, textColor, accentColor, textAlign, quoteStyle }: QuoteTemplate =
    QUOTE_TEMPLATES[templateName];

  return (
    <View ref={ref} collapsable={false} testID="quote-card" style={[styles.card, { height }]}>
      <LinearGradient colors={backgroundColors} style={StyleSheet.absoluteFill} />
      <TemplateArtwork templateName={templateName} height={height} />
      <View style={styles.quote}>
        <FittedText
          key={`${templateName}-${height}`}
          text={passage.text}
          width={CARD_WIDTH - 2 * SIDE_MARGIN}
          maxHeight={height - QUOTE_TOP - SOURCE_HEIGHT}
          textAlign={textAlign}
          spanStyle={{ ...quoteStyle, color: textColor }}
        />
      </View>
      <View style={styles.source}>
        <Text
          allowFontScaling={false}
          numberOfLines={2}
          style={[styles.title, { color: textColor, textAlign }]}
        >
          {passage.bookTitle}
        </Text>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.author, { color: accentColor, textAlign }]}
        >
          {passage.bookAuthor}
        </Text>
      </View>
    </View>
  );
}

/** Yoga limits a text's measured height to its parent's, which would hide an overflow. */
const MEASURING_MARGIN = 4000;

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH, overflow: 'hidden' },
  quote: {
    position: 'absolute',
    top: QUOTE_TOP - MEASURING_MARGIN,
    bottom: SOURCE_HEIGHT - MEASURING_MARGIN,
    left: SIDE_MARGIN,
    justifyContent: 'center',
  },
  source: { position: 'absolute', right: SIDE_MARGIN, bottom: 36, left: SIDE_MARGIN, gap: 3 },
  title: { fontFamily: SERIF_FONT.semiBold, fontSize: 14, lineHeight: 18 },
  author: {
    fontSize: 10.5,
    lineHeight: 15,
    fontWeight: '500',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
});
