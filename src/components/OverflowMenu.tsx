import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Menu } from 'react-native-paper';

import { getMessage } from '@strings/messages';
import { RADIUS } from '@theme/tokens';

import type { IconName } from './Icon';
import { IconAction } from './IconAction';

interface MenuItem {
  title: string;
  icon: IconName;
  onPress(): void;
}

interface OverflowMenuProps {
  items: MenuItem[];
  label?: string;
}

export function OverflowMenu({ items, label }: OverflowMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const anchor = (
    <IconAction
      icon="dots-vertical"
      label={label ?? getMessage('common.moreOptions')}
      onPress={() => setIsOpen(true)}
    />
  );

  // A Menu that mounts closed runs its closing animation, which would cancel an early tap.
  if (!isOpen) {
    return anchor;
  }
  return (
    <Menu
      visible
      onDismiss={() => setIsOpen(false)}
      anchor={anchor}
      anchorPosition="bottom"
      contentStyle={styles.menu}
    >
      {items.map(({ title, icon, onPress }) => (
        <Menu.Item
          key={title}
          title={title}
          leadingIcon={icon}
          onPress={() => {
            setIsOpen(false);
            onPress();
          }}
        />
      ))}
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { borderRadius: RADIUS.card },
});
