import { Directory, File, Paths } from 'expo-file-system';
import { z } from 'zod';

import type { QueuedCapture } from '../captureSources';

/** plugins/swift/AddTaskIntent.swift writes one `<id>.json` file here per task. */
const QUEUE_DIRECTORY_NAME = 'capture-queue';

const queuedCaptureSchema = z.object({ id: z.uuid(), text: z.string(), createdAt: z.iso.datetime() });

async function readEntry(file: File): Promise<QueuedCapture[]> {
  try {
    return [queuedCaptureSchema.parse(JSON.parse(await file.text()))];
  } catch (error) {
    console.warn(`Skipped the unreadable capture ${file.name}`, error);
    return [];
  }
}

export async function listQueuedCaptures(): Promise<QueuedCapture[]> {
  const directory = new Directory(Paths.document, QUEUE_DIRECTORY_NAME);
  if (!directory.exists) return [];
  const files = directory
    .list()
    .filter((entry): entry is File => entry instanceof File && entry.name.endsWith('.json'));
  const captures = (await Promise.all(files.map(readEntry))).flat();
  return captures.sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}

export async function removeQueuedCapture(id: string): Promise<void> {
  const file = new File(Paths.document, QUEUE_DIRECTORY_NAME, `${id}.json`);
  if (file.exists) file.delete();
}
