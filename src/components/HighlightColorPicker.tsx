import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HIGHLIGHT_COLORS, type HighlightColor } from '@database/tables/annotations';
import { getMessage } from '@strings/messages';
import { HIGHLIGHT_COLOR_VALUES, ON_HIGHLIGHT_COLOR } from '@theme/highlightColors';
import { MIN_TOUCH_TARGET, RADIUS } from '@theme/tokens';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface HighlightColorPickerProps {
  selectedColor: HighlightColor | null;
  onSelect(color: HighlightColor): void;
}

export function HighlightColorPicker({
  selectedColor,
  onSelect,
}: HighlightColorPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={getMessage('notes.menu.highlight')} style={styles.row}>
      {HIGHLIGHT_COLORS.map(color => (
        <Touchable
          key={color}
          role="radio"
          aria-label={getMessage(`notes.color.${color}`)}
          aria-checked={color === selectedColor}
          onPress={() => onSelect(color)}
          style={styles.option}
        >
          <View style={[styles.circle, { backgroundColor: HIGHLIGHT_COLOR_VALUES[color] }]}>
            {color === selectedColor && <Icon name="check" size={20} color={ON_HIGHLIGHT_COLOR} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TOUCH_TARGET,
    borderRadius: RADIUS.card,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: RADIUS.pill,
  },
});
