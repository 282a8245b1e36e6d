import type { Route } from '../http/defineRoute';
import { memberRoutes } from './memberRoutes';
import { receivedInvitationRoutes } from './receivedInvitationRoutes';
import { sentInvitationRoutes } from './sentInvitationRoutes';

export const sharingRoutes: Route[] = [...memberRoutes, ...sentInvitationRoutes, ...receivedInvitationRoutes];
