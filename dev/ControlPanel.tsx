import { useState, type ReactNode } from 'react';
import { Button, ScrollView, StyleSheet, Switch, Text, TextInput, View } from 'react-native';
import { FORMATTERS } from '@/lib/formatter';
import type { PostedNotification } from './fakeCaptureSource';
import { KAKAOTALK_PACKAGE, SCRIPTED_NOTIFICATIONS } from './scriptedNotifications';
import { useSystemSettings } from './simulatedDevice';

function LabelledSwitch({
  label,
  isOn,
  onChange,
}: {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactNode {
  return (
    <View style={styles.row}>
      <Switch aria-label={label} value={isOn} onValueChange={onChange} />
      <Text>{label}</Text>
    </View>
  );
}

export function ControlPanel({ onClose }: { onClose: () => void }): ReactNode {
  const { alertPermission, capturePermission, isOnline } = useSystemSettings();
  const [title, setTitle] = useState('');
  const [body, setBody] = useState('');
  const hasAccess = capturePermission === 'granted';

  function postNotification(notification: PostedNotification): void {
    void devControls.postNotification(notification);
    onClose();
  }

  function tapNotification(route: string): void {
    devControls.tapNotification(route);
    onClose();
  }

  return (
    <ScrollView
      style={styles.panel}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <Button title="Close controls" onPress={onClose} />
      <Text style={styles.heading}>System</Text>
      <LabelledSwitch label="Online" isOn={isOnline} onChange={devControls.setOnline} />
      <LabelledSwitch
        label="Alert permission"
        isOn={alertPermission === 'granted'}
        onChange={(isOn) => devControls.setAlertPermission(isOn ? 'granted' : 'denied')}
      />
      <LabelledSwitch
        label="Notification access (needed to post)"
        isOn={hasAccess}
        onChange={(isOn) => devControls.setCapturePermission(isOn ? 'granted' : 'denied')}
      />

      <Button title="Run the background task" onPress={() => devControls.runBackgroundTask()} />

      <Text style={styles.heading}>Post a notification</Text>
      <View style={styles.row}>
        {Object.entries(SCRIPTED_NOTIFICATIONS).map(([label, notification]) => (
          <Button
            key={label}
            title={label}
            disabled={!hasAccess}
            onPress={() => postNotification(notification)}
          />
        ))}
      </View>
      <TextInput
        aria-label="Title"
        placeholder="Title"
        value={title}
        onChangeText={setTitle}
        style={styles.input}
      />
      <TextInput
        multiline
        aria-label="Body"
        placeholder="Body"
        value={body}
        onChangeText={setBody}
        style={styles.input}
      />
      <Button
        title="Post from KakaoTalk"
        disabled={!hasAccess}
        onPress={() => postNotification({ packageName: KAKAOTALK_PACKAGE, title, body })}
      />

      <Text style={styles.heading}>Scheduled alerts (press to tap)</Text>
      {devControls.getScheduledAlerts().map((alert) => (
        <Text key={alert.id} onPress={() => tapNotification(alert.route)}>
          {FORMATTERS.en.formatInstant(alert.fireAt)}: {alert.title} ({alert.body})
        </Text>
      ))}
      <Text style={styles.heading}>Presented notifications</Text>
      {devControls.getPresentedNotifications().map((notification, index) => (
        <Text key={index} onPress={() => tapNotification(notification.route)}>
          {notification.title} ({notification.body})
        </Text>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', inset: 0, backgroundColor: 'white' },
  content: { gap: 10, padding: 16, paddingVertical: 56 },
  heading: { marginTop: 8, fontSize: 16, fontWeight: 'bold' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  input: { minHeight: 44, padding: 8, borderWidth: 1, borderColor: 'gray' },
});
