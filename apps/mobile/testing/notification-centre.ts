const listeners = new Map();
const emit = (name, event) => Promise.all([...(listeners.get(name) ?? [])].map((listener) => listener(event)));

/**
 * Stands in for the native half of expo-notifications, after its permissions, scheduler, handler and emitter modules.
 * The app is in front, so a notification is shown only if the handler asks for a banner.
 */
export const centre = {
  __expo_module_name__: "NotificationCentre",
  status: "undetermined",
  /** What the user answers to the prompt. */
  answer: "granted",
  prompts: 0,
  channels: new Set(),
  shown: [],
  waiting: new Map(),
  lastResponse: null,

  reset() {
    Object.assign(centre, { status: "granted", answer: "granted", prompts: 0, shown: [], lastResponse: null });
    centre.channels.clear();
  },
  async tap(notification) {
    centre.lastResponse = { actionIdentifier: "expo.modules.notifications.actions.DEFAULT", notification };
    await emit("onDidReceiveNotificationResponse", centre.lastResponse);
  },

  addListener(name, listener) {
    listeners.set(name, (listeners.get(name) ?? new Set()).add(listener));
    return { remove: () => listeners.get(name).delete(listener) };
  },
  emit,
  getPermissionsAsync: async () => ({
    status: centre.status,
    granted: centre.status === "granted",
    canAskAgain: centre.status !== "denied",
  }),
  async requestPermissionsAsync() {
    centre.prompts++;
    centre.status = centre.answer;
    return centre.getPermissionsAsync();
  },
  setNotificationChannelAsync: async (id) => centre.channels.add(id),
  async scheduleNotificationAsync(id, content, trigger) {
    if (trigger && !centre.channels.has(trigger.channelId)) throw new Error("No such channel");
    const notification = { request: { identifier: id, content, trigger } };
    centre.waiting.set(id, notification);
    await emit("onHandleNotification", { id, notification });
    return id;
  },
  async handleNotificationAsync(id, { shouldShowBanner }) {
    if (shouldShowBanner && centre.status === "granted") centre.shown.push(centre.waiting.get(id));
  },
  dismissAllNotificationsAsync: async () => void (centre.shown = []),
  getLastNotificationResponse: () => centre.lastResponse,
  clearLastNotificationResponse: () => void (centre.lastResponse = null),
  getDevicePushTokenAsync: async () => "device-token",
  getRegistrationInfoAsync: async () => null,
};
