import { Pressable, StyleSheet, Text } from 'react-native';

interface DevButtonProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function DevButton({ label, isSelected = false, onPress }: DevButtonProps) {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.button, isSelected && styles.selectedButton]}>
      <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 12, paddingVertical: 9, borderRadius: 10, backgroundColor: '#3A464B' },
  selectedButton: { backgroundColor: '#3BE0A6' },
  label: { color: '#F2F6F5', fontSize: 13, fontWeight: '600' },
  selectedLabel: { color: '#11191C' },
});
