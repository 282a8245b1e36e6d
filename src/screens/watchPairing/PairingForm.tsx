import { pairingCodeSchema } from '@daymark/domain';
import { Formik, type FormikHelpers } from 'formik';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FailureBanner } from '../../components/FailureBanner';
import { createValidator } from '../../components/form/createValidator';
import { FormField } from '../../components/form/FormField';
import { useOverlay } from '../../components/overlay/useOverlay';
import { Text } from '../../components/Text';
import { useServerAction } from '../../store/hooks';
import { spacing, useIsLargeText } from '../../theme';
import { WatchIllustration } from './WatchIllustration';

const pairingFormSchema = z.object({ code: pairingCodeSchema });
type PairingValues = z.infer<typeof pairingFormSchema>;
const validatePairing = createValidator(pairingFormSchema);

export function PairingForm({ onPaired }: { onPaired: () => void }) {
  const { showToast } = useOverlay();
  const isLargeText = useIsLargeText();
  const pairing = useServerAction((api, body: PairingValues) => api.POST('/watch/devices', { body }), {
    not_found: 'That code is wrong or has expired. Check your watch and try again.',
  });
  const codeError = pairing.failure?.code === 'not_found' ? pairing.failure.message : undefined;

  async function pairWatch(values: PairingValues, { resetForm }: FormikHelpers<PairingValues>) {
    const { isSuccess } = await pairing.runAction(pairingFormSchema.parse(values));
    if (!isSuccess) return;
    Keyboard.dismiss();
    resetForm();
    showToast('Your watch is paired');
    onPaired();
  }

  return (
    <Formik initialValues={{ code: '' }} validate={validatePairing} onSubmit={pairWatch}>
      {({ submitForm }) => (
        <Card header={{ title: 'Pair a watch', color: 'teal' }} isPadded>
          <View style={styles.introduction}>
            {!isLargeText && <WatchIllustration />}
            <Text color="textSecondary" style={styles.instructions}>
              Open Daymark on your Apple Watch or Wear OS watch, and enter the code that it shows.
            </Text>
          </View>
          <FormField
            name="code"
            isCode
            label="Code"
            placeholder="XXXXXX"
            error={codeError}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            onChange={pairing.clearFailure}
            onSubmitEditing={() => void submitForm()}
          />
          {!codeError && <FailureBanner failure={pairing.failure} onRetry={() => void submitForm()} />}
          <Button label="Pair watch" isLoading={pairing.isRunning} onPress={() => void submitForm()} />
        </Card>
      )}
    </Formik>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  instructions: { flex: 1 },
});
