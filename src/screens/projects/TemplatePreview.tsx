import { expandTemplateTasks, type Template } from '@daymark/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FieldGroup } from '../../components/form/FieldGroup';
import { Text } from '../../components/Text';
import { formatDate, formatTaskTotals } from '../../format';
import { spacing } from '../../theme';

const PAGE_SIZE = 20;

/** The tasks that `template` creates, each with the deadline that it gets from `startDate`. */
export function TemplatePreview({ template, startDate }: { template: Template; startDate: string }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const tasks = expandTemplateTasks(template.tasks, startDate);

  return (
    <FieldGroup label={`Adds ${formatTaskTotals(tasks)}`}>
      {tasks.slice(0, visibleCount).map(({ name, deadline }, index) => (
        <View key={index} accessible style={styles.row}>
          <Text numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="metadataStrong" color={deadline ? 'textSecondary' : 'textTertiary'}>
            {deadline
              ? formatDate(
                  deadline,
                  deadline.slice(0, 4) === startDate.slice(0, 4) ? 'longWithWeekday' : 'shortWithYear',
                )
              : 'No deadline'}
          </Text>
        </View>
      ))}
      {tasks.length > visibleCount && (
        <Button
          label="Show more"
          variant="secondary"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
