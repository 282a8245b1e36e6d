/** Mounted once while a user is signed in, with access to the workspace, navigation and overlays. */
export function SignedInEffects() {
  return null;
}
