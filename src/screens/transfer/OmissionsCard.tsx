import { Card } from '../../components/Card';
import { SettingsRow } from '../../components/SettingsRow';
import type { Omission, OmissionKind } from '../../store/transfer/importModel';
import { truncateName } from '../../store/transfer/textLimits';

const OMISSION_LABELS: Record<OmissionKind, string> = {
  date: 'Dates that couldn’t be read, kept in the note',
  repeat: 'Repeats that Daymark doesn’t have, kept in the note',
  secondDate: 'Second dates, kept in the note',
  timeZone: 'Times from another zone, read as your local time',
  duration: 'Durations over a day or unreadable, kept in the note',
  reminder: 'Reminders left out: a task has one, tied to a deadline',
  assignee: 'Assignees, kept in the note',
  abandoned: '“Won’t do” tasks, added as completed',
  subtaskFields: 'Subtask tags, times and priorities, kept in the note',
  file: 'Files, listed by name only',
  longName: 'Long names, shortened and kept whole in the note',
  irregularRow: 'Rows with shifted columns, kept whole in the note',
  unknownRow: 'Rows that aren’t tasks, left out',
  lockedProject: 'Tasks for a project you can’t add to, put in the Inbox',
  encoding: 'Unreadable characters: save the file as “CSV UTF-8” to keep them',
};

const MAX_EXAMPLE_COUNT = 5;
const MAX_EXAMPLE_LENGTH = 60;

function formatExamples(values: string[]): string {
  const distinctValues = [...new Set(values)];
  const examples = distinctValues.slice(0, MAX_EXAMPLE_COUNT).map((value) => truncateName(value, MAX_EXAMPLE_LENGTH));
  const unlistedCount = distinctValues.length - examples.length;
  return [...examples, ...(unlistedCount > 0 ? [`${unlistedCount} more`] : [])].join(' · ');
}

export function OmissionsCard({ omissions }: { omissions: readonly Omission[] }) {
  if (omissions.length === 0) return null;
  const kinds = [...new Set(omissions.map((omission) => omission.kind))];
  return (
    <Card
      header={{ title: 'Not carried over exactly', color: 'amber', detail: omissions.length.toLocaleString() }}
      hasSeparators
    >
      {kinds.map((kind) => {
        const values = omissions.filter((omission) => omission.kind === kind).map((omission) => omission.value);
        const label = `${OMISSION_LABELS[kind]} (${values.length.toLocaleString()})`;
        return <SettingsRow key={kind} label={label} description={formatExamples(values)} />;
      })}
    </Card>
  );
}
