import type { components } from '../../api/generated/schema';
import { type CsvCell, formatCsv } from '../../format/csv';

export type Report = components['schemas']['Report'];
export type ReportFigures = components['schemas']['ReportFigures'];
export type ReportWeek = Report['weeks'][number];
export type MemberFigures = ReportFigures & { memberId: string; displayName: string };

/** Most completions first. */
export function listMemberFigures({ members }: Report, week: ReportWeek): MemberFigures[] {
  const namesById = new Map(members.map((member) => [member.id, member.displayName]));
  return week.rows
    .map((row) => ({ ...row, displayName: namesById.get(row.memberId) ?? '' }))
    .sort((left, right) => right.completed - left.completed);
}

function toCells({ completed, overdue, estimatedMin, completedMin }: ReportFigures): CsvCell[] {
  return [completed, overdue, estimatedMin, completedMin];
}

export function formatReportCsv(report: Report): string {
  return formatCsv([
    ['Week of', 'Member', 'Completed', 'Overdue', 'Estimated (min)', 'Completed (min)'],
    ...report.weeks.flatMap((week) => [
      ...listMemberFigures(report, week).map((row) => [week.weekStart, row.displayName, ...toCells(row)]),
      [week.weekStart, 'Team total', ...toCells(week.totals)],
    ]),
  ]);
}
