import { sumTimeNeeded, type TagSummary } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { TaskList } from '../../components/tasks/TaskList';
import { useTaskSections } from '../../components/tasks/useTaskSections';
import { formatCount, formatDuration } from '../../format';
import type { ScreenProps } from '../../navigation/routeTable';
import { useCategories, useRecord } from '../../store/hooks';
import type { TagParamList } from './routes';
import { useCategoryTasks } from './useCategoryTasks';
import { useTagActions } from './useTagActions';

function CategoryDetail({ category }: { category: TagSummary }) {
  const navigation = useNavigation();
  const { showTagMenu } = useTagActions('category');
  // Another member's category is known only through a shared project, and has no record on this phone.
  const isOwnCategory = useRecord('category', category.id) !== undefined;
  const tasks = useCategoryTasks(category.id);
  const sections = useTaskSections(tasks, 'deadline', category.color);
  const totalMin = sumTimeNeeded(tasks);

  return (
    <Screen
      layout="list"
      title={category.name}
      subtitle={formatCount(tasks.length, 'open task')}
      subtitleEnd={totalMin > 0 && `${formatDuration(totalMin)} to do`}
      actions={
        isOwnCategory && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Category actions"
            onPress={() => showTagMenu(category, () => navigation.goBack())}
          />
        )
      }
    >
      <TaskList
        sections={sections}
        empty={
          <EmptyState
            icon="pricetag-outline"
            title="No open tasks"
            message={`Choose this category in a task, or type #${category.name} when you add one.`}
          />
        }
      />
    </Screen>
  );
}

export function CategoryScreen({ route }: ScreenProps<TagParamList, 'Category'>) {
  const category = useCategories().find(({ id }) => id === route.params.categoryId);
  if (category) return <CategoryDetail category={category} />;
  return (
    <Screen>
      <EmptyState
        icon="pricetag-outline"
        isUnavailable
        title="This category is gone"
        message="It was deleted. Its tasks are still in their projects."
      />
    </Screen>
  );
}
