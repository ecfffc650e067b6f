import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import {
  dismissNotification,
  getShownNotification,
  subscribeToNotifications,
  tapNotification,
} from './fakeNotifications';

const VISIBLE_DURATION_MS = 8000;

/** Stands in for the phone's notification banner. */
export function PushBanner(): ReactElement | null {
  const message = useSyncExternalStore(subscribeToNotifications, getShownNotification);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => dismissNotification(message), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <Pressable
      role="button"
      aria-label={`Notification: ${message.title}`}
      onPress={() => tapNotification(message)}
      style={styles.banner}
    >
      <Text style={styles.sender}>Plotling · now</Text>
      <Text style={styles.title}>{message.title}</Text>
      <Text style={styles.body}>{message.body}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 12,
    left: 8,
    right: 8,
    gap: 2,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 22,
    backgroundColor: '#2C2C2E',
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.35)',
  },
  sender: { color: '#C7C7CC', fontSize: 12 },
  title: { color: '#FFFFFF', fontSize: 15, fontWeight: '600' },
  body: { color: '#FFFFFF', fontSize: 14, lineHeight: 19 },
});
