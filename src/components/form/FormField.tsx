import { useField, useFormikContext } from 'formik';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur'> {
  name: string;
}

/** A `TextField` bound to the formik field `name`. Leaving a field empty shows no error until the form is submitted. */
export function FormField({ name, error, ...props }: FormFieldProps) {
  const [field, meta, helpers] = useField<string>(name);
  const { submitCount } = useFormikContext();
  const isErrorVisible = meta.touched && (submitCount > 0 || field.value !== '');
  return (
    <TextField
      {...props}
      value={field.value}
      onChangeText={(text) => void helpers.setValue(text)}
      onBlur={() => void helpers.setTouched(true)}
      error={error ?? (isErrorVisible ? meta.error : undefined)}
    />
  );
}
