type ExternalCall = { method: string; value?: string; mimeType?: string };

/** In-memory fakes of the adapters in `types/adapters/system.ts`, which record what they receive. */
export function createFakeSystem() {
  const storedSettings = new Map<string, string>();
  const tapListeners = new Set<() => void>();
  const calls: ExternalCall[] = [];
  const warnings: string[] = [];

  function createCallRecorder(method: string) {
    return async (value?: string, mimeType?: string) =>
      void calls.push({ method, value, mimeType });
  }

  const notifier = {
    isPermitted: true,
    permissionRequestCount: 0,
    notifications: [] as { title: string; body: string }[],
    async requestPermission() {
      notifier.permissionRequestCount += 1;
      return notifier.isPermitted;
    },
    async sendNotification(notification: { title: string; body: string }) {
      if (notifier.isPermitted) notifier.notifications.push(notification);
    },
    subscribeToTaps(listener: () => void) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    tapNotification: () => tapListeners.forEach((listener) => listener()),
  };

  const clipboard = {
    text: "",
    readCount: 0,
    async readText() {
      clipboard.readCount += 1;
      return clipboard.text;
    },
    async writeText(text: string) {
      clipboard.text = text;
    },
  };

  const backgroundScheduler = {
    isEnabled: false,
    async setEnabled(isEnabled: boolean) {
      backgroundScheduler.isEnabled = isEnabled;
    },
  };

  return {
    notifier,
    clipboard,
    backgroundScheduler,
    externalApps: {
      calls,
      shareText: createCallRecorder("shareText"),
      shareFile: createCallRecorder("shareFile"),
      openFile: createCallRecorder("openFile"),
      openUrl: createCallRecorder("openUrl"),
      openAppSettings: createCallRecorder("openAppSettings"),
    },
    haptics: { playTick() {} },
    settingsStorage: {
      getItem: async (key: string) => storedSettings.get(key) ?? null,
      setItem: async (key: string, value: string) => void storedSettings.set(key, value),
      removeItem: async (key: string) => void storedSettings.delete(key),
    },
    logger: { warnings, logWarning: (message: string) => void warnings.push(message) },
  };
}
