import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme';

export function QuickAddBar() {
  const navigation = useNavigation();
  return (
    <Card>
      <View style={styles.bar}>
        <Touchable aria-label="Add a task" onPress={() => navigation.navigate('QuickAdd')} style={styles.field}>
          <Icon name="add" size={24} color="textSecondary" />
          <Text variant="rowRegular" color="textTertiary">
            Add a task
          </Text>
        </Touchable>
        <IconButton
          icon="mic"
          label="Dictate a task"
          variant="tinted"
          size={21}
          onPress={() => navigation.navigate('QuickAdd', { shouldDictate: true })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.sm },
  field: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
  },
});
