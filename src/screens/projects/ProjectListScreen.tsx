import { getEffectivePlan, PLAN_LIMITS, type Project, selectOwnedActiveProjects } from '@daymark/domain';
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CardSlice } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { SettingsRow } from '../../components/SettingsRow';
import { SkeletonRows } from '../../components/SkeletonRows';
import { SyncStatusLabel } from '../../components/SyncStatusLabel';
import { Text } from '../../components/Text';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { ScreenProps } from '../../navigation/routeTable';
import { useAccount, useHasLoaded, useRecords, useServerNow } from '../../store/hooks';
import { useProjectLabels } from '../../store/projects/projectHooks';
import { sizes, spacing, useIsLargeText } from '../../theme';
import { InvitationBanners } from '../sharing/InvitationBanners';
import { PlanBanner } from '../upgrade/PlanBanner';
import { LabelFilter } from './LabelFilter';
import { ProjectRow } from './ProjectRow';
import type { ProjectTabParamList } from './routes';
import { useStartProject } from './useStartProject';

/** An item without a project is the row that expands the archived ones. */
interface ListItem {
  project?: Project;
  isFirst: boolean;
  isLast: boolean;
}

function createCardItems(projects: (Project | undefined)[]): ListItem[] {
  return projects.map((project, index) => ({ project, isFirst: index === 0, isLast: index === projects.length - 1 }));
}

function useActiveCountText(projects: readonly Project[]): string {
  const account = useAccount();
  const now = useServerNow();
  if (account && getEffectivePlan(account, now) === 'free') {
    const ownedCount = selectOwnedActiveProjects(projects, account.ownerId).length;
    return `${ownedCount} of ${PLAN_LIMITS.freeActiveProjectCount} active on the free plan`;
  }
  return `${projects.filter((project) => project.status === 'active').length} active`;
}

export function ProjectListScreen({ route }: ScreenProps<ProjectTabParamList, 'ProjectList'>) {
  const navigation = useNavigation<NavigationProp<ProjectTabParamList, 'ProjectList'>>();
  const rootNavigation = useNavigation();
  const hasLoaded = useHasLoaded();
  const isLargeText = useIsLargeText();
  const allProjects = useRecords('project');
  const labels = useProjectLabels();
  const activeCountText = useActiveCountText(allProjects);
  const startProject = useStartProject();
  const pullToRefresh = usePullToRefresh();
  const [isArchiveExpanded, setIsArchiveExpanded] = useState(false);

  const selectedLabel = labels.find((label) => label.id === route.params?.labelId);
  const projects = allProjects
    .filter((project) => !selectedLabel || project.labelIds.includes(selectedLabel.id))
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  const activeProjects = projects.filter((project) => project.status === 'active');
  const archivedProjects = projects.filter((project) => project.status === 'archived');
  const archiveRows = archivedProjects.length === 0 ? [] : [undefined, ...(isArchiveExpanded ? archivedProjects : [])];

  const archiveToggle = (
    <SettingsRow
      label="Archived"
      icon="archive-outline"
      value={String(archivedProjects.length)}
      hasChevron={false}
      isExpanded={isArchiveExpanded}
      trailing={<Icon name={isArchiveExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />}
      onPress={() => setIsArchiveExpanded(!isArchiveExpanded)}
    />
  );

  const banners = (
    <>
      <PlanBanner />
      <InvitationBanners />
    </>
  );
  const joinButton = (
    <Button
      label="Join with a code"
      icon="key-outline"
      variant="plain"
      size="small"
      onPress={() => rootNavigation.navigate('Invitation')}
    />
  );

  const header = (
    <>
      {banners}
      {labels.length > 0 && (
        <LabelFilter
          labels={labels}
          selectedId={selectedLabel?.id}
          onSelect={(labelId) => navigation.setParams({ labelId })}
        />
      )}
      {activeProjects.length === 0 && (
        <Text color="textSecondary" style={styles.note}>
          {selectedLabel
            ? 'No active project has this label.'
            : 'Every project is archived. Open one to bring it back.'}
        </Text>
      )}
    </>
  );

  return (
    <Screen
      title="Projects"
      subtitle={hasLoaded ? allProjects.length > 0 && activeCountText : 'Loading…'}
      subtitleEnd={<SyncStatusLabel />}
      leading="none"
      layout="list"
      actions={
        isLargeText ? (
          <IconButton icon="add" label="New project" onPress={startProject} />
        ) : (
          <Button label="New project" icon="add" variant="secondary" size="small" onPress={startProject} />
        )
      }
    >
      {allProjects.length === 0 ? (
        <ScreenScrollView>
          {banners}
          {hasLoaded ? (
            <EmptyState
              icon="albums-outline"
              title="No projects yet"
              message="A project keeps related tasks, comments and files together."
              action={{ label: 'Create a project', onPress: startProject }}
            />
          ) : (
            <SkeletonRows />
          )}
          {joinButton}
        </ScreenScrollView>
      ) : (
        <ScreenList
          {...pullToRefresh}
          header={header}
          ListFooterComponent={joinButton}
          data={[...createCardItems(activeProjects), ...createCardItems(archiveRows)]}
          keyExtractor={({ project }) => project?.id ?? 'archive'}
          getItemType={({ project }) => (project ? 'project' : 'archive')}
          renderItem={({ item: { project, isFirst, isLast } }) => (
            <CardSlice isFirst={isFirst} isLast={isLast}>
              <View style={project && [isFirst && styles.firstRow, isLast && styles.lastRow]}>
                {project ? <ProjectRow project={project} /> : archiveToggle}
              </View>
            </CardSlice>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: sizes.pageInset, paddingBottom: spacing.lg },
  firstRow: { paddingTop: spacing.xs },
  lastRow: { paddingBottom: spacing.sm },
});
