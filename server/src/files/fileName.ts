import { extname } from 'node:path';

/** The longest name that phones' file systems accept. */
const MAX_FILE_NAME_BYTES = 255;
const MAX_EXTENSION_LENGTH = 16;
const MIME_PATTERN = /^[\w.+-]{1,100}\/[\w.+-]{1,100}$/;

/** Cuts between code points. */
function truncateToBytes(text: string, maxBytes: number): string {
  return text.slice(0, new TextEncoder().encodeInto(text, new Uint8Array(maxBytes)).read);
}

/** A name that is readable, keeps its extension, and is safe as one path segment on any device. */
export function sanitizeFileName(fileName: string): string {
  const safeName = fileName
    .normalize('NFC')
    .replace(/[/\\]/g, '-')
    // Control characters, lone surrogates, and the direction marks that can disguise an extension.
    .replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu, '')
    .trim();
  if (/^\.*$/.test(safeName)) return 'File';
  const extension = extname(safeName).length <= MAX_EXTENSION_LENGTH ? extname(safeName) : '';
  const stem = safeName.slice(0, safeName.length - extension.length);
  return truncateToBytes(stem, MAX_FILE_NAME_BYTES - Buffer.byteLength(extension)) + extension;
}

export function sanitizeMime(mime: string): string {
  return MIME_PATTERN.test(mime) ? mime.toLowerCase() : 'application/octet-stream';
}
