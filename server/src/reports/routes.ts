import { readUser } from '../account/readAccount';
import { defineRoute, type Route } from '../http/defineRoute';
import { ApiError } from '../http/errors';
import { getZoneConverter } from '../sync/zoneConverter';
import { listSeatHolders, listTeamProjects, requireTeamId } from '../team/seats';
import { queryWeeklyFigures } from './queries';
import { type ReportFigures, reportQuerySchema, reportSchema } from './schemas';
import { createReportPeriod } from './weeks';

function sumFigures(rows: readonly ReportFigures[]): ReportFigures {
  const sumField = (field: keyof ReportFigures) => rows.reduce((sum, row) => sum + row[field], 0);
  return {
    completed: sumField('completed'),
    overdue: sumField('overdue'),
    estimatedMin: sumField('estimatedMin'),
    completedMin: sumField('completedMin'),
  };
}

export const reportRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/reports',
    summary: "Weekly figures of the team's shared projects. A member receives the totals and only their own row",
    auth: 'user',
    query: reportQuerySchema,
    response: reportSchema,
    errors: { 402: '`plan_required`', 404: '`not_found`: `projectId` is not one of `projectIds`' },
    async handle({ query, session: { userId, accountId } }, dependencies) {
      const now = dependencies.clock.now();
      const teamId = await requireTeamId(dependencies, userId, now);
      const viewer = await readUser(dependencies, userId);
      const timeZone = query.timeZone ?? viewer.timeZone;
      const zone = getZoneConverter(timeZone);
      if (!zone) throw new ApiError(400, 'invalid', `timeZone must be an IANA time zone, received ${timeZone}`);

      const projects = (await listTeamProjects(dependencies, teamId)).filter((project) => !project.deleted);
      const projectIds = projects.filter((project) => project.memberIds.includes(userId)).map(({ id }) => id);
      if (query.projectId && !projectIds.includes(query.projectId)) {
        throw new ApiError(404, 'not_found', `project ${query.projectId} is not in the report`);
      }

      const period = createReportPeriod(query.weekStart, query.weekCount, now, zone);
      const coveredIds = query.projectId ? [query.projectId] : projects.map(({ id }) => id);
      const figures = await queryWeeklyFigures(dependencies, coveredIds, period);
      const members = teamId === accountId ? await listSeatHolders(dependencies, teamId) : [viewer];
      return {
        generatedAt: now,
        timeZone,
        projectIds,
        members: members.map(({ id, displayName }) => ({ id, displayName })),
        weeks: period.weekStarts.map((weekStart, weekIndex) => {
          const weekFigures = figures.filter((row) => row.weekIndex === weekIndex);
          const rows = members.map(({ id }) => ({
            memberId: id,
            ...sumFigures(weekFigures.filter((row) => row.userId === id)),
          }));
          return { weekStart, totals: sumFigures(weekFigures), rows };
        }),
      };
    },
  }),
];
