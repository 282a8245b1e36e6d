import { useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { useOverlay } from '../../components/overlay/useOverlay';
import { Screen } from '../../components/screen/Screen';
import { SettingsRow } from '../../components/SettingsRow';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useAsyncAction } from '../../store/hooks';
import { useBilling } from '../../store/plans/useBilling';
import { usePlan } from '../../store/plans/usePlan';
import { PlanCard } from './PlanCard';

export function SubscriptionScreen() {
  const navigation = useNavigation();
  const billing = useBilling();
  const { confirm } = useOverlay();
  const summary = usePlan();

  const { runAction, isRunning, failure } = useAsyncAction(async () => {
    const { managementUrl } = await billing.getStatus();
    if (managementUrl !== null) return Linking.openURL(managementUrl);
    const message =
      summary?.account.billingPeriod === 'none'
        ? 'Your plan is paid by invoice. To change how you pay, or to cancel, use the contact on your latest invoice.'
        : 'Change how you pay, or cancel, in the store where you subscribed. You keep your plan until the paid period ends.';
    void confirm({ title: 'Payment and cancellation', message, confirmLabel: 'OK', cancelLabel: null });
  });

  return (
    <Screen title="Subscription">
      {summary?.account.subscriptionStatus === 'past_due' && (
        <Banner
          tone="warning"
          icon="card-outline"
          message="Your last payment failed. You keep your plan while you update your payment method."
        />
      )}
      {summary ? <PlanCard summary={summary} /> : <SkeletonRows rowCount={2} />}
      <Card hasSeparators>
        <SettingsRow
          icon="swap-horizontal-outline"
          label="Change plan"
          onPress={() => navigation.navigate('Upgrade')}
        />
        {summary?.account.subscriptionPlan && (
          <SettingsRow icon="card-outline" label="Payment and cancellation" isLoading={isRunning} onPress={runAction} />
        )}
        {summary?.plan === 'team' && (
          <SettingsRow icon="people-outline" label="Team and seats" onPress={() => navigation.navigate('Team')} />
        )}
      </Card>
      {failure && <Banner tone="error" message={failure.message} action={{ label: 'Retry', onPress: runAction }} />}
    </Screen>
  );
}
