import { emailSchema, type MemberRole, memberRoleSchema } from '@daymark/domain';
import { FormikProvider, useFormik } from 'formik';
import { z } from 'zod';

import type { ApiClient } from '../../api/client';
import type { ApiResult } from '../../api/request';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { createValidator } from '../../components/form/createValidator';
import { EmailField } from '../../components/form/credentialFields';
import { useOverlay } from '../../components/overlay/useOverlay';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useServerAction, useUser } from '../../store/hooks';
import { useInvalidateInvitations } from '../../store/sharing/invitationHooks';
import { ROLE_LABELS, SEND_INVITATION_MESSAGES } from './messages';

const ROLE_OPTIONS = memberRoleSchema.options.map((role) => ({ value: role, label: ROLE_LABELS[role] }));
const ADDRESS_ERROR_CODES = ['already_member', 'already_invited'];

interface InvitationFormProps {
  send: (api: ApiClient, values: { email: string; role: MemberRole }) => Promise<ApiResult<unknown>>;
  hasRoleChoice?: boolean;
  onSent: () => void;
}

export function InvitationForm({ send, hasRoleChoice, onSent }: InvitationFormProps) {
  const ownEmail = useUser()?.email;
  const { showToast } = useOverlay();
  const invalidateInvitations = useInvalidateInvitations();
  const { runAction, isRunning, failure, clearFailure } = useServerAction(send, SEND_INVITATION_MESSAGES);
  const formSchema = z.object({
    email: emailSchema.refine((email) => email !== ownEmail, 'That’s your own address.'),
    role: memberRoleSchema,
  });
  const form = useFormik<z.infer<typeof formSchema>>({
    initialValues: { email: '', role: 'editor' },
    validate: createValidator(formSchema),
    async onSubmit(values) {
      const request = formSchema.parse(values);
      const { isSuccess } = await runAction(request);
      invalidateInvitations();
      if (!isSuccess) return;
      onSent();
      showToast(`Invitation sent to ${request.email}`);
    },
  });

  const addressFailure = failure && ADDRESS_ERROR_CODES.includes(failure.code) ? failure : undefined;
  return (
    <FormikProvider value={form}>
      <EmailField
        autoFocus
        placeholder="colleague@example.com"
        autoComplete="off"
        textContentType="none"
        returnKeyType="send"
        error={addressFailure?.message}
        onChange={clearFailure}
        onSubmitEditing={form.submitForm}
      />
      {hasRoleChoice && (
        <SegmentedControl
          label="Role"
          options={ROLE_OPTIONS}
          value={form.values.role}
          onChange={(role) => void form.setFieldValue('role', role)}
        />
      )}
      <FailureBanner failure={addressFailure ? undefined : failure} onRetry={form.submitForm} />
      <Button label="Send invitation" isLoading={isRunning} onPress={form.submitForm} />
    </FormikProvider>
  );
}
