export interface BackgroundTask {
  /** Call once at start-up. The system runs `handler` periodically, also when no screen is mounted. */
  setHandler(handler: () => Promise<void>): void;
}
