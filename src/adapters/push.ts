import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export type PushPermission = 'granted' | 'undetermined' | 'denied' | 'unavailable';

export interface Push {
  /** Reads the permission without prompting. */
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Resolves to null without the permission, or in a build that has no push service. */
  getToken: () => Promise<string | null>;
  /** Reports the data of each tapped notification, including the one that launched the app. */
  subscribeToTaps: (listener: (data: Record<string, unknown>) => void) => () => void;
}

function toPermission(response: Notifications.NotificationPermissionsStatus): PushPermission {
  if (response.granted) {
    return 'granted';
  }
  // Android reports "denied" before the first prompt.
  return response.canAskAgain ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<PushPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<PushPermission> {
  // Android 13 shows no prompt until a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Timio',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return toPermission(await Notifications.requestPermissionsAsync());
}

async function getToken(): Promise<string | null> {
  if ((await getPermission()) !== 'granted') {
    return null;
  }
  try {
    const { data } = await Notifications.getDevicePushTokenAsync();
    return typeof data === 'string' ? data : null;
  } catch {
    // Expo Go and Android builds without Firebase configuration have no token.
    return null;
  }
}

const subscribeToTaps: Push['subscribeToTaps'] = (listener) => {
  function reportTap(response: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this tap again.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data ?? {});
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    reportTap(launchResponse);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
};

export const nativePush: Push = { getPermission, requestPermission, getToken, subscribeToTaps };
