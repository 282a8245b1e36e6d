import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import type { Services } from '../../src/services/services';
import type { DevSettingsStore } from '../settings';
import { DevButton } from './DevButton';
import { DevMenuSection, SettingSection } from './DevMenuSection';
import { TestLoginSection } from './TestLoginSection';

interface DevMenuProps {
  services: Services;
  settings: DevSettingsStore;
  children?: ReactNode;
}

export function DevMenu({ services, settings, children }: DevMenuProps) {
  const { isDevMenuOpen, isDevMenuVisible } = useStore(settings);

  if (!isDevMenuOpen) {
    return (
      isDevMenuVisible && (
        <Pressable
          role="button"
          aria-label="Dev menu"
          hitSlop={{ bottom: 40 }}
          onPress={() => settings.setState({ isDevMenuOpen: true })}
          style={styles.handle}
        >
          <Text style={styles.handleLabel}>Dev</Text>
        </Pressable>
      )
    );
  }

  return (
    <View role="dialog" aria-label="Dev menu" style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <DevMenuSection title="Dev menu">
          <DevButton label="Close" onPress={() => settings.setState({ isDevMenuOpen: false })} />
          <DevButton
            label={isDevMenuVisible ? 'Hide the handle' : 'Show the handle'}
            onPress={() => settings.setState({ isDevMenuOpen: false, isDevMenuVisible: !isDevMenuVisible })}
          />
        </DevMenuSection>
        <TestLoginSection services={services} onSignIn={() => settings.setState({ isDevMenuOpen: false })} />
        <SettingSection
          settings={settings}
          name="billingOutcome"
          title="Purchases"
          values={['succeed', 'fail', 'cancel', 'slow']}
        />
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: 10,
    right: 12,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 12,
    backgroundColor: 'rgba(120, 135, 140, 0.2)',
  },
  handleLabel: { color: '#7C8A90', fontSize: 11, fontWeight: '600' },
  panel: {
    position: 'absolute',
    top: 52,
    right: 10,
    left: 10,
    maxHeight: '85%',
    borderRadius: 18,
    backgroundColor: '#222C30',
  },
  content: { padding: 16, gap: 14 },
});
