import { mailedCodeSchema, newPasswordSchema } from '@daymark/domain';
import { FormikProvider, useFormik } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { createValidator } from '../../components/form/createValidator';
import { MAILED_CODE_MESSAGES, MailedCodeField, NewPasswordField } from '../../components/form/credentialFields';
import { useOverlay } from '../../components/overlay/useOverlay';
import { PromptLink } from '../../components/PromptLink';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routeTable';
import { useAsyncAction, useSession } from '../../store/hooks';
import { ButtonGroup } from './ButtonGroup';
import type { AuthParamList } from './routes';

const formSchema = z.object({ code: mailedCodeSchema, password: newPasswordSchema });

export function ConfirmResetScreen({ route }: ScreenProps<AuthParamList, 'ConfirmReset'>) {
  const { email } = route.params;
  const { showToast } = useOverlay();
  const session = useSession();
  const { runAction, isRunning, failure, clearFailure } = useAsyncAction(
    session.confirmPasswordReset,
    MAILED_CODE_MESSAGES,
  );
  const resendAction = useAsyncAction(session.requestPasswordReset);
  const passwordRef = useRef<TextInput>(null);
  const form = useFormik({
    initialValues: { code: '', password: '' },
    validate: createValidator(formSchema),
    onSubmit: (values) => runAction({ email, ...formSchema.parse(values) }),
  });
  const codeError = failure?.code === 'invalid_code' ? failure.message : undefined;

  async function resendCode() {
    const { isSuccess } = await resendAction.runAction({ email });
    if (isSuccess) showToast('A new code is on its way');
  }

  return (
    <Screen title="Check your e-mail" layout="form" surface="card">
      <Text variant="rowRegular" color="textSecondary">
        If <Text variant="rowStrong">{email}</Text> has an account, we’ve sent it a code. Enter it here and choose a new
        password.
      </Text>
      <FormikProvider value={form}>
        <MailedCodeField
          error={codeError}
          returnKeyType="next"
          submitBehavior="submit"
          onChange={clearFailure}
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <NewPasswordField
          ref={passwordRef}
          label="New password"
          hint="At least 8 characters. Your other devices will be signed out."
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
      {!codeError && <FailureBanner failure={failure} onRetry={form.submitForm} />}
      <ButtonGroup>
        <Button label="Save and sign in" isLoading={isRunning} onPress={form.submitForm} />
      </ButtonGroup>
      <PromptLink prompt="No e-mail?" label="Send a new code" isLoading={resendAction.isRunning} onPress={resendCode} />
      <FailureBanner failure={resendAction.failure} onRetry={resendCode} />
    </Screen>
  );
}
