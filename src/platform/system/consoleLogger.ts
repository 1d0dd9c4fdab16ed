import type { Logger } from "../../types/adapters/system";

export const consoleLogger: Logger = {
  logWarning: (message, error) => console.warn(message, error ?? ""),
};
