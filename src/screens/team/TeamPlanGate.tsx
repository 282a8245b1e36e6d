import type { Account } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/screen/Screen';
import { SettingsRow, type SettingsRowProps } from '../../components/SettingsRow';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useAccount } from '../../store/hooks';
import { usePlan } from '../../store/plans/usePlan';

export type Team = NonNullable<Account['team']>;

export interface TeamOffer {
  heading: string;
  features: Pick<SettingsRowProps, 'icon' | 'label' | 'description'>[];
}

interface TeamPlanGateProps {
  title: string;
  offer: TeamOffer;
  children: (team: Team) => ReactNode;
}

/** Renders `children` on the team plan, and otherwise what the screen offers and the way to Upgrade. */
export function TeamPlanGate({ title, offer, children }: TeamPlanGateProps) {
  const navigation = useNavigation();
  const team = useAccount()?.team;
  const plan = usePlan()?.plan;
  if (plan === 'team' && team) return children(team);
  if (plan === undefined) {
    return (
      <Screen title={title}>
        <SkeletonRows />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      subtitle={team ? 'Your team’s plan has ended' : 'Part of the Team plan'}
      footer={<Button label="See the Team plan" onPress={() => navigation.navigate('Upgrade', { reason: 'team' })} />}
    >
      <Card header={{ title: offer.heading, color: 'teal' }} hasSeparators>
        {offer.features.map((feature) => (
          <SettingsRow key={feature.label} {...feature} />
        ))}
      </Card>
      <Card>
        <SettingsRow
          label="Invited to a team?"
          description="Join with a code"
          icon="mail-open-outline"
          onPress={() => navigation.navigate('Invitation')}
        />
      </Card>
    </Screen>
  );
}
