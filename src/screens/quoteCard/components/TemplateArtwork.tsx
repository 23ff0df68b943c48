import { range } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { CARD_WIDTH, QUOTE_TEMPLATES, type QuoteTemplateName } from '../quoteTemplates';

const CENTER_X = CARD_WIDTH / 2;
const QUOTATION_MARK_PATH = 'M0 15C0 8 4 2 11 0l1 2.5C8 4.5 6 7 6 10a6 6 0 1 1-6 5z';

function getTornEdgePath(height: number): string {
  const points = range(0, height + 5, 5).map(
    y => `L${CARD_WIDTH - 14 + 2.5 * Math.sin(y / 19) + 1.5 * Math.sin(y * 1.7)} ${y}`,
  );
  return `M${CARD_WIDTH} 0${points.join('')}H${CARD_WIDTH}z`;
}

function renderQuotationMark(): ReactElement {
  return (
    <G transform="translate(40 32)">
      <Path d={QUOTATION_MARK_PATH} />
      <Path d={QUOTATION_MARK_PATH} transform="translate(16 0)" />
    </G>
  );
}

/** A shape without a `fill` inherits the template's accent colour. */
const ARTWORK_RENDERERS: Record<
  QuoteTemplateName,
  (height: number, accentColor: string) => ReactElement
> = {
  paper: height => (
    <>
      <Path d={getTornEdgePath(height)} />
      {renderQuotationMark()}
    </>
  ),
  ink: height => (
    <>
      {[90, 150, 210].map(radius => (
        <Circle key={radius} cx={CARD_WIDTH} cy={height} r={radius} opacity={0.06} />
      ))}
      {renderQuotationMark()}
    </>
  ),
  bookplate: (height, accentColor) => (
    <>
      <G fill="none" stroke={accentColor}>
        <Rect x={12} y={12} width={CARD_WIDTH - 24} height={height - 24} strokeWidth={1.5} />
        <Rect x={17} y={17} width={CARD_WIDTH - 34} height={height - 34} strokeWidth={0.5} />
        <Path d={`M${CENTER_X - 48} 44h36m24 0h36`} strokeWidth={0.75} />
      </G>
      <Path d={`M${CENTER_X} 38l6 6-6 6-6-6z`} />
    </>
  ),
  dawn: height => (
    <>
      <Path d={`M${CENTER_X - 16} 50a16 16 0 0 1 32 0z`} fill="#f08a5d" />
      <Rect x={CENTER_X - 30} y={52} width={60} height={1} />
      <Path d={`M0 ${height - 18}q90-22 180-4t180-8V${height}H0z`} opacity={0.16} />
      <Path d={`M0 ${height - 8}q110 4 200-8t160 4V${height}H0z`} opacity={0.3} />
    </>
  ),
  marker: height => (
    <>
      <Rect x={22} width={1} height={height} opacity={0.5} />
      <Rect x={25} width={1} height={height} opacity={0.5} />
      <Path d={`M${CARD_WIDTH - 62} 0h22v46l-11-9-11 9z`} />
    </>
  ),
  noir: () => <Rect x={40} y={40} width={44} height={6} />,
};

interface TemplateArtworkProps {
  templateName: QuoteTemplateName;
  height: number;
}

export function TemplateArtwork({ templateName, height }: TemplateArtworkProps): ReactElement {
  const { accentColor } = QUOTE_TEMPLATES[templateName];
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={CARD_WIDTH} height={height}>
        <G fill={accentColor}>{ARTWORK_RENDERERS[templateName](height, accentColor)}</G>
      </Svg>
    </View>
  );
}
