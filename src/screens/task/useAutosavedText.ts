import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { ZodType } from 'zod';

import { useWorkspace } from '../../store/hooks';
import { readUnsavedText, writeUnsavedText } from '../../store/tasks/unsavedText';

interface AutosavedTextOptions {
  recordId: string;
  field: 'name' | 'note';
  savedText: string;
  schema: ZodType<string>;
  /** Returns whether the text was saved. */
  saveText: (text: string) => boolean;
}

const SAVE_DELAY_MS = 600;

/**
 * Saves an input after a pause in typing, on blur, on leaving and on backgrounding. While the user edits, a change from
 * another device does not replace the input's text. Text that cannot be saved is kept for the next visit.
 */
export function useAutosavedText({ recordId, field, savedText, schema, saveText }: AutosavedTextOptions) {
  const { preferences } = useWorkspace();
  const [typedText, setTypedText] = useState(() => readUnsavedText(preferences, recordId, field));
  const unsavedText = useRef(typedText);

  function flushText() {
    if (unsavedText.current === undefined) return;
    const { data: text } = schema.safeParse(unsavedText.current);
    if (text === undefined || (text !== savedText && !saveText(text))) return;
    unsavedText.current = undefined;
    writeUnsavedText(preferences, recordId, field, '');
  }
  const flushLatestText = useEffectEvent(flushText);

  useEffect(() => {
    if (typedText === undefined) return;
    const timer = setTimeout(() => flushLatestText(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedText]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => flushLatestText());
    return () => {
      subscription.remove();
      flushLatestText();
    };
  }, []);

  function onChangeText(text: string) {
    unsavedText.current = text;
    writeUnsavedText(preferences, recordId, field, text);
    setTypedText(text);
  }

  function onBlur() {
    flushText();
    // A blank name cannot be saved and holds nothing to keep, so the saved one returns.
    if (unsavedText.current?.trim()) return;
    unsavedText.current = undefined;
    setTypedText(undefined);
  }

  return {
    inputProps: { value: typedText ?? savedText, onChangeText, onBlur },
    error: typedText === undefined ? undefined : schema.safeParse(typedText).error?.issues[0]?.message,
    flushText,
  };
}
