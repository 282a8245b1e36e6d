import type { Project } from '@daymark/domain';
import { StyleSheet, View } from 'react-native';

import { useProjectHasUnreadComments } from '../../store/comments/unreadComments';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenProject } from '../../hooks/useOpenProject';
import { useProjectSummary } from '../../store/projects/projectHooks';
import type { ProjectSummary } from '../../store/projects/projectSummary';
import { spacing } from '../../theme';
import { ProjectTile } from './ProjectTile';

function describeStatus({ overdueCount, nextTask, completedCount }: ProjectSummary): string {
  if (overdueCount > 0) return `${overdueCount} overdue`;
  if (nextTask) return `Next: ${nextTask.name}`;
  return completedCount > 0 ? 'All done' : 'No tasks yet';
}

export function ProjectRow({ project }: { project: Project }) {
  const openProject = useOpenProject();
  const summary = useProjectSummary(project.id);
  const hasUnreadComments = useProjectHasUnreadComments(project.id);
  const openText = `${summary.openCount} open`;
  const statusText = describeStatus(summary);
  const label = [
    project.name,
    project.shared && 'shared',
    hasUnreadComments && 'unread comments',
    openText,
    statusText,
  ];

  return (
    <Touchable aria-label={label.filter(Boolean).join(', ')} onPress={() => openProject(project.id)} style={styles.row}>
      <ProjectTile name={project.name} color={project.color} />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <View style={styles.name}>
            <Text variant="rowStrong" numberOfLines={2} style={styles.shrinkable}>
              {project.name}
            </Text>
            {project.shared && <Icon name="people" size={15} color="textTertiary" />}
            {hasUnreadComments && <Icon name="chatbubble" size={13} color="accentText" />}
          </View>
          <Text variant="metadataStrong" color="textSecondary">
            {openText}
          </Text>
        </View>
        <Text variant="metadata" color={summary.overdueCount > 0 ? 'danger' : 'textSecondary'} numberOfLines={1}>
          {statusText}
        </Text>
        <ProgressBar label="Progress" fraction={summary.progress} color={project.color} style={styles.progress} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shrinkable: { flexShrink: 1 },
  progress: { marginTop: spacing.xs },
});
