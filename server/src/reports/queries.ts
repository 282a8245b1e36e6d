import { runInTransaction } from '../database/transaction';
import type { DatabaseDependencies } from '../dependencies';
import type { ReportFigures } from './schemas';
import type { ReportPeriod } from './weeks';

export interface WeeklyFigures extends ReportFigures {
  /** `null` for unassigned tasks. */
  userId: string | null;
  weekIndex: number;
}

// `width_bucket` turns each date into a week index, so one scan of the tasks serves every week. Index -1 is before
// the period, and the week count ($6) is after it or never. A task is overdue from its week until it is completed.
const WEEKLY_FIGURES_SQL = `
  WITH task_group AS MATERIALIZED (
    SELECT assignee_id, completed_by_id,
      coalesce(width_bucket(completed_at, $3::timestamptz[]) - 1, $6) AS completed_week,
      coalesce(width_bucket(deadline_at, $3::timestamptz[]), width_bucket(deadline_date, $2::date[])) - 1 AS due_week,
      coalesce(deadline_at < $5, deadline_date < $4) AS is_past_due,
      count(*) AS task_count, coalesce(sum(time_needed_min), 0) AS minutes
    FROM records
    WHERE project_id = ANY($1::uuid[]) AND deleted_at IS NULL
      AND (completed_at IS NULL OR greatest(completed_at, deadline_at) >= ($3::timestamptz[])[1]
        OR deadline_date >= ($2::date[])[1])
    GROUP BY 1, 2, 3, 4, 5
  ), figure (user_id, week, completed, overdue, estimated_min, completed_min) AS (
    SELECT completed_by_id, completed_week, task_count, 0::bigint, 0::bigint, minutes FROM task_group
    UNION ALL
    SELECT assignee_id, due_week, 0, 0, minutes, 0 FROM task_group
    UNION ALL
    SELECT assignee_id, week, 0, task_count, 0, 0
    FROM task_group JOIN generate_series(0, $6 - 1) AS week ON week >= due_week AND week < completed_week
    WHERE is_past_due
  )
  SELECT user_id AS "userId", week AS "weekIndex", sum(completed)::int AS completed, sum(overdue)::int AS overdue,
    sum(estimated_min)::int AS "estimatedMin", sum(completed_min)::int AS "completedMin"
  FROM figure WHERE week >= 0 AND week < $6 GROUP BY 1, 2`;

// At the default `parallel_tuple_cost` of 0.1, the planner overestimates the transfer of these narrow rows from workers
// and never scans in parallel. `parallel_setup_cost` still keeps the scan of a small team in one process.
const ALLOW_PARALLEL_SCAN_SQL = 'SET LOCAL parallel_tuple_cost = 0.001';

export async function queryWeeklyFigures(
  dependencies: DatabaseDependencies,
  projectIds: string[],
  { weekStarts, boundaryDates, boundaryInstants, today, now }: ReportPeriod,
): Promise<WeeklyFigures[]> {
  const parameters = [projectIds, boundaryDates, boundaryInstants, today, now, weekStarts.length];
  return runInTransaction(dependencies, async ({ client }) => {
    await client.query(ALLOW_PARALLEL_SCAN_SQL);
    return (await client.query<WeeklyFigures>(WEEKLY_FIGURES_SQL, parameters)).rows;
  });
}
