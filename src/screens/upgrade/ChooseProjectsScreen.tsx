import { PLAN_LIMITS, type Project } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { CardSlice } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { useOverlay } from '../../components/overlay/useOverlay';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { Text } from '../../components/Text';
import { formatCount } from '../../format';
import { useCommit } from '../../hooks/useCommit';
import { draftProjectSelection } from '../../store/plans/projectSelection';
import { usePlan } from '../../store/plans/usePlan';
import { useProjectSummary } from '../../store/projects/projectHooks';
import { sortByName } from '../../store/projects/sortByName';
import { ProjectTile } from '../projects/ProjectTile';

const MAX_KEPT_COUNT = PLAN_LIMITS.freeActiveProjectCount;

function ProjectChoice({ project, isKept, onToggle }: { project: Project; isKept: boolean; onToggle: () => void }) {
  const { openCount } = useProjectSummary(project.id);
  return (
    <ListRow
      title={project.name}
      description={`${formatCount(openCount, 'open task')}${project.shared ? ' · Shared' : ''}`}
      leading={<ProjectTile name={project.name} color={project.color} />}
      onPress={onToggle}
      accessory={<Checkbox label={`Keep ${project.name}`} shape="circle" isChecked={isKept} onChange={onToggle} />}
    />
  );
}

export function ChooseProjectsScreen() {
  const navigation = useNavigation();
  const commit = useCommit();
  const { showToast } = useOverlay();
  const summary = usePlan();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  if (!summary?.mustChooseProjects) {
    return (
      <Screen title="Choose projects" leading="close">
        <EmptyState
          icon="checkmark-done"
          title="You’re all set"
          message="Your plan has room for all your active projects."
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const projects = sortByName(summary.activeProjects);
  // Another device can archive a project while it is selected here.
  const keptIds = selectedIds.filter((id) => projects.some((project) => project.id === id));
  const archivedCount = projects.length - keptIds.length;

  function toggleProject(id: string): void {
    if (keptIds.includes(id)) setSelectedIds(keptIds.filter((keptId) => keptId !== id));
    else if (keptIds.length < MAX_KEPT_COUNT) setSelectedIds([...keptIds, id]);
    else showToast(`You can keep ${MAX_KEPT_COUNT}. Untick one first.`);
  }

  function archiveOthers(): void {
    if (!commit(draftProjectSelection(projects, keptIds))) return;
    navigation.goBack();
    showToast(`${formatCount(archivedCount, 'project')} archived`);
  }

  return (
    <Screen
      layout="list"
      title="Choose projects"
      leading="close"
      subtitle={
        <Text color="textSecondary">
          You’re now on the free plan, with {MAX_KEPT_COUNT} active projects. The others will be archived: nothing is
          deleted, and you can still read them.
        </Text>
      }
      footer={
        <>
          <Button
            label={
              keptIds.length === 0
                ? `Choose up to ${MAX_KEPT_COUNT}`
                : `Keep ${keptIds.length} and archive ${archivedCount}`
            }
            isDisabled={keptIds.length === 0}
            onPress={archiveOthers}
          />
          <Button
            label="Upgrade to keep all"
            variant="plain"
            size="small"
            onPress={() => navigation.navigate('Upgrade')}
          />
        </>
      }
    >
      <ScreenList
        data={projects}
        extraData={selectedIds}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === projects.length - 1}>
            <ProjectChoice project={item} isKept={keptIds.includes(item.id)} onToggle={() => toggleProject(item.id)} />
          </CardSlice>
        )}
      />
    </Screen>
  );
}
