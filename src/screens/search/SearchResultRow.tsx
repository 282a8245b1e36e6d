import type { Task } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { TaskRow } from '../../components/tasks/TaskRow';
import { Text } from '../../components/Text';
import { useOpenProject } from '../../hooks/useOpenProject';
import { useWorkspace } from '../../store/hooks';
import { createExcerpt, splitByMatches } from '../../store/search/highlight';
import { listDetailTexts } from '../../store/search/TaskSearchIndex';
import { useTheme } from '../../theme';
import { HighlightedText } from './HighlightedText';
import type { SearchResult } from './resultItems';

interface RowProps {
  prefixes: readonly string[];
  /** Called when the user opens the result. */
  onOpen: () => void;
}

/** Where the name does not explain the match, a line of the note, the checklist or a comment does. */
function TaskResultRow({ task, prefixes, onOpen }: RowProps & { task: Task }) {
  const { reader } = useWorkspace();
  const otherPrefixes = prefixes.filter(
    (prefix) => !splitByMatches(task.name, [prefix]).some((segment) => segment.isMatch),
  );
  const excerpt = createExcerpt(listDetailTexts(task, reader), otherPrefixes);
  return (
    <TaskRow
      task={task}
      nameContent={<HighlightedText text={task.name} prefixes={prefixes} />}
      extraContent={
        excerpt !== null && (
          <Text variant="metadata" color="textSecondary" numberOfLines={2}>
            <HighlightedText text={excerpt} prefixes={prefixes} />
          </Text>
        )
      }
      onOpen={onOpen}
    />
  );
}

export function SearchResultRow({ result, prefixes, onOpen }: RowProps & { result: SearchResult }) {
  const navigation = useNavigation();
  const openProject = useOpenProject();
  const { palette } = useTheme();
  if (result.kind === 'task') return <TaskResultRow task={result.record} prefixes={prefixes} onOpen={onOpen} />;

  const { id, name, color } = result.record;
  const isProject = result.kind === 'project';

  function openResult() {
    onOpen();
    if (isProject) openProject(id);
    else navigation.navigate('Category', { categoryId: id });
  }

  return (
    <ListRow
      title={name}
      titleContent={<HighlightedText text={name} prefixes={prefixes} />}
      description={isProject && result.record.status === 'archived' ? 'Archived' : undefined}
      leading={<Icon name={isProject ? 'albums' : 'pricetag'} size={24} tintColor={palette[color].mark} />}
      onPress={openResult}
    />
  );
}
