export interface GoogleSignIn {
  /** False when the build has no Google client id. */
  isConfigured: boolean;
  /** Resolves to `null` when the user cancels. */
  requestIdToken(): Promise<string | null>;
}
