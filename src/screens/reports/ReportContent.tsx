import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { CardList } from '../../components/screen/CardList';
import { Text } from '../../components/Text';
import { formatCount, formatDeadline, formatLongDuration } from '../../format';
import { useToday } from '../../store/hooks';
import { listMemberFigures, type Report, type ReportWeek } from '../../store/reports/report';
import { sizes } from '../../theme';
import { MemberFiguresRow } from './MemberFiguresRow';
import { formatHours } from './reportFormat';
import { ReportTiles } from './ReportTiles';
import { WeeklyChart } from './WeeklyChart';

interface ReportContentProps {
  report: Report;
  week: ReportWeek;
  /** Above the figures. */
  notices: ReactNode;
  onSelectWeek: (weekIndex: number) => void;
  onRefresh: () => void;
}

export function ReportContent({ report, week, notices, onSelectWeek, onRefresh }: ReportContentProps) {
  const today = useToday();
  const selection = { selectedIndex: report.weeks.indexOf(week), onSelect: onSelectWeek };
  const completionBars = report.weeks.map(({ weekStart, totals }) => ({
    weekStart,
    value: totals.completed,
    valueLabel: String(totals.completed),
    description: `${totals.completed} completed, ${totals.overdue} overdue`,
  }));
  const timeBars = report.weeks.map(({ weekStart, totals }) => ({
    weekStart,
    value: totals.completedMin,
    target: totals.estimatedMin,
    valueLabel: formatHours(totals.completedMin),
    description: `${formatLongDuration(totals.completedMin)} done of ${formatLongDuration(totals.estimatedMin)} estimated`,
  }));

  return (
    <CardList
      header={
        <>
          {notices}
          <ReportTiles totals={week.totals} />
          <Card
            header={{ title: 'Completed per week', color: 'teal', detail: formatCount(report.weeks.length, 'week') }}
          >
            <WeeklyChart bars={completionBars} {...selection} />
          </Card>
        </>
      }
      sections={[
        {
          header: { title: report.members.length > 1 ? 'By member' : 'Your week', detail: 'Completed of estimated' },
          rows: listMemberFigures(report, week).map((row) => <MemberFiguresRow key={row.memberId} figures={row} />),
        },
      ]}
      footer={
        <>
          <Card header={{ title: 'Hours completed', color: 'blue', detail: 'Outline: estimated' }}>
            <WeeklyChart bars={timeBars} {...selection} />
          </Card>
          <Text variant="metadata" color="textSecondary" style={styles.footnote}>
            Covers the team’s shared projects, never an Inbox or a private project. Estimated is the time needed for the
            tasks due that week. Last updated: {formatDeadline(report.generatedAt, today)}
          </Text>
        </>
      }
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: sizes.pageInset },
});
