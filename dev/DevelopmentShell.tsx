import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { ControlPanel } from './ControlPanel';
import { useSystemSettings } from './simulatedDevice';

const { onFinishHydration, hasHydrated } = useSystemSettings.persist;

/** Starts the app once the simulated system has loaded its settings, and puts the control panel above it. */
export function DevelopmentShell({ children }: { children?: ReactNode }): ReactNode {
  const isSystemReady = useSyncExternalStore(onFinishHydration, hasHydrated);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <View style={styles.shell}>
      {isSystemReady && children}
      {isPanelOpen ? (
        <ControlPanel onClose={() => setIsPanelOpen(false)} />
      ) : (
        <Pressable
          id="dev-handle"
          role="button"
          hitSlop={12}
          onPress={() => setIsPanelOpen(true)}
          style={styles.handle}
        >
          <Text style={styles.handleText}>DEV</Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1 },
  handle: {
    position: 'absolute',
    top: '50%',
    right: -20,
    width: 56,
    backgroundColor: 'black',
    transform: [{ rotate: '-90deg' }],
  },
  handleText: { color: 'white', fontSize: 11, lineHeight: 16, textAlign: 'center' },
});
