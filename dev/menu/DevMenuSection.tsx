import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import type { DevSettings, DevSettingsStore } from '../settings';
import { DevButton } from './DevButton';

export function DevMenuSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

interface SettingSectionProps<Name extends keyof DevSettings> {
  settings: DevSettingsStore;
  name: Name;
  title: string;
  values: readonly DevSettings[Name][];
}

export function SettingSection<Name extends keyof DevSettings>(props: SettingSectionProps<Name>) {
  const { settings, name, title, values } = props;
  const selectedValue = useStore(settings, (state) => state[name]);

  return (
    <DevMenuSection title={title}>
      {values.map((value) => (
        <DevButton
          key={String(value)}
          label={String(value)}
          isSelected={value === selectedValue}
          onPress={() => settings.setState({ [name]: value })}
        />
      ))}
    </DevMenuSection>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { color: '#B0BCC0', fontSize: 13 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
