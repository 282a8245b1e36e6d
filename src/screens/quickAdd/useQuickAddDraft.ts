import { useEffect, useState } from 'react';

import type { KeyValueStore } from '../../services/storage';
import { useWorkspace } from '../../store/hooks';
import {
  NEW_TASK_ID,
  readUnsavedText,
  readUnsavedValues,
  writeUnsavedText,
  writeUnsavedValues,
} from '../../store/tasks/unsavedText';
import { appendText, type ChipFields, EMPTY_CHIP_FIELDS, type QuickAddDraft } from './quickAddDraft';
import type { QuickAddParams } from './routes';

/** What the chips may refer to. */
interface AvailableRecords {
  projects: readonly { id: string }[];
  categories: readonly { id: string }[];
}

function createEmptyDraft({ projectId, deadline }: QuickAddParams = {}): QuickAddDraft {
  const pickedFields = { ...EMPTY_CHIP_FIELDS, projectId: projectId ?? null, deadline: deadline ?? null };
  return { text: '', pickedFields, rejectedPhrases: [], source: 'app' };
}

function removeStaleReferences(fields: ChipFields, { projects, categories }: AvailableRecords): ChipFields {
  return {
    ...fields,
    projectId: projects.some(({ id }) => id === fields.projectId) ? fields.projectId : null,
    categoryIds: fields.categoryIds.filter((categoryId) => categories.some(({ id }) => id === categoryId)),
  };
}

/** Stored chip values replace the defaults in `params`. Text that was stored without values takes those defaults. */
function restoreDraft(preferences: KeyValueStore, params: QuickAddParams | undefined, records: AvailableRecords) {
  const values = readUnsavedValues<Omit<QuickAddDraft, 'text'>>(preferences, NEW_TASK_ID);
  const draft = values
    ? { ...values, pickedFields: removeStaleReferences(values.pickedFields, records) }
    : createEmptyDraft(params);
  const text = appendText(readUnsavedText(preferences, NEW_TASK_ID, 'name') ?? '', params?.text ?? '', '\n');
  return { ...draft, text, source: params?.source ?? draft.source };
}

/** A draft without text removes the entries, so that its chips do not replace the next opening screen's defaults. */
function storeDraft(preferences: KeyValueStore, { text, ...values }: QuickAddDraft) {
  writeUnsavedText(preferences, NEW_TASK_ID, 'name', text);
  writeUnsavedValues(preferences, NEW_TASK_ID, text.trim() === '' ? undefined : values);
}

/** The card's state, which is there again if the system ends the app while the card is open. */
export function useQuickAddDraft(params: QuickAddParams | undefined, records: AvailableRecords) {
  const { preferences } = useWorkspace();
  const [draft, setDraft] = useState<QuickAddDraft>(() => restoreDraft(preferences, params, records));

  useEffect(() => storeDraft(preferences, draft), [preferences, draft]);

  // A link can arrive while the card is open. Its text joins what was typed.
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    setDraft({ ...draft, text: appendText(draft.text, params?.text ?? '', '\n') });
  }

  return {
    draft,
    setDraft,
    resetDraft: () => setDraft(createEmptyDraft(params)),
    forgetDraft: () => storeDraft(preferences, createEmptyDraft()),
  };
}
