import { emailSchema } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { useRef } from 'react';
import { type TextInput, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import { AppMark } from '../../components/AppMark';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { createValidator } from '../../components/form/createValidator';
import { EmailField, PasswordField } from '../../components/form/credentialFields';
import { PromptLink } from '../../components/PromptLink';
import { SurfaceContext } from '../../components/surface';
import { Text } from '../../components/Text';
import { useAsyncAction, useSession } from '../../store/hooks';
import { createThemedStyles, sizes, spacing, useIsLargeText } from '../../theme';
import { ButtonGroup } from './ButtonGroup';
import { GoogleButton } from './GoogleButton';

const formSchema = z.object({ email: emailSchema, password: z.string().min(1, 'Enter your password.') });
const FAILURE_MESSAGES = { invalid_credentials: 'That e-mail and password don’t match.' };

/** Keeps the Sign in button above the keyboard while the password is typed. */
const KEYBOARD_CLEARANCE = 112;

export function SignInScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { signIn, expiredEmail } = useSession();
  const { runAction, isRunning, failure } = useAsyncAction(signIn, FAILURE_MESSAGES);
  const passwordRef = useRef<TextInput>(null);
  const form = useFormik({
    initialValues: { email: expiredEmail ?? '', password: '' },
    validate: createValidator(formSchema),
    onSubmit: (values) => runAction(formSchema.parse(values)),
  });
  const { email } = form.values;
  const resetLink = (
    <Button
      variant="link"
      size="small"
      label="Forgot password?"
      onPress={() => navigation.navigate('RequestReset', { email })}
    />
  );

  return (
    <SurfaceContext value="card">
      <View style={[styles.screen, { paddingTop: insets.top }]}>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <AppMark />
          <View style={styles.introduction}>
            <Text role="heading" variant="hero">
              Make your day{'\n'}add up.
            </Text>
            <Text variant="rowRegular" color="textSecondary">
              Tasks, projects and the time they take. On every device, with or without signal.
            </Text>
          </View>
          {expiredEmail !== null && (
            <Banner isInline message="You were signed out. Your changes are safe and will sync when you sign in." />
          )}
          <FormikProvider value={form}>
            <EmailField onSubmitEditing={() => passwordRef.current?.focus()} />
            <PasswordField
              ref={passwordRef}
              onSubmitEditing={form.submitForm}
              labelAccessory={!isLargeText && resetLink}
            />
          </FormikProvider>
          {isLargeText && resetLink}
          <FailureBanner failure={failure} onRetry={form.submitForm} />
          <ButtonGroup>
            <Button label="Sign in" isLoading={isRunning} onPress={form.submitForm} />
            <GoogleButton isDisabled={isRunning} />
          </ButtonGroup>
          <PromptLink
            prompt="New to Daymark?"
            label="Create an account"
            onPress={() => navigation.navigate('CreateAccount', { email })}
          />
        </KeyboardAwareScrollView>
      </View>
    </SurfaceContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  content: {
    flexGrow: 1,
    // Anchored to the top, so that an error banner does not move the fields.
    gap: spacing.lg,
    paddingTop: spacing.xxl + spacing.sm,
    paddingHorizontal: sizes.pageInset,
  },
  introduction: { gap: spacing.sm, marginTop: spacing.md, marginBottom: spacing.lg },
}));
