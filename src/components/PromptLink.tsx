import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { spacing } from '../theme';

/** A question with the link that answers it. */
export function PromptLink({ prompt, ...buttonProps }: { prompt: string } & ButtonProps) {
  return (
    <View style={styles.row}>
      <Text color="textSecondary">{prompt}</Text>
      <Button variant="link" size="small" {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
