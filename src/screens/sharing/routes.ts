import { type RouteTable, SLIDE_UP_OPTIONS } from '../../navigation/routeTable';
import type { ReceivedInvitation } from '../../store/sharing/invitationHooks';
import { InvitationScreen } from './InvitationScreen';

export type SharingParamList = {
  /** Without parameters, the screen asks for a code. */
  Invitation: { code?: string; invitation?: ReceivedInvitation } | undefined;
};

export const sharingRoutes: RouteTable<SharingParamList> = {
  Invitation: { component: InvitationScreen, options: SLIDE_UP_OPTIONS },
};
