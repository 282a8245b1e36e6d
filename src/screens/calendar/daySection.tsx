import type { CalendarEntry } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';

import { SettingsRow } from '../../components/SettingsRow';
import type { TaskSection } from '../../components/tasks/TaskList';
import { PreviewRow } from './PreviewRow';

function AddTaskRow({ date }: { date: string }) {
  const navigation = useNavigation();
  return (
    <SettingsRow
      label="Add a task"
      icon="add"
      hasChevron={false}
      onPress={() => navigation.navigate('QuickAdd', { deadline: date })}
    />
  );
}

/** The tasks among `entries`, followed by the previews. Without entries, the section offers to add a task on `date`. */
export function createDaySection(date: string, entries: CalendarEntry[]): TaskSection {
  const previews = entries.filter((entry) => entry.isPreview);
  const previewRows =
    previews.length > 0 ? previews.map((entry) => <PreviewRow key={entry.task.id} entry={entry} />) : undefined;
  return {
    key: date,
    tasks: entries.filter((entry) => !entry.isPreview).map((entry) => entry.task),
    footer: entries.length === 0 ? <AddTaskRow date={date} /> : previewRows,
  };
}
