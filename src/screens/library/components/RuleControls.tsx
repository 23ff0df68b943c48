import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Chip } from '@components/Chip';
import { ChipGroup } from '@components/ChipGroup';
import { SegmentedControl } from '@components/SegmentedControl';
import { Slider } from '@components/Slider';
import { SectionHeading } from '@components/Typography';
import { BOOK_STATUSES } from '@database/tables/readingStates';
import type { ShelfRule } from '@database/tables/smartShelves';
import { BOOK_FORMATS } from '@formats/bookFormat';
import { formatBookFormat } from '@strings/bookLabels';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

type RuleField = ShelfRule['field'];

export const INITIAL_RULES: Record<RuleField, ShelfRule> = {
  author: { field: 'author', op: 'contains', value: '' },
  format: { field: 'format', op: 'is', value: 'epub' },
  progress: { field: 'progress', op: 'atLeast', value: 50 },
  status: { field: 'status', op: 'is', value: 'unread' },
};

const OPERATORS: { [Rule in ShelfRule as Rule['field']]: Rule['op'][] } = {
  author: ['contains', 'is', 'excludes'],
  format: ['is', 'isNot'],
  progress: ['atLeast', 'atMost'],
  status: ['is', 'isNot'],
};

const FIELDS = Object.values(INITIAL_RULES).map(rule => rule.field);
const PERCENT_RANGE = { min: 0, max: 100, step: 5 };

interface RuleControlsProps {
  rule: ShelfRule;
  onChange(rule: ShelfRule): void;
}

/** Edits all of a rule except an author's name, which is a text field of the form. */
export function RuleControls({ rule, onChange }: RuleControlsProps): ReactElement {
  return (
    <>
      <SectionHeading>{getMessage('shelves.smart.field')}</SectionHeading>
      <SegmentedControl
        label={getMessage('shelves.smart.field')}
        options={FIELDS}
        value={rule.field}
        getOptionLabel={field => getMessage(`shelves.fields.${field}`)}
        onChange={field => onChange(field === rule.field ? rule : INITIAL_RULES[field])}
        style={styles.control}
      />
      <SegmentedControl<ShelfRule['op']>
        label={getMessage('shelves.smart.operator')}
        options={OPERATORS[rule.field]}
        value={rule.op}
        getOptionLabel={op => getMessage(`shelves.operators.${op}`)}
        onChange={op => onChange({ ...rule, op } as ShelfRule)}
        style={styles.control}
      />
      <ValueControl rule={rule} onChange={onChange} />
    </>
  );
}

function ValueControl({ rule, onChange }: RuleControlsProps): ReactElement | null {
  switch (rule.field) {
    case 'author':
      return null;
    case 'format':
      return (
        <ChipGroup>
          {BOOK_FORMATS.map(format => (
            <Chip
              key={format}
              role="radio"
              label={formatBookFormat({ format })}
              isSelected={format === rule.value}
              onPress={() => onChange({ ...rule, value: format })}
            />
          ))}
        </ChipGroup>
      );
    case 'status':
      return (
        <ChipGroup>
          {BOOK_STATUSES.map(status => (
            <Chip
              key={status}
              role="radio"
              label={getMessage(`library.statuses.${status}`)}
              isSelected={status === rule.value}
              onPress={() => onChange({ ...rule, value: status })}
            />
          ))}
        </ChipGroup>
      );
    case 'progress': {
      const valueText = getMessage('common.percent', { value: rule.value });
      return (
        <View style={[styles.control, styles.sliderRow]}>
          <Slider
            label={getMessage('shelves.fields.progress')}
            valueText={valueText}
            range={PERCENT_RANGE}
            value={rule.value}
            onChange={value => onChange({ ...rule, value })}
          />
          <Text variant="titleMedium" style={styles.percent}>
            {valueText}
          </Text>
        </View>
      );
    }
  }
}

const styles = StyleSheet.create({
  control: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  percent: { minWidth: 44, textAlign: 'right' },
});
