import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';

import { durationsMs } from '../../theme';
import type { TaskSection } from './listItems';

interface Snapshot {
  sections: readonly TaskSection[];
  /** When each toggled task's row has finished its animation, by task id. */
  endTimes: ReadonlyMap<string, number>;
}

const ANIMATION_MS = durationsMs.completionDelay + durationsMs.normal;

function removeTask({ sections, endTimes }: Snapshot, taskId: string, isDeparted: boolean): Snapshot | null {
  const remainingEndTimes = new Map([...endTimes].filter(([id]) => id !== taskId));
  if (remainingEndTimes.size === 0) return null;
  const withoutTask = (section: TaskSection) => ({
    ...section,
    tasks: section.tasks.filter(({ id }) => id !== taskId),
  });
  return { sections: isDeparted ? sections.map(withoutTask) : sections, endTimes: remainingEndTimes };
}

/**
 * A completion is saved on the tap, which takes the task out of `sections` at once. After `deferRemoval`, the
 * previous sections stay on screen until the task's row has shown the change and collapsed.
 */
export function useDeferredSections(sections: readonly TaskSection[]) {
  const [snapshot, setSnapshot] = useState<Snapshot | null>(null);
  const latestSections = useRef(sections);
  useLayoutEffect(() => {
    latestSections.current = sections;
  });

  const deferRemoval = useCallback((taskId: string) => {
    const displayedSections = latestSections.current;
    const endTime = performance.now() + ANIMATION_MS;
    setSnapshot((current) => ({
      sections: current?.sections ?? displayedSections,
      endTimes: new Map(current?.endTimes).set(taskId, endTime),
    }));
  }, []);

  /** True when the task has left the section that still displays it. */
  function isDeparting(taskId: string): boolean {
    if (!snapshot?.endTimes.has(taskId)) return false;
    const findSectionKey = (list: readonly TaskSection[]) =>
      list.find((section) => section.tasks.some(({ id }) => id === taskId))?.key;
    return findSectionKey(sections) !== findSectionKey(snapshot.sections);
  }

  const [nextTaskId, nextEndTime] = [...(snapshot?.endTimes ?? [])][0] ?? [];
  const isNextDeparting = nextTaskId !== undefined && isDeparting(nextTaskId);
  useEffect(() => {
    if (nextTaskId === undefined || nextEndTime === undefined) return;
    const timer = setTimeout(
      () => setSnapshot((current) => current && removeTask(current, nextTaskId, isNextDeparting)),
      nextEndTime - performance.now(),
    );
    return () => clearTimeout(timer);
  }, [nextTaskId, nextEndTime, isNextDeparting]);

  return { displayedSections: snapshot?.sections ?? sections, deferRemoval, isDeparting };
}
