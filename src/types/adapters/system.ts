export type Notifier = {
  /** Prompts if the user has not decided yet, and returns whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
  /** Does nothing without permission. */
  sendNotification: (notification: { title: string; body: string }) => Promise<void>;
  /** Includes the tap that started the app. Returns a function that removes `listener`. */
  subscribeToTaps: (listener: () => void) => () => void;
};

export type Clipboard = {
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<void>;
};

/** Hands content to the operating system or to another app. */
export type ExternalApps = {
  shareText: (text: string) => Promise<void>;
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  /** Opens the system viewer, or the share sheet when no viewer accepts `mimeType`. */
  openFile: (uri: string, mimeType: string) => Promise<void>;
  /** Opens an http(s) URL in the system browser, others in their app. Rejects with no_handler_app. */
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
};

export type Haptics = { playTick: () => void };

export type BackgroundScheduler = { setEnabled: (isEnabled: boolean) => Promise<void> };

/** The storage interface of redux-persist. */
export type SettingsStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type Logger = { logWarning: (message: string, error?: unknown) => void };
