import { COLOR_NAMES, type ColorName } from '@daymark/domain';

/** Cycles through the palette, so that consecutive records get different colours. */
export function getColorByIndex(index: number): ColorName {
  return COLOR_NAMES[index % COLOR_NAMES.length] ?? 'slate';
}
