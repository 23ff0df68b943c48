import { clamp } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { Text, type LayoutChangeEvent, type TextStyle } from 'react-native';

const MIN_FONT_SIZE = 10;
const MAX_FONT_SIZE = 30;
const LINE_HEIGHT_RATIO = 1.4;
/** A low estimate of a character's area in square ems, so that fitting only has to shrink. */
const CHARACTER_AREA = 0.72;
const CHARACTER_WIDTH = 0.6;

interface FittedTextProps {
  text: string;
  width: number;
  maxHeight: number;
  textAlign: TextStyle['textAlign'];
  /** Applied to the characters, so that a background colour follows the lines. */
  spanStyle: TextStyle;
}

function estimateFontSize({ text, width, maxHeight }: FittedTextProps): number {
  const longestWordLength = Math.max(
    1,
    ...(text.match(/[!-\u052f]+/g) ?? []).map(word => word.length),
  );
  const areaLimit = Math.sqrt((width * maxHeight) / (text.length * CHARACTER_AREA));
  const wordLimit = width / (longestWordLength * CHARACTER_WIDTH);
  return clamp(Math.floor(Math.min(areaLimit, wordLimit)), MIN_FONT_SIZE, MAX_FONT_SIZE);
}

/**
 * Shrinks `text` until its measured height fits, and truncates it at the minimum size. It never
 * grows, so it needs a new `key` when its props change.
 */
export function FittedText(props: FittedTextProps): ReactElement {
  const { text, width, maxHeight, textAlign, spanStyle } = props;
  const [fontSize, setFontSize] = useState(() => estimateFontSize(props));
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const isMinimumSize = fontSize === MIN_FONT_SIZE;

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height > maxHeight && !isMinimumSize) {
      setFontSize(fontSize - 1);
    }
  }

  return (
    <Text
      allowFontScaling={false}
      numberOfLines={isMinimumSize ? Math.floor(maxHeight / lineHeight) : undefined}
      onLayout={handleLayout}
      style={{ width, fontSize, lineHeight, textAlign, fontFamily: spanStyle.fontFamily }}
    >
      <Text style={spanStyle}>{text}</Text>
    </Text>
  );
}
