/** Like an Expo module, drops an event that has no listener. */
export function createNativeEmitter() {
  const subscriptions = new Set<{ eventName: string; listener: (event: never) => unknown }>();
  return {
    addListener(eventName: string, listener: (event: never) => unknown) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => void subscriptions.delete(subscription) };
    },
    /** Resolves when the promises of all listeners have settled. */
    async emitEvent(eventName: string, event?: unknown) {
      const matches = [...subscriptions].filter((entry) => entry.eventName === eventName);
      await Promise.all(matches.map(({ listener }) => listener(event as never)));
    },
  };
}
