import { useState } from 'react';

import type { ScreenProps } from '../../navigation/routeTable';
import { InvitationCodeForm } from './InvitationCodeForm';
import { InvitationDetails } from './InvitationDetails';
import type { SharingParamList } from './routes';

export function InvitationScreen({ route }: ScreenProps<SharingParamList, 'Invitation'>) {
  const [{ invitation, code }, setState] = useState(route.params ?? {});
  if (invitation) return <InvitationDetails invitation={invitation} code={code} />;
  return (
    <InvitationCodeForm
      initialCode={code}
      onFound={(foundInvitation, foundCode) => setState({ invitation: foundInvitation, code: foundCode })}
    />
  );
}
