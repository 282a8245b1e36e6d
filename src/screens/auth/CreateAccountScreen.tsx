import { displayNameSchema, emailSchema, newPasswordSchema, PLAN_LIMITS } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { createValidator } from '../../components/form/createValidator';
import { EmailField, NewPasswordField } from '../../components/form/credentialFields';
import { FormField } from '../../components/form/FormField';
import { PromptLink } from '../../components/PromptLink';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routeTable';
import { useAsyncAction, useSession } from '../../store/hooks';
import { ButtonGroup } from './ButtonGroup';
import { GoogleButton } from './GoogleButton';
import type { AuthParamList } from './routes';

const formSchema = z.object({ displayName: displayNameSchema, email: emailSchema, password: newPasswordSchema });
const FAILURE_MESSAGES = { email_taken: 'This address already has an account. Sign in instead.' };

export function CreateAccountScreen({ route }: ScreenProps<AuthParamList, 'CreateAccount'>) {
  const navigation = useNavigation();
  const { runAction, isRunning, failure, clearFailure } = useAsyncAction(useSession().register, FAILURE_MESSAGES);
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const form = useFormik({
    initialValues: { displayName: '', email: route.params.email, password: '' },
    validate: createValidator(formSchema),
    onSubmit: (values) => runAction(formSchema.parse(values)),
  });
  const emailError = failure?.code === 'email_taken' ? failure.message : undefined;

  return (
    <Screen title="Create account" layout="form" surface="card">
      <Text variant="rowRegular" color="textSecondary">
        Try everything in Premium for {PLAN_LIMITS.trialDays} days, with no card. After that, the free plan stays yours.
      </Text>
      <FormikProvider value={form}>
        <FormField
          name="displayName"
          label="Your name"
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => emailRef.current?.focus()}
        />
        <EmailField
          ref={emailRef}
          error={emailError}
          onChange={clearFailure}
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <NewPasswordField ref={passwordRef} onSubmitEditing={form.submitForm} />
      </FormikProvider>
      {!emailError && <FailureBanner failure={failure} onRetry={form.submitForm} />}
      <ButtonGroup>
        <Button label="Create account" isLoading={isRunning} onPress={form.submitForm} />
        <GoogleButton isDisabled={isRunning} />
      </ButtonGroup>
      <PromptLink prompt="Already have an account?" label="Sign in" onPress={navigation.goBack} />
    </Screen>
  );
}
