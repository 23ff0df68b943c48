import { useState, type ReactElement } from 'react';

import { GoalDialog } from '@components/GoalDialog';
import { ListRow } from '@components/ListRow';
import { usePreferenceField } from '@hooks/usePreferences';
import { GOAL_PREFERENCES } from '@services/preferences/goalPreferences';
import { formatDuration } from '@strings/formatting';
import { getMessage } from '@strings/messages';

export function ReadingGoalRow(): ReactElement {
  const dailyMinutes = usePreferenceField(GOAL_PREFERENCES, 'dailyMinutes');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="target"
        tone="accent"
        title={getMessage('stats.goal.title')}
        description={getMessage('stats.goal.summary', { duration: formatDuration(dailyMinutes) })}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <GoalDialog onDismiss={() => setIsEditing(false)} />}
    </>
  );
}
