import { partition } from 'lodash-es';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { SectionHeading } from '@components/Typography';
import { useServices } from '@hooks/useServices';
import { isTaskActive, type Task } from '@services/tasks/taskQueue';
import { getMessage } from '@strings/messages';
import { CONTENT_COLUMN_STYLE } from '@theme/tokens';

import { TaskCard } from './components/TaskCard';

export function TasksScreen(): ReactElement {
  const { taskQueue } = useServices();
  const { tasks } = useStore(taskQueue.store);
  const [activeTasks, finishedTasks] = partition(tasks, isTaskActive);

  return (
    <Screen>
      <ScreenHeader title={getMessage('tasks.title')}>
        {finishedTasks.length > 0 && (
          <Button
            label={getMessage('tasks.clearFinished')}
            onPress={taskQueue.clearFinishedTasks}
          />
        )}
      </ScreenHeader>
      {tasks.length === 0 ? (
        <EmptyState
          icon="progress-check"
          title={getMessage('tasks.emptyTitle')}
          message={getMessage('tasks.emptyMessage')}
        />
      ) : (
        <ScrollView contentContainerStyle={CONTENT_COLUMN_STYLE}>
          <TaskSection title={getMessage('tasks.active')} tasks={activeTasks} />
          <TaskSection title={getMessage('tasks.finished')} tasks={[...finishedTasks].reverse()} />
        </ScrollView>
      )}
    </Screen>
  );
}

function TaskSection({ title, tasks }: { title: string; tasks: Task[] }): ReactElement {
  return (
    <>
      {tasks.length > 0 && <SectionHeading>{title}</SectionHeading>}
      {tasks.map(task => (
        <TaskCard key={task.id} task={task} />
      ))}
    </>
  );
}
