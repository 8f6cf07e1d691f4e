import * as Notifications from "expo-notifications";

async function createChannels(channelNames) {
  for (const [channelId, name] of Object.entries(channelNames)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH
    });
  }
}

/** Returns `{status}`: "denied", "unavailable", or "granted" with `token` and `platform`. */
async function register({ channelNames, canPrompt }) {
  // Android 13 shows no permission prompt until a channel exists.
  await createChannels(channelNames);
  const permission = canPrompt
    ? await Notifications.requestPermissionsAsync()
    : await Notifications.getPermissionsAsync();
  if (!permission.granted) return { status: "denied" };

  try {
    const { data: token, type: platform } = await Notifications.getDevicePushTokenAsync();
    return { status: "granted", token, platform };
  } catch {
    // Expo Go, a phone without Google services and an offline phone have no token.
    return { status: "unavailable" };
  }
}

/** Android shows no data message in the foreground. Its local copy goes through the handler. */
function presentLocalCopy({ request }) {
  const channelId = request.trigger?.remoteMessage?.data.channelId;
  if (!channelId) return;
  const { title, body, data } = request.content;
  Notifications.scheduleNotificationAsync({
    identifier: request.identifier,
    content: { title, body, data },
    trigger: { channelId }
  });
}

/** `handler(data)` runs for a push that arrives in the foreground, and returns whether to alert. */
function onMessage(handler) {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const shouldAlert = handler(notification.request.content.data);
      return {
        shouldShowBanner: shouldAlert,
        shouldShowList: shouldAlert,
        shouldPlaySound: shouldAlert,
        shouldSetBadge: false
      };
    }
  });
  const subscription = Notifications.addNotificationReceivedListener(presentLocalCopy);
  return () => {
    subscription.remove();
    Notifications.setNotificationHandler(null);
  };
}

/** `handler(data)` runs once for each tapped push, including the one that started the app. */
function onOpen(handler) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export const pushService = {
  register,
  onMessage,
  onOpen,
  dismissAll: () => Notifications.dismissAllNotificationsAsync()
};
