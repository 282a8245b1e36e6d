import { COLOR_NAMES, type ColorName, draftCreation, projectNameSchema, type Template } from '@daymark/domain';
import { FormikProvider } from 'formik';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { createValidator } from '../../components/form/createValidator';
import { FieldGroup } from '../../components/form/FieldGroup';
import { FormField } from '../../components/form/FormField';
import { useOverlay } from '../../components/overlay/useOverlay';
import { ColorPicker } from '../../components/pickers/ColorPicker';
import { TagPicker } from '../../components/pickers/TagPicker';
import { usePickers } from '../../components/pickers/usePickers';
import { Screen } from '../../components/screen/Screen';
import { Separator } from '../../components/Separator';
import { SettingsRow } from '../../components/SettingsRow';
import { formatRelativeDate } from '../../format';
import { useCommit } from '../../hooks/useCommit';
import { useOpenProject } from '../../hooks/useOpenProject';
import { usePersistentForm } from '../../hooks/usePersistentForm';
import type { ScreenProps } from '../../navigation/routeTable';
import { useServices } from '../../services/ServicesContext';
import { useCategories, useRecords, useToday } from '../../store/hooks';
import { sortByName } from '../../store/projects/sortByName';
import { draftTemplateExpansion } from '../../store/templates/templateDrafts';
import { describeTemplate } from '../templates/describeTemplate';
import { ProjectTile } from './ProjectTile';
import type { ProjectParamList } from './routes';
import { TemplatePreview } from './TemplatePreview';

interface NewProjectValues {
  name: string;
  color: ColorName;
  labelIds: string[];
  templateId: string | null;
  startDate: string;
}

const validate = createValidator(z.object({ name: projectNameSchema }));

export function NewProjectScreen({ route }: ScreenProps<ProjectParamList, 'NewProject'>) {
  const { createUuid } = useServices();
  const { showMenu, showSheet } = useOverlay();
  const { pickDate } = usePickers();
  const commit = useCommit();
  const openProject = useOpenProject();
  const today = useToday();
  const projects = useRecords('project');
  const templates = useRecords('template');
  const labels = useRecords('label');
  const categories = useCategories();

  const findTemplate = (templateId: string | null | undefined) => templates.find(({ id }) => id === templateId);
  const initialTemplate = findTemplate(route.params?.templateId);
  const unusedColor = COLOR_NAMES.find((color) => !projects.some((project) => project.color === color));
  const { form, markSaved } = usePersistentForm<NewProjectValues>({
    formId: `newProject:${initialTemplate?.id ?? 'blank'}`,
    shouldConfirmDiscard: (changedValues) => 'name' in changedValues,
    initialValues: {
      name: initialTemplate?.name ?? '',
      color: unusedColor ?? 'blue',
      labelIds: [],
      templateId: initialTemplate?.id ?? null,
      startDate: today,
    },
    validate,
    onSubmit: createProject,
  });
  const { values } = form;
  const template = findTemplate(values.templateId);
  const labelNames = labels.filter(({ id }) => values.labelIds.includes(id)).map(({ name }) => name);

  function createProject({ name, color, labelIds, startDate }: NewProjectValues): void {
    const projectId = createUuid();
    const knownCategoryIds = new Set(categories.map((category) => category.id));
    const isCreated = commit([
      draftCreation('project', projectId, { name: name.trim(), color, labelIds }),
      ...draftTemplateExpansion(template?.tasks ?? [], { projectId, startDate, knownCategoryIds, createUuid }),
    ]);
    if (!isCreated) return form.setSubmitting(false);
    markSaved();
    openProject(projectId);
  }

  function selectTemplate(selected: Template | undefined) {
    const isNameTyped = values.name !== '' && values.name !== template?.name;
    void form.setValues({
      ...values,
      templateId: selected?.id ?? null,
      name: isNameTyped ? values.name : (selected?.name ?? ''),
    });
  }

  function showTemplateMenu() {
    showMenu({
      title: 'Template',
      items: [
        { label: 'None', isSelected: !template, onPress: () => selectTemplate(undefined) },
        ...sortByName(templates).map((option) => ({
          label: option.name,
          description: describeTemplate(option),
          isSelected: option === template,
          onPress: () => selectTemplate(option),
        })),
      ],
    });
  }

  function showLabelPicker() {
    const setLabelIds = (labelIds: string[]) => void form.setFieldValue('labelIds', labelIds);
    showSheet({
      title: 'Labels',
      render: (closeSheet) => (
        <TagPicker entity="label" initialIds={values.labelIds} onChange={setLabelIds} onDone={closeSheet} />
      ),
    });
  }

  async function chooseStartDate() {
    const startDate = await pickDate(values.startDate, { title: 'Start date' });
    if (startDate) await form.setFieldValue('startDate', startDate);
  }

  return (
    <FormikProvider value={form}>
      <Screen
        title="New project"
        leading="close"
        layout="form"
        surface="card"
        footer={<Button label="Create project" isLoading={form.isSubmitting} onPress={() => void form.submitForm()} />}
      >
        <FormField
          name="name"
          label="Name"
          placeholder="What are you working on?"
          autoFocus={!initialTemplate}
          returnKeyType="done"
          trailing={<ProjectTile name={values.name} color={values.color} />}
        />
        <FieldGroup label="Colour">
          <ColorPicker color={values.color} onChange={(color) => void form.setFieldValue('color', color)} />
        </FieldGroup>
        <View>
          <SettingsRow
            label="Labels"
            icon="bookmark-outline"
            inset={0}
            value={labelNames.join(', ') || undefined}
            placeholder="None"
            onPress={showLabelPicker}
          />
          {templates.length > 0 && (
            <>
              <Separator />
              <SettingsRow
                label="Template"
                icon="copy-outline"
                inset={0}
                value={template?.name}
                placeholder="None"
                onPress={showTemplateMenu}
              />
            </>
          )}
          {template && (
            <>
              <Separator />
              <SettingsRow
                label="Start date"
                icon="calendar-outline"
                inset={0}
                value={formatRelativeDate(values.startDate, today)}
                onPress={() => void chooseStartDate()}
              />
            </>
          )}
        </View>
        {template && <TemplatePreview template={template} startDate={values.startDate} />}
      </Screen>
    </FormikProvider>
  );
}
