import type { BillingPeriod, PaidPlan } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useOverlay } from '../../components/overlay/useOverlay';
import { formatCount } from '../../format';
import { useCommit } from '../../hooks/useCommit';
import type { PurchaseOutcome, RestoreOutcome } from '../../services/billing';
import { describeFailure } from '../../store/failure';
import { useWorkspace } from '../../store/hooks';
import { draftRestorationChoice, selectRestorableProjects } from '../../store/plans/projectSelection';
import { useBilling } from '../../store/plans/useBilling';
import { PLAN_NAMES } from './planText';

type CheckoutStep = 'purchase' | 'restore';

const REFUSAL_MESSAGES = {
  canceled: 'Checkout was cancelled. You haven’t been charged.',
  declined: 'The payment didn’t go through, and you haven’t been charged. Check your payment method and try again.',
  store_unavailable: 'This version of Daymark has no store, so plans can’t be bought or restored here.',
  nothing_to_restore: 'There’s no earlier purchase to restore for this account.',
};

/** A success returns to the previous screen. Anything else stays, with `refusal` worded for the user. */
export function useCheckout() {
  const navigation = useNavigation();
  const billing = useBilling();
  const workspace = useWorkspace();
  const commit = useCommit();
  const { confirm, showToast } = useOverlay();
  const [runningStep, setRunningStep] = useState<CheckoutStep>();
  const [refusal, setRefusal] = useState<string>();

  async function offerProjectRestoration(): Promise<void> {
    const projects = selectRestorableProjects(workspace.reader.listRecords('project'), workspace.userId);
    if (projects.length === 0) return;
    const isConfirmed = await confirm({
      title: `Restore ${formatCount(projects.length, 'archived project')}?`,
      message: 'Your plan now has room for what the free plan archived.',
      confirmLabel: 'Restore',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) commit(draftRestorationChoice(projects, 'active'));
  }

  async function runStep(
    step: CheckoutStep,
    successMessage: string,
    callStore: () => Promise<PurchaseOutcome | RestoreOutcome>,
  ): Promise<void> {
    setRunningStep(step);
    setRefusal(undefined);
    try {
      const outcome = await callStore();
      if (outcome !== 'purchased' && outcome !== 'restored') return setRefusal(REFUSAL_MESSAGES[outcome]);
      // The screen underneath must see the new plan when it reappears.
      const hasSynced = await workspace.requestSync();
      if (navigation.isFocused()) navigation.goBack();
      showToast(successMessage);
      if (hasSynced) await offerProjectRestoration();
    } catch (error) {
      setRefusal(describeFailure(error).message);
    } finally {
      setRunningStep(undefined);
    }
  }

  return {
    runningStep,
    refusal,
    purchasePlan: (plan: PaidPlan, period: BillingPeriod, seatCount?: number) =>
      runStep('purchase', `You’re on ${PLAN_NAMES[plan]}`, () => billing.purchasePlan(plan, period, seatCount)),
    restorePurchases: () => runStep('restore', 'Purchase restored', () => billing.restorePurchases()),
  };
}
