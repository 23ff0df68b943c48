import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { usePreferenceField } from '@hooks/usePreferences';
import { useServices } from '@hooks/useServices';
import {
  GOAL_MINUTES_RANGE,
  GOAL_MINUTES_SCHEMA,
  GOAL_PREFERENCES,
} from '@services/preferences/goalPreferences';
import { setDailyGoal } from '@services/stats/setDailyGoal';
import { formatDuration } from '@strings/formatting';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { Button } from './Button';
import { Chip } from './Chip';
import { Dialog } from './Dialog';
import { FormField } from './FormField';

const PRESET_MINUTES = [10, 15, 20, 30, 45, 60];

const FORM_SCHEMA = z.object({
  minutes: z
    .string()
    .transform(Number)
    .refine(
      minutes => GOAL_MINUTES_SCHEMA.safeParse(minutes).success,
      getMessage('stats.goal.invalid', GOAL_MINUTES_RANGE),
    ),
});

export function GoalDialog({ onDismiss }: { onDismiss(): void }): ReactElement {
  const services = useServices();
  const dailyMinutes = usePreferenceField(GOAL_PREFERENCES, 'dailyMinutes');
  const { control, handleSubmit, setValue, setError } = useForm({
    resolver: zodResolver(FORM_SCHEMA),
    defaultValues: { minutes: String(dailyMinutes) },
  });
  const enteredMinutes = Number(useWatch({ control, name: 'minutes' }));
  const goalMutation = useMutation({
    mutationFn: (minutes: number) => setDailyGoal(minutes, services),
    onSuccess: onDismiss,
    onError: () => setError('minutes', { message: getMessage('common.saveFailed') }),
  });
  const submitGoal = handleSubmit(({ minutes }) => goalMutation.mutate(minutes));

  return (
    <Dialog
      title={getMessage('stats.goal.title')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={getMessage('common.cancel')} onPress={onDismiss} />
          <Button variant="filled" label={getMessage('stats.goal.save')} onPress={submitGoal} />
        </>
      }
    >
      <View role="radiogroup" style={styles.presets}>
        {PRESET_MINUTES.map(minutes => (
          <Chip
            key={minutes}
            role="radio"
            label={formatDuration(minutes)}
            isSelected={minutes === enteredMinutes}
            onPress={() => setValue('minutes', String(minutes), { shouldValidate: true })}
          />
        ))}
      </View>
      <FormField
        control={control}
        name="minutes"
        label={getMessage('stats.goal.field')}
        hint={getMessage('stats.goal.hint')}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={() => submitGoal()}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
