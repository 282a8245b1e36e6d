import { type BillingPeriod, type PaidPlan, paidPlanSchema, PLAN_LIMITS, seatCountSchema } from '@daymark/domain';
import { FormikProvider, useFormik } from 'formik';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { createValidator } from '../../components/form/createValidator';
import { Screen } from '../../components/screen/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routeTable';
import { type PlanSummary, usePlan } from '../../store/plans/usePlan';
import { usePlanOffers } from '../../store/plans/usePlanOffers';
import { spacing, useIsLargeText } from '../../theme';
import { PlanOption } from './PlanOption';
import { describeUpgradeReason, type UpgradeReason } from './planText';
import { findOffer, formatMonthlyPrice, formatTotalPrice, getYearlySavingPercent } from './pricing';
import type { UpgradeParamList } from './routes';
import { SeatCountField } from './SeatCountField';
import { useCheckout } from './useCheckout';

const TITLE = 'Room for more';

interface Order {
  plan: PaidPlan;
  period: BillingPeriod;
  seatCount: string;
}

function createSeatFieldSchema(memberCount: number) {
  const message = `Your team has ${memberCount} members.`;
  return z.string().transform(Number).pipe(seatCountSchema.min(memberCount, message));
}

/** True when buying `order` would change nothing. A seat in another's team already includes everything. */
function isOrderRedundant(order: Order, { account, plan }: PlanSummary): boolean {
  if (plan === 'team' && account.team?.id !== account.id) return true;
  if (order.plan !== plan || account.subscriptionStatus !== 'active') return false;
  const hasSamePeriod = account.billingPeriod === 'none' || account.billingPeriod === order.period;
  return hasSamePeriod && (plan !== 'team' || Number(order.seatCount) === account.seats);
}

function UpgradeForm({ summary, reason }: { summary: PlanSummary; reason?: UpgradeReason }) {
  const { account, plan: currentPlan } = summary;
  const { offers, isLoading, failure, reload } = usePlanOffers();
  const { runningStep, refusal, purchasePlan, restorePurchases } = useCheckout();
  const minSeatCount = Math.max(PLAN_LIMITS.minTeamSeats, account.memberIds.length);
  const seatFieldSchema = createSeatFieldSchema(account.memberIds.length);

  const form = useFormik<Order>({
    initialValues: {
      plan: reason === 'team' || currentPlan === 'team' ? 'team' : 'premium',
      period: account.billingPeriod === 'none' ? 'yearly' : account.billingPeriod,
      seatCount: String(Math.max(minSeatCount, account.seats)),
    },
    validate: (order) =>
      order.plan === 'team' ? createValidator(z.object({ seatCount: seatFieldSchema }))(order) : {},
    onSubmit: ({ plan, period, seatCount }) =>
      purchasePlan(plan, period, plan === 'team' ? Number(seatCount) : undefined),
  });
  const order = form.values;
  const offer = findOffer(offers, order.plan, order.period);
  const seatCount = order.plan === 'team' ? seatFieldSchema.safeParse(order.seatCount).data : 1;
  const savingPercent = getYearlySavingPercent(offers, order.plan);
  const yearlyLabel = useIsLargeText() || savingPercent <= 0 ? 'Yearly' : `Yearly · save ${savingPercent}%`;
  const isRedundant = isOrderRedundant(order, summary);
  const continueLabel = offer && seatCount ? `Continue · ${formatTotalPrice(offer, seatCount)}` : 'Continue';

  function renderPaidOption(plan: PaidPlan) {
    const planOffer = findOffer(offers, plan, order.period);
    return (
      <PlanOption
        key={plan}
        plan={plan}
        price={planOffer && formatMonthlyPrice(planOffer)}
        isCurrent={plan === currentPlan}
        isSelected={plan === order.plan}
        onSelect={() => void form.setFieldValue('plan', plan)}
      >
        {plan === 'team' && order.plan === 'team' && <SeatCountField minCount={minSeatCount} />}
      </PlanOption>
    );
  }

  return (
    <Screen
      title={TITLE}
      leading="close"
      subtitle={<Text color="textSecondary">{describeUpgradeReason(reason, summary)}</Text>}
      headerContent={
        <SegmentedControl
          label="Billing period"
          options={[
            { value: 'monthly', label: 'Monthly' },
            { value: 'yearly', label: yearlyLabel },
          ]}
          value={order.period}
          onChange={(period) => void form.setFieldValue('period', period)}
          style={styles.periods}
        />
      }
      footer={
        <>
          <View style={styles.messages}>
            {refusal && <Banner isInline tone="error" message={refusal} />}
            {!offer && <FailureBanner failure={failure} onRetry={reload} />}
          </View>
          <Button
            label={isRedundant ? 'This is your plan' : continueLabel}
            isLoading={runningStep === 'purchase' || (isLoading && !offer)}
            isDisabled={!offer || isRedundant || runningStep === 'restore'}
            onPress={form.submitForm}
          />
          <Button
            label="Restore purchases"
            variant="plain"
            size="small"
            isLoading={runningStep === 'restore'}
            isDisabled={runningStep === 'purchase'}
            onPress={restorePurchases}
          />
        </>
      }
    >
      <FormikProvider value={form}>
        <View role="radiogroup" aria-label="Plan">
          {paidPlanSchema.options.map(renderPaidOption)}
        </View>
      </FormikProvider>
      <PlanOption plan="free" isCurrent={currentPlan === 'free'} />
    </Screen>
  );
}

export function UpgradeScreen({ route }: ScreenProps<UpgradeParamList, 'Upgrade'>) {
  const summary = usePlan();
  if (summary) return <UpgradeForm summary={summary} reason={route.params?.reason} />;
  return (
    <Screen title={TITLE} leading="close">
      <SkeletonRows />
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { marginBottom: -spacing.xs },
  messages: { gap: spacing.xs, marginBottom: spacing.xs },
});
