import type { RecordReader, Task } from '@daymark/domain';

import { TextIndex } from './TextIndex';

/** Leaves most of a 60 Hz frame to rendering. */
const SLICE_DURATION_MS = 5;

/** The note, the checklist items and the comments of `task`. */
export function listDetailTexts(task: Task, reader: RecordReader): string[] {
  const texts = task.note === '' ? [] : [task.note];
  for (const item of reader.listTaskChildren('checklistItem', task.id)) if (!item.deleted) texts.push(item.name);
  for (const comment of reader.listTaskChildren('comment', task.id)) if (!comment.deleted) texts.push(comment.body);
  return texts;
}

/** Indexes the text of tasks in time slices, so that neither the first build nor a large pull blocks a frame. */
export class TaskSearchIndex {
  readonly names = new TextIndex();
  readonly details = new TextIndex();
  private readonly staleTaskIds = new Set<string>();
  private timer: ReturnType<typeof setTimeout> | null = null;

  /** `onSliceIndexed` receives the number of tasks that are still waiting. */
  constructor(
    private readonly reader: RecordReader,
    private readonly onSliceIndexed: (staleTaskCount: number) => void,
  ) {}

  /** Queues tasks that were added, changed or removed. They are indexed in the order given. */
  invalidateTasks(taskIds: readonly string[]): void {
    for (const taskId of taskIds) this.staleTaskIds.add(taskId);
    this.scheduleSlice();
  }

  private scheduleSlice(): void {
    if (this.timer === null && this.staleTaskIds.size > 0) this.timer = setTimeout(() => this.indexSlice(), 0);
  }

  private indexSlice(): void {
    const endTime = performance.now() + SLICE_DURATION_MS;
    for (const taskId of this.staleTaskIds) {
      this.staleTaskIds.delete(taskId);
      this.indexTask(taskId);
      if (performance.now() >= endTime) break;
    }
    this.timer = null;
    this.scheduleSlice();
    this.onSliceIndexed(this.staleTaskIds.size);
  }

  private indexTask(taskId: string): void {
    const task = this.reader.getRecord('task', taskId);
    const isSearchable = task !== undefined && !task.deleted;
    this.names.setText(taskId, isSearchable ? task.name : '');
    this.details.setText(taskId, isSearchable ? listDetailTexts(task, this.reader).join('\n') : '');
  }
}
