import type { TagSummary } from '@daymark/domain';
import { useMemo } from 'react';

import { useDeviceZone, useOpenProjectTasks, useReader, useRecords, useToday, useWorkspace } from '../hooks';
import { type ProjectSummary, summarizeProject } from './projectSummary';
import { sortByName } from './sortByName';

export function useProjectSummary(projectId: string): ProjectSummary {
  const openTasks = useOpenProjectTasks(projectId);
  const completedCount = useReader((reader) => reader.countCompletedProjectTasks(projectId));
  const today = useToday();
  const zone = useDeviceZone();
  return useMemo(
    () => summarizeProject(openTasks, completedCount, today, zone),
    [openTasks, completedCount, today, zone],
  );
}

/** The labels on the user's projects, those of other members included, by name. */
export function useProjectLabels(): TagSummary[] {
  const { reader } = useWorkspace();
  const ownLabels = useRecords('label');
  const projects = useRecords('project');
  return useMemo(() => {
    const usedIds = new Set(projects.flatMap((project) => project.labelIds));
    const otherLabels = projects
      .flatMap((project) => project.labels)
      .filter((label) => !reader.getRecord('label', label.id));
    const labelsById = new Map([...ownLabels, ...otherLabels].map((label) => [label.id, label]));
    return sortByName([...usedIds].flatMap((id) => labelsById.get(id) ?? []));
  }, [ownLabels, projects, reader]);
}
