export type WebViews = {
  /** Deletes the in-app browser's cookies, site storage and cache. */
  clearBrowsingData: () => Promise<void>;
};
