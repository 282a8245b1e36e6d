import { getPlanEndsAt } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { usePreference } from '../../hooks/usePreference';
import { usePlan } from '../../store/plans/usePlan';

/** Opens Choose projects once for each downgrade on this phone. After that, `PlanBanner` leads there. */
export function useDowngradePrompt(): void {
  const navigation = useNavigation();
  const summary = usePlan();
  const [promptedFor, setPromptedFor] = usePreference<string | null>('downgradePromptedFor', null);
  const downgradedAt = summary?.mustChooseProjects ? getPlanEndsAt(summary.account) : null;

  const showPrompt = useEffectEvent(() => {
    if (downgradedAt === promptedFor) return;
    setPromptedFor(downgradedAt);
    navigation.navigate('ChooseProjects');
  });

  useEffect(() => {
    if (downgradedAt !== null) showPrompt();
  }, [downgradedAt]);
}
