import { useSaveToast } from "../../hooks/useSaveToast";
import { useTextActions } from "../../hooks/reader/useTextActions";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useDependencies } from "../../hooks/useDependencies";
import { useErrorReporter } from "../../hooks/useErrorReporter";
import { getPlaceholderTitle, saveLink } from "../../services/links/saveLink";
import { decodeUrlText, getDomain, resolveWebUrl } from "../../services/links/webUrls";
import { truncateText } from "../../services/text";
import type { ReaderLink } from "../../types/reader";
import { type MenuOption, MenuSheet } from "../overlays/MenuSheet";

const MAX_ADDRESS_LENGTH = 80;

export function LinkMenu({
  link: { url, label },
  onClose,
}: {
  link: ReaderLink;
  onClose: () => void;
}) {
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const reportError = useErrorReporter();
  const showSaveToast = useSaveToast();
  const { copyText, shareText, openExternally } = useTextActions();

  if (resolveWebUrl(url) === null) {
    const address = decodeUrlText(url.replace(/^\w+:|\?.*/g, ""));
    const isEmail = url.startsWith("mailto:");
    const contactOptions: MenuOption[] = [
      {
        title: isEmail ? "Write an email" : "Call",
        icon: isEmail ? "mail-outline" : "call-outline",
        onPress: () => openExternally(url),
      },
      { title: "Copy", icon: "copy-outline", onPress: () => copyText(address) },
    ];
    return <MenuSheet title={address} options={contactOptions} onClose={onClose} />;
  }

  const options: MenuOption[] = [
    {
      title: "Open in browser",
      subtitle: truncateText(getPlaceholderTitle(url), MAX_ADDRESS_LENGTH),
      icon: "globe-outline",
      onPress: () => navigation.push("Browser", { url }),
    },
    {
      title: "Save to library",
      icon: "bookmark-outline",
      onPress: () => saveLink(dependencies, { url }).then(showSaveToast, reportError),
    },
    { title: "Copy link", icon: "copy-outline", onPress: () => copyText(url) },
    { title: "Share link", icon: "share-outline", onPress: () => shareText(url) },
  ];
  return <MenuSheet title={label || getDomain(url)} options={options} onClose={onClose} />;
}
