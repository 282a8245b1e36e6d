import { supportRequestSchema } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { createValidator } from '../../components/form/createValidator';
import { FormField } from '../../components/form/FormField';
import { useOverlay } from '../../components/overlay/useOverlay';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { usePersistentForm } from '../../hooks/usePersistentForm';
import { useServerAction, useUser } from '../../store/hooks';

export function SupportScreen() {
  const navigation = useNavigation();
  const email = useUser()?.email;
  const { showToast } = useOverlay();
  const { runAction, isRunning, failure } = useServerAction(
    (api, body: { subject: string; message: string }) => api.POST('/team/support', { body }),
    { support_unavailable: 'This server has no support address. Contact whoever runs it.' },
  );
  const { form, markSaved } = usePersistentForm({
    formId: 'supportRequest',
    initialValues: { subject: '', message: '' },
    validate: createValidator(supportRequestSchema),
    onSubmit: sendMessage,
  });

  async function sendMessage(values: { subject: string; message: string }): Promise<void> {
    if (!(await runAction(supportRequestSchema.parse(values))).isSuccess) return;
    markSaved();
    if (navigation.isFocused()) navigation.goBack();
    showToast('Message sent. We’ll answer by e-mail.');
  }

  return (
    <Screen
      title="Priority support"
      layout="form"
      surface="card"
      footer={<Button label="Send message" isLoading={isRunning} onPress={form.submitForm} />}
    >
      <Text variant="rowRegular" color="textSecondary">
        Messages from teams are answered first. We’ll reply to {email}.
      </Text>
      <FailureBanner failure={failure} onRetry={form.submitForm} />
      <FormikProvider value={form}>
        <FormField name="subject" label="Subject" />
        <FormField name="message" label="Message" multiline textAlignVertical="top" style={styles.message} />
      </FormikProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 160 },
});
