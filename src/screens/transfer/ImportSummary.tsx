import { PLAN_LIMITS } from '@daymark/domain';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { SettingsRow } from '../../components/SettingsRow';
import { formatCount } from '../../format';
import type { ImportPlan } from '../../store/transfer/planImport';
import { OmissionsCard } from './OmissionsCard';

const COUNT_ROWS: { entity: keyof ImportPlan['counts']; label: string; icon: IconName }[] = [
  { entity: 'task', label: 'Tasks', icon: 'checkbox-outline' },
  { entity: 'project', label: 'Projects', icon: 'albums-outline' },
  { entity: 'checklistItem', label: 'Checklist items', icon: 'list-outline' },
  { entity: 'comment', label: 'Comments', icon: 'chatbubble-outline' },
  { entity: 'category', label: 'Categories', icon: 'pricetag-outline' },
  { entity: 'label', label: 'Labels', icon: 'pricetags-outline' },
  { entity: 'template', label: 'Templates', icon: 'duplicate-outline' },
];

const MAX_LISTED_PROJECT_COUNT = 5;

function formatProjectNames(names: string[]): string {
  const unlistedCount = names.length - MAX_LISTED_PROJECT_COUNT;
  return names.slice(0, MAX_LISTED_PROJECT_COUNT).join(', ') + (unlistedCount > 0 ? ` and ${unlistedCount} more` : '');
}

/** The preview before an import and the summary after it. */
export function ImportSummary({ plan, isDone }: { plan: ImportPlan; isDone: boolean }) {
  const { counts, duplicateTaskCount, planLimitedProjectNames } = plan;
  const archivedCountText = formatCount(planLimitedProjectNames.length, 'project');
  return (
    <>
      {planLimitedProjectNames.length > 0 && (
        <Banner
          tone="warning"
          icon="archive-outline"
          title={`${archivedCountText} ${isDone ? 'arrived' : 'will arrive'} archived`}
          message={
            `The free plan has ${PLAN_LIMITS.freeActiveProjectCount} active projects. You can read these in the archive, ` +
            `and restore them when you upgrade: ${formatProjectNames(planLimitedProjectNames)}.`
          }
        />
      )}
      {plan.isOwnExport && !isDone && (
        <Banner
          tone="warning"
          message="This export is from your own account. Anything you still have will be there twice."
        />
      )}
      {duplicateTaskCount > 0 && (
        <Banner message={`Skipping ${formatCount(duplicateTaskCount, 'task')} that you imported before.`} />
      )}
      <Card header={{ title: isDone ? 'Added' : 'Will be added', color: 'teal' }} hasSeparators>
        {COUNT_ROWS.filter(({ entity }) => counts[entity] > 0).map(({ entity, label, icon }) => (
          <SettingsRow key={entity} label={label} icon={icon} value={counts[entity].toLocaleString()} />
        ))}
      </Card>
      <OmissionsCard omissions={plan.omissions} />
    </>
  );
}
