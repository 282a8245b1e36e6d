import {
  type Account,
  draftDeletion,
  draftEdit,
  getEffectivePlan,
  LIMITS,
  type Template,
  templateNameSchema,
  type TemplateTask,
} from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardSlice } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { NameForm } from '../../components/form/NameForm';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useOverlay } from '../../components/overlay/useOverlay';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { formatCount, formatDuration } from '../../format';
import { useCommit } from '../../hooks/useCommit';
import type { ScreenProps } from '../../navigation/routeTable';
import { useAccount, useCategories, useRecord, useServerNow } from '../../store/hooks';
import { useStartProject } from '../projects/useStartProject';
import { describeOffset, describeTemplate } from './describeTemplate';
import type { TemplateParamList } from './routes';
import { useTemplateCreation } from './useTemplateCreation';

function TemplateDetail({ template, account }: { template: Template; account: Account }) {
  const navigation = useNavigation();
  const { showMenu, showSheet } = useOverlay();
  const commit = useCommit();
  const categories = useCategories();
  const startProject = useStartProject();
  const { createTemplate } = useTemplateCreation();
  const hasTeamPlan = getEffectivePlan(account, useServerNow()) === 'team';

  const { id: templateId, tasks, teamId } = template;
  const isCreator = template.accountId === account.id;
  const canEdit = isCreator || account.team?.ownerId === account.ownerId;
  const canAddTask = canEdit && tasks.length < LIMITS.templateTaskCount;
  const addTask = () => navigation.navigate('TemplateTask', { templateId });

  function showNameForm() {
    showSheet({
      title: 'Rename template',
      render: (closeSheet) => (
        <NameForm
          initialValues={{ name: template.name }}
          nameSchema={templateNameSchema}
          submitLabel="Save"
          onSubmit={(values) => commit([draftEdit('template', templateId, values)]) && closeSheet()}
        />
      ),
    });
  }

  function shareWithTeam() {
    if (!hasTeamPlan || !account.team) return navigation.navigate('Upgrade', { reason: 'team' });
    commit([draftEdit('template', templateId, { teamId: account.team.id })], { undoMessage: 'Shared with your team' });
  }

  function stopSharing() {
    commit([draftEdit('template', templateId, { teamId: null })], {
      undoMessage: 'Only you can see this template now',
    });
  }

  function deleteTemplate() {
    if (commit([draftDeletion('template', templateId)], { undoMessage: `Deleted ${template.name}` }))
      navigation.goBack();
  }

  function showTemplateMenu() {
    showMenu({
      title: template.name,
      items: [
        canEdit && { label: 'Rename', icon: 'pencil-outline', onPress: showNameForm },
        { label: 'Duplicate', icon: 'copy-outline', onPress: () => createTemplate(template.name, tasks) },
        teamId === null && { label: 'Share with the team', icon: 'people-outline', onPress: shareWithTeam },
        teamId !== null && isCreator && { label: 'Stop sharing', icon: 'person-outline', onPress: stopSharing },
        canEdit && { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteTemplate },
      ],
    });
  }

  function renderTask({ item: task, index }: { item: TemplateTask; index: number }) {
    const isFirst = tasks[index - 1]?.offsetDays !== task.offsetDays;
    const details = [
      task.timeNeededMin !== null && formatDuration(task.timeNeededMin),
      ...categories.filter(({ id }) => task.categoryIds.includes(id)).map(({ name }) => name),
      task.checklistItemNames.length > 0 && formatCount(task.checklistItemNames.length, 'checklist item'),
    ];
    return (
      <CardSlice isFirst={isFirst} isLast={tasks[index + 1]?.offsetDays !== task.offsetDays}>
        {isFirst && (
          <SectionHeader title={describeOffset(task.offsetDays)} color={task.offsetDays === 0 ? 'teal' : 'slate'} />
        )}
        <ListRow
          title={task.name}
          description={details.filter(Boolean).join(' · ')}
          onPress={canEdit ? () => navigation.navigate('TemplateTask', { templateId, taskIndex: index }) : undefined}
        />
      </CardSlice>
    );
  }

  return (
    <Screen
      title={template.name}
      subtitle={describeTemplate(template)}
      subtitleEnd={teamId !== null && 'Team'}
      layout="list"
      actions={
        <>
          {canAddTask && <IconButton icon="add" label="Add a task" size={28} onPress={addTask} />}
          <IconButton icon="ellipsis-horizontal" label="Template actions" onPress={showTemplateMenu} />
        </>
      }
      footer={tasks.length > 0 && <Button label="Use template" onPress={() => startProject(templateId)} />}
    >
      <ScreenList
        data={tasks}
        renderItem={renderTask}
        header={
          !canEdit && (
            <Banner
              icon="lock-closed-outline"
              message="Only its creator and the team’s owner can change this template. Duplicate it to make your own."
            />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="list-outline"
            title="Add the first task"
            message="Give each task a number of days after the start, and it gets its deadline when you use the template."
            action={canAddTask ? { label: 'Add task', onPress: addTask } : undefined}
          />
        }
      />
    </Screen>
  );
}

export function TemplateScreen({ route }: ScreenProps<TemplateParamList, 'Template'>) {
  const template = useRecord('template', route.params.templateId);
  const account = useAccount();
  if (template && !template.deleted && account) return <TemplateDetail template={template} account={account} />;
  return (
    <Screen>
      <EmptyState
        icon="copy-outline"
        isUnavailable
        title="This template is gone"
        message="It was deleted, or it’s no longer shared with you."
      />
    </Screen>
  );
}
