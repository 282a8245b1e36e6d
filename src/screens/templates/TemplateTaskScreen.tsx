import { draftEdit, type TemplateTask } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '../../components/Button';
import { createValidator } from '../../components/form/createValidator';
import { FieldError } from '../../components/form/FieldError';
import { FieldGroup } from '../../components/form/FieldGroup';
import { FormField } from '../../components/form/FormField';
import { GrowingTextInput } from '../../components/form/GrowingTextInput';
import { IconButton } from '../../components/IconButton';
import { TimeNeededChips } from '../../components/pickers/TimeNeededChips';
import { usePickers } from '../../components/pickers/usePickers';
import { Screen } from '../../components/screen/Screen';
import { SettingsRow } from '../../components/SettingsRow';
import { useCommit } from '../../hooks/useCommit';
import { usePersistentForm } from '../../hooks/usePersistentForm';
import type { ScreenProps } from '../../navigation/routeTable';
import { useCategories, useRecord } from '../../store/hooks';
import { replaceTemplateTask } from '../../store/templates/templateDrafts';
import { spacing } from '../../theme';
import type { TemplateParamList } from './routes';
import { createTemplateTaskValues, getTemplateTaskFormId, templateTaskFormSchema } from './templateTaskForm';

const validate = createValidator(templateTaskFormSchema);

export function TemplateTaskScreen({ route }: ScreenProps<TemplateParamList, 'TemplateTask'>) {
  const { templateId, taskIndex } = route.params;
  const navigation = useNavigation();
  const commit = useCommit();
  const { pickCategories, pickTimeNeeded } = usePickers();
  const categories = useCategories();
  const tasks = useRecord('template', templateId)?.tasks ?? [];
  const [originalTask] = useState(taskIndex === undefined ? undefined : tasks[taskIndex]);

  const { form, markSaved } = usePersistentForm({
    formId: getTemplateTaskFormId(templateId, originalTask),
    initialValues: createTemplateTaskValues(originalTask),
    validate,
    onSubmit: (submittedValues) => saveTask(templateTaskFormSchema.parse(submittedValues)),
  });
  const { values, setFieldValue } = form;
  const visibleErrors = form.submitCount > 0 ? form.errors : {};
  const categoryNames = categories.filter(({ id }) => values.categoryIds.includes(id)).map(({ name }) => name);

  function saveTask(task: TemplateTask | undefined, undoMessage?: string): void {
    const draft = draftEdit('template', templateId, { tasks: replaceTemplateTask(tasks, originalTask, task) });
    if (!commit([draft], { undoMessage })) return form.setSubmitting(false);
    markSaved();
    navigation.goBack();
  }

  async function chooseTimeNeeded() {
    const minutes = await pickTimeNeeded(values.timeNeededMin);
    if (minutes !== undefined) await setFieldValue('timeNeededMin', minutes);
  }

  async function chooseCategories() {
    const categoryIds = await pickCategories(values.categoryIds);
    if (categoryIds) await setFieldValue('categoryIds', categoryIds);
  }

  return (
    <FormikProvider value={form}>
      <Screen
        collapsedTitle={values.name}
        leading="close"
        layout="form"
        surface="card"
        actions={
          originalTask && (
            <IconButton
              icon="trash-outline"
              label="Remove from template"
              onPress={() => saveTask(undefined, `Removed ${originalTask.name}`)}
            />
          )
        }
        footer={<Button label="Save task" isLoading={form.isSubmitting} onPress={() => void form.submitForm()} />}
      >
        <View>
          <GrowingTextInput
            label="Name"
            placeholder="Task name"
            variant="taskTitle"
            autoFocus={!originalTask}
            returnKeyType="done"
            paddingVertical={spacing.xs + 2}
            value={values.name}
            onChangeText={(text) => void setFieldValue('name', text.replaceAll('\n', ' '))}
            onSubmit={Keyboard.dismiss}
          />
          <FieldError message={visibleErrors.name} />
          <GrowingTextInput
            label="Note"
            placeholder="Add a note"
            paddingVertical={spacing.md}
            value={values.note}
            onChangeText={(text) => void setFieldValue('note', text)}
          />
          <FieldError message={visibleErrors.note} />
        </View>
        <FormField
          name="offsetDays"
          label="Days after the start"
          placeholder="No deadline"
          hint="0 is the start date itself."
          keyboardType="number-pad"
        />
        <FieldGroup label="Time needed">
          <TimeNeededChips
            minutes={values.timeNeededMin}
            onChange={(minutes) => void setFieldValue('timeNeededMin', minutes)}
            onPressCustom={() => void chooseTimeNeeded()}
          />
        </FieldGroup>
        <SettingsRow
          label="Categories"
          icon="pricetag-outline"
          inset={0}
          value={categoryNames.join(', ') || undefined}
          placeholder="None"
          onPress={() => void chooseCategories()}
        />
        <FormField name="checklist" label="Checklist" placeholder="One item a line" multiline />
      </Screen>
    </FormikProvider>
  );
}
