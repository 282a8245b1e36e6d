import type { Pool } from 'pg';

import type { ReportFigures } from './schemas';
import type { ReportPeriod } from './weeks';

export interface WeeklyFigures extends ReportFigures {
  /** `null` for unassigned tasks. */
  userId: string | null;
  weekIndex: number;
}

// `width_bucket` turns each date into a week index, so one scan of the tasks serves every week. An index below 0 or
// from the week count up is outside the period. A task is overdue from its first overdue week until it is completed.
const WEEKLY_FIGURES_SQL = `
  WITH task AS MATERIALIZED (
    SELECT assignee_id, completed_by_id, coalesce(time_needed_min, 0) AS minutes,
      coalesce(width_bucket(completed_at, $3::timestamptz[]) - 1, $6) AS completed_week,
      coalesce(width_bucket(deadline_at, $3::timestamptz[]), width_bucket(deadline_date, $2::date[])) - 1 AS due_week,
      coalesce(width_bucket(deadline_at, $5::timestamptz[]), width_bucket(deadline_date, $4::date[])) AS overdue_week
    FROM records
    WHERE project_id = ANY($1::uuid[]) AND deleted_at IS NULL
      AND (completed_at IS NULL OR greatest(completed_at, deadline_at) >= ($3::timestamptz[])[1]
        OR deadline_date >= ($2::date[])[1])
  ), overdue_range AS (
    SELECT assignee_id, overdue_week, completed_week, count(*) AS task_count
    FROM task WHERE overdue_week < completed_week GROUP BY 1, 2, 3
  ), figure (user_id, week, completed, overdue, estimated_min, completed_min) AS (
    SELECT completed_by_id, completed_week, count(*), 0::bigint, 0::bigint, sum(minutes) FROM task GROUP BY 1, 2
    UNION ALL
    SELECT assignee_id, due_week, 0, 0, sum(minutes), 0 FROM task GROUP BY 1, 2
    UNION ALL
    SELECT assignee_id, generate_series(overdue_week, completed_week - 1), 0, task_count, 0, 0 FROM overdue_range
  )
  SELECT user_id AS "userId", week AS "weekIndex", sum(completed)::int AS completed, sum(overdue)::int AS overdue,
    sum(estimated_min)::int AS "estimatedMin", sum(completed_min)::int AS "completedMin"
  FROM figure WHERE week >= 0 AND week < $6 GROUP BY 1, 2`;

export async function queryWeeklyFigures(
  pool: Pool,
  projectIds: string[],
  { weekStarts, boundaryDates, boundaryInstants, cutoffDates, cutoffInstants }: ReportPeriod,
): Promise<WeeklyFigures[]> {
  const parameters = [projectIds, boundaryDates, boundaryInstants, cutoffDates, cutoffInstants, weekStarts.length];
  return (await pool.query<WeeklyFigures>(WEEKLY_FIGURES_SQL, parameters)).rows;
}
