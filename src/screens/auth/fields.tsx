import type { ComponentProps } from 'react';

import { FormField } from '../../components/form/FormField';

type FieldProps = Partial<ComponentProps<typeof FormField>>;

export function EmailField(props: FieldProps) {
  return (
    <FormField
      name="email"
      label="E-mail"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField(props: FieldProps) {
  return (
    <FormField
      name="password"
      label="Password"
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}

export function NewPasswordField(props: FieldProps) {
  return <PasswordField autoComplete="new-password" hint="At least 8 characters." {...props} />;
}
