import { createContext } from "react";

import { useRequiredContext } from "./useRequiredContext";

/** A toast with an action stays for 5 seconds and shows its remaining time. */
export type Toast = { message: string; action?: { label: string; onPress: () => void } };

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useToast() {
  return useRequiredContext(ToastContext, "ToastProvider");
}
