import { addDaysToDate, getWeekStartDate } from '@daymark/domain';

import { useServices } from '../../services/ServicesContext';
import { useServerQuery, useToday } from '../hooks';

const WEEKS_PER_PAGE = 8;

/** Loads the page of weeks that contains the week `weeksAgo`, and selects that week. */
export function useReport(teamId: string, weeksAgo: number, projectId: string | undefined) {
  const { timeZone } = useServices().getLocale();
  const currentWeekStart = getWeekStartDate(useToday());
  const pageIndex = Math.floor(weeksAgo / WEEKS_PER_PAGE);
  // The latest page has a key without a date, so that its cached copy is still found offline in a later week.
  const weekStart = pageIndex === 0 ? undefined : addDaysToDate(currentWeekStart, -7 * WEEKS_PER_PAGE * pageIndex);
  const query = useServerQuery(`reports/${teamId}/${projectId ?? 'all'}/${weekStart ?? 'latest'}`, (api) =>
    api.GET('/reports', { params: { query: { timeZone, weekStart, projectId, weekCount: WEEKS_PER_PAGE } } }),
  );

  const weekIndex = WEEKS_PER_PAGE - 1 - (weeksAgo % WEEKS_PER_PAGE);
  const week = query.data?.weeks[weekIndex];
  return { ...query, week, weekIndex, weekStart: week?.weekStart ?? addDaysToDate(currentWeekStart, -7 * weeksAgo) };
}
