import { useNavigation } from '@react-navigation/native';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SurfaceContext } from '../../components/surface';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { ScreenProps } from '../../navigation/routeTable';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { DictationFailureBanner } from './DictationFailureBanner';
import { DictationPanel } from './DictationPanel';
import { QuickAddForm } from './QuickAddForm';
import type { QuickAddParamList } from './routes';
import { useDictation } from './useDictation';
import { useQuickAdd } from './useQuickAdd';

export function QuickAddScreen({ route: { params } }: ScreenProps<QuickAddParamList, 'QuickAdd'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // With the keyboard closed, the card extends into the bottom inset to cover the tab bar's labels.
  const restingOffset = Math.max(insets.bottom - 2 * sizes.cardMargin, 0);
  const navigation = useNavigation();
  const quickAdd = useQuickAdd(params);
  const dictation = useDictation(params?.shouldDictate ?? false, quickAdd.appendTranscript);

  useDiscardConfirmation(quickAdd.text.trim() !== '', quickAdd.forgetDraft);

  function startDictation() {
    quickAdd.clearOutcome();
    dictation.startListening();
  }

  function closeCard() {
    Keyboard.dismiss();
    navigation.goBack();
  }

  return (
    <View style={styles.fill}>
      <Pressable
        role="button"
        aria-label="Close quick add"
        onPress={closeCard}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        keyboardVerticalOffset={-restingOffset}
        style={[styles.container, { paddingTop: insets.top + sizes.touchTarget }]}
      >
        <View
          onAccessibilityEscape={closeCard}
          style={[styles.card, { marginBottom: restingOffset + sizes.cardMargin }]}
        >
          <SurfaceContext value="card">
            {dictation.failure && (
              <View style={styles.banner}>
                <DictationFailureBanner
                  failure={dictation.failure}
                  onRetry={dictation.startListening}
                  onDismiss={dictation.dismissFailure}
                />
              </View>
            )}
            {dictation.isListening ? (
              <DictationPanel
                transcript={dictation.transcript}
                onStop={dictation.stopListening}
                onCancel={dictation.cancelListening}
              />
            ) : (
              <QuickAddForm quickAdd={quickAdd} onDictate={startDictation} />
            )}
          </SurfaceContext>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end' },
  card: {
    flexShrink: 1,
    marginHorizontal: sizes.cardMargin,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  banner: { marginTop: spacing.lg },
}));
