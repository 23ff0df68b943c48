import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { SPACING } from '@theme/tokens';

import { Chip } from './Chip';
import { ChoiceRow } from './ChoiceRow';
import { Sheet } from './Sheet';
import { SerifTitle } from './Typography';

interface Choice<Value> {
  value: Value;
  label: string;
  /** Shown at the end of the row. */
  accessory?: ReactNode;
}

interface ChoiceProps<Value> {
  title: string;
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A filter chip that opens its choices in a sheet. It shows `title` while `value` is undefined. */
export function ChoiceChip<Value>(props: ChoiceProps<Value | undefined>): ReactElement {
  const { title, choices, value } = props;
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoice = choices.find(choice => value !== undefined && choice.value === value);
  return (
    <>
      <Chip
        icon="menu-down"
        label={selectedChoice?.label ?? title}
        isSelected={value !== undefined}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && <ChoiceSheet {...props} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

export function ChoiceSheet<Value>({
  title,
  choices,
  value,
  onChange,
  onDismiss,
}: ChoiceProps<Value> & { onDismiss(): void }): ReactElement {
  return (
    <Sheet label={title} onDismiss={onDismiss}>
      <SerifTitle role="heading" style={styles.title}>
        {title}
      </SerifTitle>
      {choices.map(choice => (
        <ChoiceRow
          key={String(choice.value)}
          role="radio"
          checked={choice.value === value}
          title={choice.label}
          onPress={() => {
            onChange(choice.value);
            onDismiss();
          }}
        >
          {choice.accessory}
        </ChoiceRow>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
