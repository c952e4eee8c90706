import * as Notifications from 'expo-notifications';

const messageOf = (notification) => notification.request.content.data;

/**
 * The PushService. `register` gives this device's own token, or null when push is refused. Handlers
 * get `{ kind, targetPath, body, environmentId }`, and each `on…` returns a function that stops it.
 */
export const devicePush = {
  async register() {
    // Android asks for permission only once a channel exists.
    await Notifications.setNotificationChannelAsync('default', {
      name: 'School updates',
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? (await Notifications.getDevicePushTokenAsync()).data : null;
  },

  onReceive(handler) {
    const listener = Notifications.addNotificationReceivedListener((received) =>
      handler(messageOf(received)),
    );
    return () => listener.remove();
  },

  onOpen(handler) {
    function open(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(messageOf(response.notification));
    }
    // The tap that started the app came before any listener.
    open(Notifications.getLastNotificationResponse());
    const listener = Notifications.addNotificationResponseReceivedListener(open);
    return () => listener.remove();
  },
};
