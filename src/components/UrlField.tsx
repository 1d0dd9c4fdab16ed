import type { ComponentProps } from "react";

import { useAsyncAction } from "../hooks/useAsyncAction";
import { useDependencies } from "../hooks/useDependencies";
import { useToast } from "../hooks/useToast";
import { findUrls } from "../services/links/findUrls";
import { LabeledButton } from "./LabeledButton";
import { TextField, URL_INPUT_PROPS } from "./TextField";

type UrlFieldProps = ComponentProps<typeof TextField> & { onChangeText: (text: string) => void };

/** A field for a web address. Its Paste button takes the first URL out of the copied text. */
export function UrlField(props: UrlFieldProps) {
  const { clipboard } = useDependencies();
  const showToast = useToast();
  const [pasteAddress] = useAsyncAction(async () => {
    const copiedText = (await clipboard.readText()).trim();
    if (copiedText === "") showToast({ message: "Nothing to paste" });
    else props.onChangeText(findUrls(copiedText)[0] ?? copiedText);
  });
  return (
    <TextField
      trailing={<LabeledButton label="Paste" variant="plain" isCompact onPress={pasteAddress} />}
      {...URL_INPUT_PROPS}
      {...props}
    />
  );
}
