import { z } from 'zod';

import { LIMITS } from './limits';

// Forms display the messages in this file, so they are written for users.

/** With the `u` flag a surrogate pair is one code point, so the range matches only lone surrogates. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

/** PostgreSQL rejects NUL in `text` and lone surrogates in `jsonb`. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE.test(text);
}

function isWithinCodePointLimit(text: string, maxLength: number): boolean {
  return text.length <= maxLength || (text.length <= maxLength * 2 && [...text].length <= maxLength);
}

export function createTextSchema(maxLength: number, baseSchema = z.string()) {
  return baseSchema
    .refine(isStorableText, 'Remove the characters that can’t be saved.')
    .refine(
      (text) => isWithinCodePointLimit(text, maxLength),
      `Use ${maxLength.toLocaleString('en')} characters or fewer.`,
    );
}

export function createNameSchema(maxLength: number) {
  return createTextSchema(maxLength, z.string().trim().min(1, 'Enter a name.'));
}

export const idSchema = z.uuid().toLowerCase();

/** The bounds keep every stored date at four year digits in every time zone. */
function isSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '9000';
}
const YEAR_MESSAGE = 'Choose a date between the years 1900 and 8999.';

/** `YYYY-MM-DD`, independent of any time zone. */
export const calendarDateSchema = z.iso.date({ abort: true }).refine(isSupportedYear, YEAR_MESSAGE);

/** In a valid instant, only `toISOString` form ends in three fraction digits and `Z`. */
const NORMALIZED_INSTANT_END = /\.\d{3}Z$/;

/** Normalised to `toISOString` form, so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((instant) => (NORMALIZED_INSTANT_END.test(instant) ? instant : new Date(instant).toISOString()))
  .refine(isSupportedYear, YEAR_MESSAGE);

export const deadlineSchema = z.union([calendarDateSchema, instantSchema], 'Choose a valid date.');

const TIME_NEEDED_MESSAGE = 'Choose between 1 minute and 24 hours.';
export const timeNeededSchema = z
  .int(TIME_NEEDED_MESSAGE)
  .min(1, TIME_NEEDED_MESSAGE)
  .max(LIMITS.timeNeededMin, TIME_NEEDED_MESSAGE);

/** ISO weekday: 1 is Monday, 7 is Sunday. */
export const weekdaySchema = z.int().min(1).max(7);

/** Checks the syntax only: `applyChange` rejects an IANA name that its context does not know. */
export const timeZoneSchema = z.string().regex(/^[\w+\-/]{1,64}$/, 'Choose a known time zone.');

export const COLOR_NAMES = ['amber', 'teal', 'blue', 'coral', 'green', 'rose', 'violet', 'slate'] as const;
export const colorNameSchema = z.enum(COLOR_NAMES);
export type ColorName = z.infer<typeof colorNameSchema>;

/** A fractional index. The empty default sorts first, where `createdAt` decides the order. */
export const sortKeySchema = z.string().regex(/^[0-9A-Za-z]{0,1000}$/);

export const tagIdsSchema = z.array(idSchema).max(LIMITS.tagsPerRecord);
export const taskNameSchema = createNameSchema(LIMITS.taskNameLength);
export const noteSchema = createTextSchema(LIMITS.noteLength);
export const projectNameSchema = createNameSchema(LIMITS.projectNameLength);
export const tagNameSchema = createNameSchema(LIMITS.tagNameLength);
export const templateNameSchema = createNameSchema(LIMITS.templateNameLength);
export const displayNameSchema = createNameSchema(LIMITS.displayNameLength);
export const commentBodySchema = createTextSchema(LIMITS.commentLength);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Enter a valid e-mail address.')
  .check(z.email('Enter a valid e-mail address.'));

export const newPasswordSchema = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use 200 characters or fewer.');

/** The columns that sync maintains on every record. */
export const syncMetadataSchema = z.object({
  id: idSchema,
  scopeId: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** Sparse: a field that was never edited has the time `createdAt`. */
  fieldUpdatedAt: z.record(z.string(), instantSchema),
  deleted: z.boolean(),
});
export type SyncMetadata = z.infer<typeof syncMetadataSchema>;

export const MAILED_CODE_LENGTH = 8;

/** A reset or verification code, typed or pasted in any case. */
export const mailedCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .length(MAILED_CODE_LENGTH, `Enter the ${MAILED_CODE_LENGTH} characters from the e-mail.`);

export const PAIRING_CODE_LENGTH = 6;

/** The code that a watch displays, typed in any case and with any spaces. */
export const pairingCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, '').toUpperCase())
  .length(PAIRING_CODE_LENGTH, `Enter the ${PAIRING_CODE_LENGTH} characters on your watch.`);
