import * as Notifications from "expo-notifications";

import { pushService } from "@/adapters/push-service";

const OPTIONS = { channelNames: { jobs: "Jobs", messages: "Messages" }, canPrompt: true };
const CONTENT = { title: "Samer", body: "I'm here", data: { type: "message", threadId: "job-1" } };
const NOTIFICATION = { request: { identifier: "job-1", content: CONTENT } };

const removeSubscription = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  const subscription = { remove: removeSubscription };
  Notifications.addNotificationReceivedListener.mockReturnValue(subscription);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: "android", data: "token-1" });
});

describe("register", () => {
  test("returns the device's native token", async () => {
    expect(await pushService.register(OPTIONS)).toEqual({
      status: "granted",
      token: "token-1",
      platform: "android"
    });
  });

  test("creates both channels at high importance before it prompts", async () => {
    let channelsAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelsAtPrompt = [...Notifications.setNotificationChannelAsync.mock.calls];
      return { granted: true };
    });

    await pushService.register(OPTIONS);

    const importance = Notifications.AndroidImportance.HIGH;
    expect(channelsAtPrompt).toEqual([
      ["jobs", { name: "Jobs", importance }],
      ["messages", { name: "Messages", importance }]
    ]);
  });

  test("reports a refused prompt as denied", async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await pushService.register(OPTIONS)).toEqual({ status: "denied" });
  });

  test("only reads the permission when it may not prompt", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

    await pushService.register({ ...OPTIONS, canPrompt: false });

    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test("reports a phone that has no token as unavailable", async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error("not in Expo Go"));

    expect(await pushService.register(OPTIONS)).toEqual({ status: "unavailable" });
  });
});

describe("onMessage", () => {
  function receiveNotification(trigger) {
    pushService.onMessage(() => true);
    const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;
    listener({ request: { ...NOTIFICATION.request, trigger } });
  }

  test.each([
    ["job-1", true],
    ["job-2", false]
  ])("with a handler that accepts %s, a push for job-1 alerts: %s", async (threadId, isShown) => {
    pushService.onMessage((data) => data.threadId === threadId);
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification(NOTIFICATION)).toMatchObject({
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown
    });
  });

  test("presents an Android data message on its channel", () => {
    receiveNotification({ remoteMessage: { data: { channelId: "messages" } } });

    expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
      [{ identifier: "job-1", content: CONTENT, trigger: { channelId: "messages" } }]
    ]);
  });

  test.each([
    ["its own local copy", { channelId: "messages" }],
    ["an iOS push", { type: "push", payload: {} }]
  ])("does not present %s again", (_description, trigger) => {
    receiveNotification(trigger);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test("removes its handler and listener when stopped", () => {
    const stopListening = pushService.onMessage(() => true);

    stopListening();

    expect(Notifications.setNotificationHandler).toHaveBeenLastCalledWith(null);
    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });
});

describe("onOpen", () => {
  test("reports a tap while the app runs", () => {
    const handler = jest.fn();
    pushService.onOpen(handler);
    const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    listener({ notification: NOTIFICATION });

    expect(handler.mock.calls).toEqual([[CONTENT.data]]);
  });

  test("reports the tap that started the app to the first subscription only", () => {
    const { clearLastNotificationResponse, getLastNotificationResponse } = Notifications;
    getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });
    clearLastNotificationResponse.mockImplementation(() => getLastNotificationResponse.mockReset());
    const handler = jest.fn();

    pushService.onOpen(handler);
    pushService.onOpen(handler);

    expect(handler.mock.calls).toEqual([[CONTENT.data]]);
  });
});
