import type { ComponentProps } from 'react';

import { FormField } from './FormField';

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

export const MAILED_CODE_MESSAGES = { invalid_code: 'That code is wrong or has expired. Check it, or send a new one.' };

export function MailedCodeField(props: FieldProps) {
  return (
    <FormField
      name="code"
      isCode
      label="Code"
      autoFocus
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}
