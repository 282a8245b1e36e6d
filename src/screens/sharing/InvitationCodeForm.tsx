import { formatInvitationCode, INVITATION_ERROR_MESSAGES, invitationCodeSchema } from '@daymark/domain';
import { FormikProvider, useFormik } from 'formik';
import { useEffect } from 'react';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { createValidator } from '../../components/form/createValidator';
import { FormField } from '../../components/form/FormField';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useServerAction } from '../../store/hooks';
import type { ReceivedInvitation } from '../../store/sharing/invitationHooks';

const formSchema = z.object({ code: invitationCodeSchema });

interface InvitationCodeFormProps {
  /** From a link. It is looked up at once. */
  initialCode: string | undefined;
  onFound: (invitation: ReceivedInvitation, code: string) => void;
}

export function InvitationCodeForm({ initialCode, onFound }: InvitationCodeFormProps) {
  const { runAction, isRunning, failure, clearFailure } = useServerAction(
    (api, code: string) => api.POST('/invitations/lookup', { body: { code } }),
    INVITATION_ERROR_MESSAGES,
  );
  const form = useFormik({
    initialValues: { code: formatInvitationCode(initialCode ?? '') },
    validate: createValidator(formSchema),
    async onSubmit(values) {
      const { code } = formSchema.parse(values);
      const result = await runAction(code);
      if (result.isSuccess) onFound(result.data, code);
    },
  });
  const { submitForm } = form;
  useEffect(() => {
    if (initialCode) void submitForm();
  }, [initialCode, submitForm]);

  const codeError = failure && INVITATION_ERROR_MESSAGES[failure.code];
  return (
    <Screen title="Join with a code" layout="form" surface="card" leading="close">
      <Text variant="rowRegular" color="textSecondary">
        Enter the code from your invitation e-mail to join a project or a team.
      </Text>
      <FormikProvider value={form}>
        <FormField
          name="code"
          isCode
          label="Invitation code"
          placeholder="XXXX-XXXX-XXXX"
          autoFocus={!initialCode}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          error={codeError}
          onChange={clearFailure}
          onSubmitEditing={submitForm}
        />
      </FormikProvider>
      <FailureBanner failure={codeError ? undefined : failure} onRetry={submitForm} />
      <Button label="Continue" isLoading={isRunning} onPress={submitForm} />
    </Screen>
  );
}
