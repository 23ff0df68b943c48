import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { OverflowMenu } from '@components/OverflowMenu';
import { usePickDirectoryMutation } from '@screens/import/usePickDirectoryMutation';
import { getMessage } from '@strings/messages';

/** The overflow menu of the Library's search bar. */
export function LibraryMenu(): ReactElement {
  const navigation = useNavigation();
  const { mutate: pickDirectory } = usePickDirectoryMutation();
  return (
    <OverflowMenu
      items={[
        {
          icon: 'folder-plus-outline',
          title: getMessage('importing.importDirectory'),
          onPress: pickDirectory,
        },
        {
          icon: 'tag-multiple-outline',
          title: getMessage('shelves.tag.title'),
          onPress: () => navigation.navigate('Tags'),
        },
        {
          icon: 'progress-clock',
          title: getMessage('tasks.title'),
          onPress: () => navigation.navigate('Tasks'),
        },
      ]}
    />
  );
}
