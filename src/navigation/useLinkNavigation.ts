import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useDeviceRuntime } from '../hooks/useDeviceRuntime';
import { useServices } from '../services/ServicesContext';
import type { AppLink } from '../store/capture/links';

function getLinkRoute(link: AppLink): { name: keyof ReactNavigation.RootParamList; params: object } {
  switch (link.kind) {
    case 'task':
      return { name: 'TaskDetail', params: { taskId: link.taskId } };
    case 'invitation':
      return { name: 'Invitation', params: { code: link.code } };
    case 'quickAdd':
      return { name: 'QuickAdd', params: { text: link.text, source: link.source, shouldDictate: link.shouldDictate } };
  }
}

/** Opens links and tapped notifications, including the one that launched the app. */
export function useLinkNavigation(): void {
  const runtime = useDeviceRuntime();
  const { captureSources } = useServices();
  const navigation = useNavigation();
  const link = useStore(runtime.pendingLinkStore, (state) => state.link);

  useEffect(() => captureSources.subscribeToLinks((url) => runtime.openLink(url)), [captureSources, runtime]);

  useEffect(() => {
    if (!link) return;
    runtime.pendingLinkStore.setState({ link: undefined });
    const { name, params } = getLinkRoute(link);
    const currentRoute = navigation.getState()?.routes.at(-1);
    const isOpen = currentRoute?.name === name && JSON.stringify(currentRoute.params) === JSON.stringify(params);
    // A push keeps whatever was typed on the current screen.
    if (!isOpen) navigation.dispatch(StackActions.push(name, params));
  }, [link, navigation, runtime]);
}
