/** File systems allow 255 bytes; the remainder is for the extension. */
const MAX_STEM_BYTES = 220;

/**
 * Path separators, control characters, the quote that the iOS uploader does not escape in its multipart header, and
 * the characters that expo-file-system leaves unencoded and `java.net.URI` then rejects on Android.
 */
const UNSAFE_CHARACTERS = /[/\\"\p{Cc}[\]^|]/gu;

/** A name that is valid on disk, keeps the extension, and cannot leave its directory. */
export function toSafeFileName(fileName: string): string {
  const safeName = fileName.replace(UNSAFE_CHARACTERS, '_').replace(/^\.+/, '');
  const extension = /\.[A-Za-z0-9]{1,16}$/.exec(safeName)?.[0] ?? '';
  const stemCharacters = [...safeName.slice(0, safeName.length - extension.length)].slice(0, MAX_STEM_BYTES);

  const encoder = new TextEncoder();
  while (encoder.encode(stemCharacters.join('')).length > MAX_STEM_BYTES) stemCharacters.pop();
  return (stemCharacters.join('') || 'file') + extension;
}
