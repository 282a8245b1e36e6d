import { draftCreation, LIMITS, type Project, templateNameSchema, type TemplateTask } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';

import { NameForm } from '../../components/form/NameForm';
import { useOverlay } from '../../components/overlay/useOverlay';
import { formatCount } from '../../format';
import { useCommit } from '../../hooks/useCommit';
import { useServices } from '../../services/ServicesContext';
import { useWorkspace } from '../../store/hooks';
import { readTemplateTasks } from '../../store/templates/templateDrafts';

/** Each function asks for a name, creates the template and opens it. */
export function useTemplateCreation() {
  const navigation = useNavigation();
  const { createUuid } = useServices();
  const { reader } = useWorkspace();
  const { showSheet, confirm } = useOverlay();
  const commit = useCommit();

  function createTemplate(initialName = '', tasks: TemplateTask[] = [], message?: string) {
    const closeSheet = showSheet({
      title: 'New template',
      message,
      render: () => (
        <NameForm
          initialValues={{ name: initialName }}
          nameSchema={templateNameSchema}
          submitLabel="Create template"
          onSubmit={saveTemplate}
        />
      ),
    });

    function saveTemplate({ name }: { name: string }) {
      const templateId = createUuid();
      if (!commit([draftCreation('template', templateId, { name, tasks })])) return;
      closeSheet();
      navigation.navigate('Template', { templateId });
    }
  }

  function saveProjectAsTemplate(project: Project) {
    const tasks = readTemplateTasks(project, reader);
    const countText = formatCount(tasks.length, 'task');
    if (tasks.length <= LIMITS.templateTaskCount) {
      createTemplate(
        project.name,
        tasks,
        `It starts with this project’s ${countText}. Days count from the earliest deadline.`,
      );
      return;
    }
    void confirm({
      title: 'Too many tasks for a template',
      message: `A template holds up to ${LIMITS.templateTaskCount} tasks, and this project has ${countText}.`,
      confirmLabel: 'OK',
      cancelLabel: null,
    });
  }

  return { createTemplate, saveProjectAsTemplate };
}
