export function createFakeWebViews() {
  const webViews = {
    clearCount: 0,
    async clearBrowsingData() {
      webViews.clearCount += 1;
    },
  };
  return webViews;
}
