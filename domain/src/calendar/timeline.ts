import type { CalendarEntry } from './calendarDays';

const MINUTES_PER_DAY = 1440;

/** A shorter task, or one without an estimate, is drawn this long so that it stays readable and tappable. */
export const MIN_BLOCK_DURATION_MIN = 30;

export interface TimelineBlock {
  entry: CalendarEntry;
  /** Minutes after midnight. */
  startMin: number;
  endMin: number;
  columnIndex: number;
  /** The number of columns in this block's group of transitively overlapping blocks. */
  columnCount: number;
}

export function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function createBlock(entry: CalendarEntry, time: string): TimelineBlock {
  const startMin = Math.min(getMinuteOfDay(time), MINUTES_PER_DAY - MIN_BLOCK_DURATION_MIN);
  const durationMin = Math.max(entry.task.timeNeededMin ?? 0, MIN_BLOCK_DURATION_MIN);
  return { entry, startMin, endMin: Math.min(startMin + durationMin, MINUTES_PER_DAY), columnIndex: 0, columnCount: 1 };
}

function groupOverlappingBlocks(sortedBlocks: TimelineBlock[]): TimelineBlock[][] {
  const groups: TimelineBlock[][] = [];
  let groupEndMin = 0;
  for (const block of sortedBlocks) {
    if (block.startMin >= groupEndMin) groups.push([]);
    groups.at(-1)?.push(block);
    groupEndMin = Math.max(groupEndMin, block.endMin);
  }
  return groups;
}

/** Puts each block in the first column that is free at its start. */
function assignColumns(group: TimelineBlock[]): TimelineBlock[] {
  const columnEndMinutes: number[] = [];
  const blocks = group.map((block) => {
    const freeIndex = columnEndMinutes.findIndex((endMin) => endMin <= block.startMin);
    const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[columnIndex] = block.endMin;
    return { ...block, columnIndex };
  });
  return blocks.map((block) => ({ ...block, columnCount: columnEndMinutes.length }));
}

/** Positions one day's timed entries. A block starts at its deadline's time and ends by midnight. */
export function layOutTimeline(entries: readonly CalendarEntry[]): TimelineBlock[] {
  const blocks = entries
    .flatMap((entry) => (entry.time === null ? [] : [createBlock(entry, entry.time)]))
    .sort((first, second) => first.startMin - second.startMin || second.endMin - first.endMin);
  return groupOverlappingBlocks(blocks).flatMap(assignColumns);
}
