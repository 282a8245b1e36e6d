import { draftEdit, LIMITS, type PatchesByEntity, userFieldsSchema } from '@daymark/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/form/FieldError';
import { FieldGroup } from '../../components/form/FieldGroup';
import { IconButton } from '../../components/IconButton';
import { WeekdayPicker } from '../../components/pickers/WeekdayPicker';
import { Text } from '../../components/Text';
import { formatDuration, formatLongDuration } from '../../format';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { useCommit } from '../../hooks/useCommit';
import { useUser } from '../../store/hooks';
import { spacing } from '../../theme';

const CAPACITY_STEP_MIN = 30;

/** Saves each change as it is made. */
export function WorkingTimeForm({ onDone }: { onDone: () => void }) {
  const user = useUser();
  const commit = useCommit();
  const [weekdaysError, setWeekdaysError] = useState<string>();
  useChangeAnnouncement(user && formatLongDuration(user.dailyCapacityMin));
  if (!user) return null;

  const { id, dailyCapacityMin, workingWeekdays } = user;
  const savePatch = (patch: PatchesByEntity['user']) => commit([draftEdit('user', id, patch)]);

  function stepCapacity(stepMin: number): void {
    savePatch({
      dailyCapacityMin: Math.min(LIMITS.timeNeededMin, Math.max(CAPACITY_STEP_MIN, dailyCapacityMin + stepMin)),
    });
  }

  function changeWeekdays(weekdays: number[]): void {
    const { error } = userFieldsSchema.shape.workingWeekdays.safeParse(weekdays);
    setWeekdaysError(error?.issues[0]?.message);
    if (!error) savePatch({ workingWeekdays: weekdays });
  }

  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label="30 minutes less"
          variant="tinted"
          onPress={() => stepCapacity(-CAPACITY_STEP_MIN)}
        />
        <Text variant="taskTitle" isCentered style={styles.capacity}>
          {formatDuration(dailyCapacityMin)}
        </Text>
        <IconButton
          icon="add"
          label="30 minutes more"
          variant="tinted"
          onPress={() => stepCapacity(CAPACITY_STEP_MIN)}
        />
      </View>
      <FieldGroup label="Working days" hint="Fit my day only moves tasks to these days.">
        <WeekdayPicker weekdays={workingWeekdays} onChange={changeWeekdays} />
        <FieldError message={weekdaysError} />
      </FieldGroup>
      <Button label="Done" onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  capacity: { flex: 1 },
});
