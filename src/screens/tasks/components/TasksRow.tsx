import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '@components/ListRow';
import { useServices } from '@hooks/useServices';
import { isTaskActive } from '@services/tasks/taskQueue';
import { getMessage } from '@strings/messages';

/** The entry to the Tasks screen on the More screen. */
export function TasksRow(): ReactElement {
  const navigation = useNavigation();
  const { taskQueue } = useServices();
  const count = useStore(taskQueue.store, ({ tasks }) => tasks.filter(isTaskActive).length);
  return (
    <ListRow
      icon="progress-clock"
      tone="accent"
      title={getMessage('tasks.title')}
      description={count > 0 ? getMessage('tasks.activeCount', { count }) : undefined}
      onPress={() => navigation.navigate('Tasks')}
    />
  );
}
