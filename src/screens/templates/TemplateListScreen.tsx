import type { Template } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { CardSlice } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useOverlay } from '../../components/overlay/useOverlay';
import { OptionDot } from '../../components/pickers/OptionDot';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/SkeletonRows';
import { formatCount } from '../../format';
import { useHasLoaded, useRecords } from '../../store/hooks';
import { sortByName } from '../../store/projects/sortByName';
import { useStartProject } from '../projects/useStartProject';
import { describeTemplate } from './describeTemplate';
import { useTemplateCreation } from './useTemplateCreation';

export function TemplateListScreen() {
  const navigation = useNavigation();
  const { showMenu } = useOverlay();
  const hasLoaded = useHasLoaded();
  const projects = useRecords('project');
  const sortedTemplates = sortByName(useRecords('template'));
  const startProject = useStartProject();
  const { createTemplate, saveProjectAsTemplate } = useTemplateCreation();

  const teamTemplates = sortedTemplates.filter((template) => template.teamId !== null);
  const templates = [...sortedTemplates.filter((template) => template.teamId === null), ...teamTemplates];

  function showProjectMenu() {
    showMenu({
      title: 'Choose a project',
      items: sortByName(projects).map((project) => ({
        label: project.name,
        leading: <OptionDot color={project.color} />,
        onPress: () => saveProjectAsTemplate(project),
      })),
    });
  }

  function startTemplate() {
    if (projects.length === 0) return createTemplate();
    showMenu({
      title: 'Create a template',
      items: [
        { label: 'From scratch', icon: 'create-outline', onPress: () => createTemplate() },
        { label: 'From a project', icon: 'albums-outline', onPress: showProjectMenu },
      ],
    });
  }

  function renderTemplate({ item: template, index }: { item: Template; index: number }) {
    const isFirst = templates[index - 1]?.teamId !== template.teamId;
    const isTeamTemplate = template.teamId !== null;
    return (
      <CardSlice isFirst={isFirst} isLast={templates[index + 1]?.teamId !== template.teamId}>
        {isFirst && teamTemplates.length > 0 && (
          <SectionHeader title={isTeamTemplate ? 'Team' : 'Yours'} color={isTeamTemplate ? 'violet' : 'teal'} />
        )}
        <ListRow
          title={template.name}
          description={describeTemplate(template)}
          onPress={() => navigation.navigate('Template', { templateId: template.id })}
          accessory={
            <Button
              label="Use"
              aria-label={`Use ${template.name}`}
              variant="tinted"
              size="small"
              onPress={() => startProject(template.id)}
            />
          }
        />
      </CardSlice>
    );
  }

  return (
    <Screen
      title="Templates"
      subtitle={templates.length > 0 && formatCount(templates.length, 'template')}
      layout="list"
      actions={<IconButton icon="add" label="New template" size={28} onPress={startTemplate} />}
    >
      {templates.length > 0 ? (
        <ScreenList data={templates} keyExtractor={(template) => template.id} renderItem={renderTemplate} />
      ) : (
        <ScreenScrollView>
          {hasLoaded ? (
            <EmptyState
              icon="copy-outline"
              title="No templates yet"
              message="Plan recurring work once, then start it from any date."
              action={{ label: 'Create a template', onPress: startTemplate }}
            />
          ) : (
            <SkeletonRows />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
