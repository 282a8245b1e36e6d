import type { ColorName } from '@daymark/domain';
import { Formik } from 'formik';
import { z } from 'zod';

import { Button } from '../Button';
import { ColorPicker } from '../pickers/ColorPicker';
import { createValidator } from './createValidator';
import { FormField } from './FormField';

interface NameFormValues {
  name: string;
  /** The form offers colours only when the initial values have one. */
  color?: ColorName;
}

interface NameFormProps<Values> {
  initialValues: Values;
  nameSchema: z.ZodType<string>;
  submitLabel: string;
  /** Receives the name trimmed. */
  onSubmit: (values: Values) => void;
}

/** A sheet's content that names, and optionally colours, a project, a tag or a template. */
export function NameForm<Values extends NameFormValues>(props: NameFormProps<Values>) {
  const { initialValues, nameSchema, submitLabel, onSubmit } = props;
  return (
    <Formik
      initialValues={initialValues}
      validate={createValidator(z.object({ name: nameSchema }))}
      onSubmit={(values) => onSubmit({ ...values, name: values.name.trim() })}
    >
      {({ values, setFieldValue, submitForm }) => (
        <>
          <FormField
            name="name"
            label="Name"
            autoFocus
            returnKeyType="done"
            onSubmitEditing={() => void submitForm()}
          />
          {values.color && (
            <ColorPicker color={values.color} onChange={(color) => void setFieldValue('color', color)} />
          )}
          <Button label={submitLabel} onPress={() => void submitForm()} />
        </>
      )}
    </Formik>
  );
}
