import { getPlanNotice, getTrialDaysLeft, PLAN_LIMITS } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner';
import { formatBytes, formatCount } from '../../format';
import { useCommit } from '../../hooks/useCommit';
import { usePreference } from '../../hooks/usePreference';
import { draftRestorationChoice } from '../../store/plans/projectSelection';
import { usePlan } from '../../store/plans/usePlan';

const { freeActiveProjectCount, freeStorageBytes } = PLAN_LIMITS;

/** The one thing that the user's plan needs from them now, or nothing. */
export function PlanBanner() {
  const navigation = useNavigation();
  const commit = useCommit();
  const summary = usePlan();
  const [dismissedDaysLeft, setDismissedDaysLeft] = usePreference<number | null>('trialNoticeDismissedDaysLeft', null);
  if (!summary) return null;

  const { account, now, mustChooseProjects, restorableProjects } = summary;
  const notice = getPlanNotice(account, now);
  const daysLeft = getTrialDaysLeft(account, now);
  // A dismissed trial notice returns once, for the last day.
  const isTrialNoticeDismissed = dismissedDaysLeft !== null && (daysLeft > 1 || dismissedDaysLeft === 1);

  if (mustChooseProjects) {
    return (
      <Banner
        tone="warning"
        title="You’re on the free plan"
        message={`New tasks go to the Inbox until you choose ${freeActiveProjectCount} projects to keep active.`}
        action={{ label: 'Choose', onPress: () => navigation.navigate('ChooseProjects') }}
      />
    );
  }
  if (notice === 'past_due') {
    return (
      <Banner
        tone="warning"
        icon="card-outline"
        title="Your last payment failed"
        message="Update your payment method to keep your plan."
        action={{ label: 'Manage', onPress: () => navigation.navigate('Subscription') }}
      />
    );
  }
  if (notice === 'trial_ending' && !isTrialNoticeDismissed) {
    return (
      <Banner
        icon="time-outline"
        title={`Your trial ends in ${formatCount(daysLeft, 'day')}`}
        message={`Free has ${freeActiveProjectCount} active projects, ${formatBytes(freeStorageBytes)} and no sharing.`}
        action={{ label: 'Upgrade', onPress: () => navigation.navigate('Upgrade') }}
        onDismiss={() => setDismissedDaysLeft(daysLeft)}
      />
    );
  }
  if (restorableProjects.length === 0) return null;
  return (
    <Banner
      tone="success"
      icon="archive-outline"
      message={`There’s room again for ${formatCount(restorableProjects.length, 'archived project')}.`}
      action={{ label: 'Restore', onPress: () => commit(draftRestorationChoice(restorableProjects, 'active')) }}
      onDismiss={() => commit(draftRestorationChoice(restorableProjects, 'archived'))}
    />
  );
}
