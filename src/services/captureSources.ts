/** Text that the user gave to the voice assistant, possibly while the app was closed. */
export interface QueuedCapture {
  /** A UUID that becomes the task's id, so that processing an entry twice creates one task. */
  id: string;
  text: string;
  createdAt: string;
}

export interface CaptureSources {
  /**
   * Delivers the link that launched the app and each later one. Shared text and home-screen quick actions arrive as
   * `daymark://add` links. Returns the unsubscribe function.
   */
  subscribeToLinks(listener: (url: string) => void): () => void;
  /** Oldest first. An entry stays queued until `removeQueuedCapture`. */
  listQueuedCaptures(): Promise<QueuedCapture[]>;
  removeQueuedCapture(id: string): Promise<void>;
}
