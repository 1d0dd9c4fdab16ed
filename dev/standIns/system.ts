import type { Adapters } from "../../src/types/dependencies";

async function downloadFile(uri: string) {
  const download = decodeURIComponent(new URL(uri).hash.slice(1));
  Object.assign(document.createElement("a"), { href: uri, download }).click();
}

export const browserSystem = {
  notifier: {
    requestPermission: async () => (await Notification.requestPermission()) === "granted",
    async sendNotification({ title, body }) {
      if (Notification.permission === "granted") new Notification(title, { body });
    },
    subscribeToTaps: () => () => {},
  },
  clipboard: {
    readText: () => navigator.clipboard.readText(),
    writeText: (text) => navigator.clipboard.writeText(text),
  },
  externalApps: {
    shareText: async (text) => alert(`The phone's share sheet would receive:\n\n${text}`),
    shareFile: downloadFile,
    openFile: downloadFile,
    openUrl: async (url) => void window.open(url, "_blank", "noopener,noreferrer"),
    openAppSettings: async () => alert("The phone's settings for Tuckleaf would open."),
  },
  haptics: { playTick() {} },
  backgroundScheduler: { async setEnabled() {} },
  settingsStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  logger: { logWarning: (message, error) => console.warn(message, error) },
} satisfies Partial<Adapters>;
