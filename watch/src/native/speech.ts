import { ResultCode, startActivityAsync } from 'expo-intent-launcher';
import { z } from 'zod';

import type { SpeechResult } from '../services';

const RESULTS_EXTRA = 'android.speech.extra.RESULTS';
const extraSchema = z.object({ [RESULTS_EXTRA]: z.array(z.string()) });

/** Uses the recognition activity, because many watches have no `SpeechRecognizer` service. It needs no permission. */
export async function recognizeSpeech(): Promise<SpeechResult> {
  const result = await startActivityAsync('android.speech.action.RECOGNIZE_SPEECH', {
    extra: { 'android.speech.extra.LANGUAGE_MODEL': 'free_form', 'android.speech.extra.PROMPT': 'What’s the task?' },
  }).catch(() => undefined);
  if (!result) return 'unavailable';

  const transcript = extraSchema.safeParse(result.extra).data?.[RESULTS_EXTRA][0]?.trim();
  return result.resultCode === ResultCode.Success && transcript ? { transcript } : 'canceled';
}
