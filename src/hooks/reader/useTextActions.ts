import { useDependencies } from "../useDependencies";
import { useErrorReporter } from "../useErrorReporter";
import { useToast } from "../useToast";

/** Hands text or a URL to the clipboard or another app. A failure becomes a toast. */
export function useTextActions() {
  const { clipboard, externalApps } = useDependencies();
  const showToast = useToast();
  const reportError = useErrorReporter();
  return {
    copyText: (text: string) =>
      void clipboard.writeText(text).then(() => showToast({ message: "Copied" }), reportError),
    shareText: (text: string) => void externalApps.shareText(text).catch(reportError),
    openExternally: (url: string) => void externalApps.openUrl(url).catch(reportError),
  };
}
