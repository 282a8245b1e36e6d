import type { KeyValueStore } from '../../services/storage';

// Text that has been typed but is not in a record yet. It stays on this phone, and survives leaving and a restart.

export const UNSAVED_TEXT_FIELDS = ['name', 'note', 'newChecklistItem', 'comment'] as const;
export type UnsavedTextField = (typeof UNSAVED_TEXT_FIELDS)[number];

function getKey(recordId: string, field: UnsavedTextField): string {
  return `unsavedText:${recordId}:${field}`;
}

export function readUnsavedText(preferences: KeyValueStore, recordId: string, field: UnsavedTextField) {
  return preferences.getString(getKey(recordId, field));
}

/** Blank `text` removes the entry. */
export function writeUnsavedText(preferences: KeyValueStore, recordId: string, field: UnsavedTextField, text: string) {
  try {
    if (text.trim() === '') preferences.removeKey(getKey(recordId, field));
    else preferences.setString(getKey(recordId, field), text);
  } catch {
    // The phone's storage is full. The text stays in its input, and saving it reports the failure.
  }
}
