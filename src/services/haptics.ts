export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  playFeedback(kind: HapticKind): void;
}
