import { readJson } from '../../db/jsonStore';
import type { LocalFile } from '../../services/files';
import type { KeyValueStore } from '../../services/storage';

// Input that is not in a record yet. It stays on this phone, and survives leaving and a restart.

export const UNSAVED_TEXT_FIELDS = ['name', 'note', 'newChecklistItem', 'comment'] as const;
export type UnsavedTextField = (typeof UNSAVED_TEXT_FIELDS)[number];

/** Takes the place of a record's id for the task that quick add has not saved yet. */
export const NEW_TASK_ID = 'newTask';

function getKey(recordId: string, field: UnsavedTextField | 'commentFiles' | 'values'): string {
  return `unsavedText:${recordId}:${field}`;
}

export function readUnsavedText(preferences: KeyValueStore, recordId: string, field: UnsavedTextField) {
  return preferences.getString(getKey(recordId, field));
}

function writeEntry(preferences: KeyValueStore, key: string, value: string | undefined) {
  try {
    if (value === undefined) preferences.removeKey(key);
    else preferences.setString(key, value);
  } catch {
    // The phone's storage is full. The value stays in its input, and saving it reports the failure.
  }
}

/** Blank `text` removes the entry. */
export function writeUnsavedText(preferences: KeyValueStore, recordId: string, field: UnsavedTextField, text: string) {
  writeEntry(preferences, getKey(recordId, field), text.trim() === '' ? undefined : text);
}

export function readUnsavedFiles(preferences: KeyValueStore, taskId: string): LocalFile[] {
  return JSON.parse(preferences.getString(getKey(taskId, 'commentFiles')) ?? '[]');
}

export function writeUnsavedFiles(preferences: KeyValueStore, taskId: string, files: readonly LocalFile[]) {
  writeEntry(preferences, getKey(taskId, 'commentFiles'), files.length === 0 ? undefined : JSON.stringify(files));
}

export function readUnsavedValues<Values>(preferences: KeyValueStore, formId: string): Values | undefined {
  return readJson<Values>(preferences, getKey(formId, 'values'));
}

/** `undefined` removes the entry. */
export function writeUnsavedValues(preferences: KeyValueStore, formId: string, values: object | undefined) {
  writeEntry(preferences, getKey(formId, 'values'), values && JSON.stringify(values));
}
