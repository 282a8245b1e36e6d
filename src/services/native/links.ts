import * as Linking from 'expo-linking';
import * as QuickActions from 'expo-quick-actions';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';

import type { CaptureSources } from '../captureSources';

/** The iOS share extension opens the app with a URL that names the stored share. */
const SHARE_URL_PREFIX = 'daymark://dataUrl=';

function createShareLink(value: Parameters<typeof parseShareIntent>[0]): string | undefined {
  const { text, meta } = parseShareIntent(value, {});
  if (!text) return undefined;
  const sharedText = meta?.title && !text.includes(meta.title) ? `${meta.title} ${text}` : text;
  return `daymark://add?text=${encodeURIComponent(sharedText)}`;
}

/** Android holds a share that created the activity until it is asked for. */
function requestAndroidShare() {
  if (Platform.OS === 'android') ShareIntentModule?.getShareIntent('');
}

export function createLinkSource(): CaptureSources['subscribeToLinks'] {
  let hasDeliveredLaunchAction = false;

  return (listener) => {
    function handleUrl(url: string | null) {
      // expo-linking holds the latest link until it is cleared, so one that arrives while signed out waits for sign-in.
      Linking.clearInitialURL();
      if (url?.startsWith(SHARE_URL_PREFIX)) ShareIntentModule?.getShareIntent(url);
      else if (url) listener(url);
    }

    function handleQuickAction(action: QuickActions.Action | undefined) {
      if (typeof action?.params?.url === 'string') listener(action.params.url);
    }

    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => handleUrl(url)),
      QuickActions.addListener(handleQuickAction),
      AppState.addEventListener('change', (state) => state === 'active' && requestAndroidShare()),
      ShareIntentModule?.addListener('onChange', ({ value }) => {
        const url = createShareLink(value);
        if (url) listener(url);
        void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
      }),
    ];

    handleUrl(Linking.getLinkingURL());
    if (!hasDeliveredLaunchAction) handleQuickAction(QuickActions.initial);
    hasDeliveredLaunchAction = true;
    requestAndroidShare();

    return () => subscriptions.forEach((subscription) => subscription?.remove());
  };
}
