import { useEffect } from "react";

import { useAppSelector } from "../store/createStore";
import { useToast } from "./useToast";

/** Shows the failures of work that no tap started, such as an automatic backup. */
export function useFailureToasts(): void {
  const showToast = useToast();
  const message = useAppSelector((state) => state.session.failureMessages.at(-1));
  useEffect(() => {
    if (message) showToast({ message });
  }, [message, showToast]);
}
