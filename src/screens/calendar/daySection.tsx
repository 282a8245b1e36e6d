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
  const previewRows = previews.map((entry) => <PreviewRow key={entry.task.id} entry={entry} />);
  return {
    key: date,
    tasks: entries.filter((entry) => !entry.isPreview).map((entry) => entry.task),
    footerRows: entries.length === 0 ? [<AddTaskRow key="add" date={date} />] : previewRows,
  };
}
