import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { ColorDot } from '../../components/ColorDot';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { useOverlay } from '../../components/overlay/useOverlay';
import { CachedDataBanner, QueryPlaceholder } from '../../components/screen/QueryStatus';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { formatDate } from '../../format';
import { useServices } from '../../services/ServicesContext';
import { useRecords } from '../../store/hooks';
import { sortByName } from '../../store/projects/sortByName';
import { formatReportCsv, type Report } from '../../store/reports/report';
import { useReport } from '../../store/reports/useReport';
import { sizes, spacing } from '../../theme';
import { type Team, type TeamOffer, TeamPlanGate } from '../team/TeamPlanGate';
import { ReportContent } from './ReportContent';

const OFFER: TeamOffer = {
  heading: 'See how the week went',
  features: [
    { icon: 'stats-chart-outline', label: 'Completed per week', description: 'For the team and for each member' },
    { icon: 'alert-circle-outline', label: 'Overdue work', description: 'Notice who needs a hand before it piles up' },
    {
      icon: 'hourglass-outline',
      label: 'Estimated against completed',
      description: 'Learn how much really fits in a week',
    },
    { icon: 'share-outline', label: 'Filter and export', description: 'One project at a time, or everything as CSV' },
  ],
};

function hasFigures({ weeks }: Report): boolean {
  return weeks.some(({ totals }) => Object.values(totals).some((figure) => figure > 0));
}

function TeamReport({ team }: { team: Team }) {
  const { files } = useServices();
  const { showMenu, showToast } = useOverlay();
  const projects = useRecords('project');
  const [weeksAgo, setWeeksAgo] = useState(0);
  const [projectId, setProjectId] = useState<string>();
  const project = projects.find(({ id }) => id === projectId);
  const query = useReport(team.id, weeksAgo, project?.id);
  const { data: report, week, weekIndex, weekStart } = query;

  const showProjectMenu = () =>
    showMenu({
      title: 'Report on',
      items: [
        {
          label: 'All shared projects',
          icon: 'albums-outline',
          isSelected: !project,
          onPress: () => setProjectId(undefined),
        },
        ...sortByName(projects)
          .filter(({ id }) => report?.projectIds.includes(id))
          .map(({ id, name, color }) => ({
            label: name,
            leading: <ColorDot color={color} />,
            isSelected: id === project?.id,
            onPress: () => setProjectId(id),
          })),
      ],
    });

  function exportReport() {
    if (!report) return;
    const fileName = `daymark-report-${report.weeks.at(-1)?.weekStart}.csv`;
    files
      .shareTextAsFile({ fileName, mime: 'text/csv', chunks: [formatReportCsv(report)] })
      .catch(() => showToast('The report couldn’t be exported. Try again.'));
  }

  const notices = (
    <>
      {project && (
        <View style={styles.filter}>
          <ChipRow inset={sizes.cardMargin}>
            <Chip
              label={project.name}
              dotColor={project.color}
              onPress={showProjectMenu}
              onRemove={() => setProjectId(undefined)}
            />
          </ChipRow>
        </View>
      )}
      <CachedDataBanner query={query} />
    </>
  );

  return (
    <Screen
      title="Reports"
      layout="list"
      subtitle={`Week of ${formatDate(weekStart, weeksAgo > 40 ? 'shortWithYear' : 'long')}`}
      subtitleEnd={
        <View style={styles.weekButtons}>
          <IconButton icon="chevron-back" label="Previous week" size={18} onPress={() => setWeeksAgo(weeksAgo + 1)} />
          <IconButton
            icon="chevron-forward"
            label="Next week"
            size={18}
            isDisabled={weeksAgo === 0}
            onPress={() => setWeeksAgo(weeksAgo - 1)}
          />
        </View>
      }
      actions={
        <>
          <IconButton icon="filter" label="Filter by project" onPress={showProjectMenu} />
          <IconButton icon="share-outline" label="Export as CSV" isDisabled={!report} onPress={exportReport} />
        </>
      }
    >
      {!report && <QueryPlaceholder query={query} />}
      {report && !hasFigures(report) && (
        <ScreenScrollView>
          {notices}
          <EmptyState
            icon="stats-chart-outline"
            title="Nothing to report in these weeks"
            message="Figures appear as your team completes tasks in shared projects."
          />
        </ScreenScrollView>
      )}
      {report && week && hasFigures(report) && (
        <ReportContent
          report={report}
          week={week}
          notices={notices}
          onSelectWeek={(index) => setWeeksAgo(weeksAgo + weekIndex - index)}
          onRefresh={query.reload}
        />
      )}
    </Screen>
  );
}

export function ReportsScreen() {
  return (
    <TeamPlanGate title="Reports" offer={OFFER}>
      {(team) => <TeamReport team={team} />}
    </TeamPlanGate>
  );
}

const styles = StyleSheet.create({
  weekButtons: { flexDirection: 'row', marginVertical: -spacing.md, marginStart: 'auto', marginEnd: -spacing.md },
  filter: { marginBottom: spacing.sm },
});
