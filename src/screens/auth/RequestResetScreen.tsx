import { emailSchema } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { createValidator } from '../../components/form/createValidator';
import { EmailField } from '../../components/form/credentialFields';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routeTable';
import { useAsyncAction, useSession } from '../../store/hooks';
import { ButtonGroup } from './ButtonGroup';
import type { AuthParamList } from './routes';

const formSchema = z.object({ email: emailSchema });

export function RequestResetScreen({ route }: ScreenProps<AuthParamList, 'RequestReset'>) {
  const navigation = useNavigation();
  const { runAction, isRunning, failure } = useAsyncAction(useSession().requestPasswordReset);
  const form = useFormik({
    initialValues: { email: route.params.email },
    validate: createValidator(formSchema),
    async onSubmit(values) {
      const request = formSchema.parse(values);
      const { isSuccess } = await runAction(request);
      if (isSuccess && navigation.isFocused()) navigation.navigate('ConfirmReset', request);
    },
  });

  return (
    <Screen title="Reset password" layout="form" surface="card">
      <Text variant="rowRegular" color="textSecondary">
        Enter the address you sign in with, and we’ll e-mail you a code.
      </Text>
      <FormikProvider value={form}>
        <EmailField autoFocus returnKeyType="send" onSubmitEditing={form.submitForm} />
      </FormikProvider>
      <FailureBanner failure={failure} onRetry={form.submitForm} />
      <ButtonGroup>
        <Button label="Send code" isLoading={isRunning} onPress={form.submitForm} />
      </ButtonGroup>
    </Screen>
  );
}
