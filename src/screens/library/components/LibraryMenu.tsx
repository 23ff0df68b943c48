import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { OverflowMenu } from '@components/OverflowMenu';
import { getMessage } from '@strings/messages';

/** The overflow menu of the Library's search bar. */
export function LibraryMenu(): ReactElement {
  const navigation = useNavigation();
  return (
    <OverflowMenu
      items={[
        {
          icon: 'progress-clock',
          title: getMessage('tasks.title'),
          onPress: () => navigation.navigate('Tasks'),
        },
      ]}
    />
  );
}
