import { mailedCodeSchema } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { createValidator } from '../../components/form/createValidator';
import { MAILED_CODE_MESSAGES, MailedCodeField } from '../../components/form/credentialFields';
import { useOverlay } from '../../components/overlay/useOverlay';
import { PromptLink } from '../../components/PromptLink';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useServerAction, useUser } from '../../store/hooks';

const formSchema = z.object({ code: mailedCodeSchema });

export function VerifyEmailScreen() {
  const navigation = useNavigation();
  const user = useUser();
  const { showToast } = useOverlay();
  const verification = useServerAction(
    (api, body: { code: string }) => api.POST('/auth/verify', { body }),
    MAILED_CODE_MESSAGES,
  );
  const resending = useServerAction((api) => api.POST('/auth/verify/resend'));
  const codeError = verification.failure?.code === 'invalid_code' ? verification.failure.message : undefined;

  const form = useFormik({
    initialValues: { code: '' },
    validate: createValidator(formSchema),
    async onSubmit(values) {
      if (!(await verification.runAction(values)).isSuccess) return;
      if (navigation.isFocused()) navigation.goBack();
      showToast('Address verified');
    },
  });

  async function resendCode(): Promise<void> {
    if ((await resending.runAction()).isSuccess) showToast('A new code is on its way');
  }

  return (
    <Screen title="Verify your address" layout="form" surface="card">
      <Text variant="rowRegular" color="textSecondary">
        Enter the code that we sent to <Text variant="rowStrong">{user?.email}</Text>. Invitations to that address then
        show up right in Daymark.
      </Text>
      <FormikProvider value={form}>
        <MailedCodeField
          error={codeError}
          returnKeyType="go"
          onChange={verification.clearFailure}
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
      {!codeError && <FailureBanner failure={verification.failure} onRetry={form.submitForm} />}
      <Button label="Verify" isLoading={verification.isRunning} onPress={form.submitForm} />
      <PromptLink prompt="No e-mail?" label="Send a new code" isLoading={resending.isRunning} onPress={resendCode} />
      <FailureBanner failure={resending.failure} onRetry={resendCode} />
    </Screen>
  );
}
