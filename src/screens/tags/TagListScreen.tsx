import { type Tag } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { CardSlice } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsRow } from '../../components/SettingsRow';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import { formatCount, formatTaskTotals } from '../../format';
import { useHasLoaded, useRecords } from '../../store/hooks';
import { sortByName } from '../../store/projects/sortByName';
import { spacing, useTheme } from '../../theme';
import { useCategoryTasks } from './useCategoryTasks';
import { type TagEntity, useTagActions } from './useTagActions';

const SECTIONS = {
  category: {
    header: { title: 'Categories', color: 'violet', detail: 'On tasks' },
    emptyMessage: 'A category gathers similar tasks from every project, such as calls or errands.',
  },
  label: {
    header: { title: 'Labels', color: 'blue', detail: 'On projects' },
    emptyMessage: 'A label groups projects, such as work or personal.',
  },
} as const;

type ListItem = { entity: TagEntity } & ({ kind: 'header' | 'empty' | 'add' } | { kind: 'tag'; tag: Tag });

function createSectionItems(entity: TagEntity, tags: readonly Tag[]): ListItem[] {
  const tagItems = sortByName(tags).map((tag): ListItem => ({ entity, kind: 'tag', tag }));
  return [
    { entity, kind: 'header' },
    ...(tags.length > 0 ? tagItems : [{ entity, kind: 'empty' } as const]),
    { entity, kind: 'add' },
  ];
}

interface TagRowProps {
  tag: Tag;
  onShowMenu: () => void;
}

function TagMenuButton({ tag, onShowMenu }: TagRowProps) {
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={`Actions for ${tag.name}`}
      size={20}
      color="textSecondary"
      onPress={onShowMenu}
    />
  );
}

function CategoryRow({ tag, onShowMenu }: TagRowProps) {
  const navigation = useNavigation();
  const { palette } = useTheme();
  const tasks = useCategoryTasks(tag.id);
  return (
    <ListRow
      title={tag.name}
      description={formatTaskTotals(tasks, 'open task')}
      leading={<Icon name="pricetag" size={21} tintColor={palette[tag.color].mark} />}
      onPress={() => navigation.navigate('Category', { categoryId: tag.id })}
      accessory={<TagMenuButton tag={tag} onShowMenu={onShowMenu} />}
    />
  );
}

function LabelRow({ tag, onShowMenu }: TagRowProps) {
  const navigation = useNavigation();
  const { palette } = useTheme();
  const projectCount = useRecords('project').filter((project) => project.labelIds.includes(tag.id)).length;

  function openProjects() {
    const params = { screen: 'ProjectList', params: { labelId: tag.id }, pop: true } as const;
    navigation.navigate('Tabs', { screen: 'Projects', params }, { pop: true });
  }

  return (
    <ListRow
      title={tag.name}
      description={formatCount(projectCount, 'project')}
      leading={<Icon name="bookmark" size={21} tintColor={palette[tag.color].mark} />}
      onPress={projectCount > 0 ? openProjects : onShowMenu}
      accessory={<TagMenuButton tag={tag} onShowMenu={onShowMenu} />}
    />
  );
}

export function TagListScreen() {
  const hasLoaded = useHasLoaded();
  const categories = useRecords('category');
  const labels = useRecords('label');
  const actions = { category: useTagActions('category'), label: useTagActions('label') };

  function renderContent(item: ListItem) {
    const { showTagForm, showTagMenu } = actions[item.entity];
    switch (item.kind) {
      case 'header':
        return <SectionHeader {...SECTIONS[item.entity].header} />;
      case 'empty':
        return (
          <Text color="textSecondary" style={styles.emptyMessage}>
            {SECTIONS[item.entity].emptyMessage}
          </Text>
        );
      case 'add':
        return <SettingsRow label={`New ${item.entity}`} icon="add" hasChevron={false} onPress={showTagForm} />;
      case 'tag': {
        const Row = item.entity === 'category' ? CategoryRow : LabelRow;
        return <Row tag={item.tag} onShowMenu={() => showTagMenu(item.tag)} />;
      }
    }
  }

  return (
    <Screen title="Categories & labels" layout="list">
      <ScreenList
        data={hasLoaded ? [...createSectionItems('category', categories), ...createSectionItems('label', labels)] : []}
        keyExtractor={(item) => (item.kind === 'tag' ? item.tag.id : `${item.entity}:${item.kind}`)}
        getItemType={(item) => `${item.entity}:${item.kind}`}
        ListEmptyComponent={<SkeletonRows />}
        renderItem={({ item }) => (
          <CardSlice isFirst={item.kind === 'header'} isLast={item.kind === 'add'}>
            {renderContent(item)}
          </CardSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ emptyMessage: { paddingHorizontal: spacing.lg, paddingTop: spacing.md } });
