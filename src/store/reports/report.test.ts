import { formatReportCsv } from './report';

it('writes a row for each member and the total, with names as text', () => {
  const figures = { completed: 2, overdue: 1, estimatedMin: 90, completedMin: 60 };

  const csv = formatReportCsv({
    generatedAt: '2027-01-11T10:00:00.000Z',
    timeZone: 'UTC',
    projectIds: [],
    members: [{ id: 'rosa', displayName: '=Rosa, Ortiz' }],
    weeks: [
      { weekStart: '2027-01-04', totals: { ...figures, completed: 5 }, rows: [{ memberId: 'rosa', ...figures }] },
    ],
  });

  expect(csv.split('\r\n').slice(1)).toEqual([
    `2027-01-04,"'=Rosa, Ortiz",2,1,90,60`,
    '2027-01-04,Team total,5,1,90,60',
  ]);
});
