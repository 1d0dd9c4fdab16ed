import { useCallback } from "react";
import { Platform, StyleSheet, Text } from "react-native";
import Markdown, { MarkdownIt, type RenderRules } from "react-native-markdown-display";

import { resolveWebUrl } from "../services/links/webUrls";
import { FONTS, RADIUS, SPACE, TEXT_STYLES } from "../theme/tokens";
import { createStyleHook } from "../theme/useTheme";

const PARSER = MarkdownIt({ linkify: true });
// "notes.md" is a file name more often than a Moldovan site.
PARSER.linkify.set({ fuzzyLink: false, fuzzyEmail: false });
PARSER.core.ruler.before(
  "inline",
  "checkboxes",
  ({ tokens }: { tokens: { type: string; content: string }[] }) => {
    for (const token of tokens.filter(({ type }) => type === "inline")) {
      token.content = token.content.replace(/^\[ \] /, "☐ ").replace(/^\[x\] /i, "☑ ");
    }
  },
);

const RULES: RenderRules = {
  // The default rule would request the image from its server.
  image: (node) => <Text key={node.key}>[{node.content || "Image"}]</Text>,
};

const MONOSPACE_FONT = Platform.OS === "ios" ? "Menlo" : "monospace";

/** Renders Markdown without any request. Only an http(s) link reaches `onOpenUrl`. */
export function MarkdownText({
  markdown,
  onOpenUrl,
}: {
  markdown: string;
  onOpenUrl?: (url: string) => void;
}) {
  const styles = useStyles();

  // With a new callback, the library would parse the whole note again on each render.
  const handleLinkPress = useCallback(
    (href: string) => {
      const url = resolveWebUrl(href);
      if (url) onOpenUrl?.(url);
      return false;
    },
    [onOpenUrl],
  );

  return (
    <Markdown markdownit={PARSER} rules={RULES} style={styles} onLinkPress={handleLinkPress}>
      {markdown}
    </Markdown>
  );
}

const useStyles = createStyleHook((colors) => {
  const block = { marginVertical: SPACE.xs };
  const heading = { fontFamily: FONTS.serifBold, marginTop: SPACE.md };
  const code = {
    fontFamily: MONOSPACE_FONT,
    fontSize: 14,
    borderWidth: 0,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceMuted,
  };
  return StyleSheet.create({
    body: { ...TEXT_STYLES.reading, color: colors.text },
    paragraph: { marginTop: SPACE.xs, marginBottom: SPACE.sm },
    heading1: { ...heading, fontSize: 23, lineHeight: 31 },
    heading2: { ...heading, fontSize: 20 },
    heading3: { ...heading, fontSize: 18 },
    heading4: { ...heading, fontSize: 17 },
    heading5: { ...heading, fontSize: 17 },
    heading6: { ...heading, fontSize: 17 },
    // Each weight is a family of its own; a weight or style on top would select a system font.
    strong: { fontFamily: FONTS.serifBold, fontWeight: "normal" },
    em: { fontFamily: FONTS.serifItalic, fontStyle: "normal" },
    bullet_list: block,
    ordered_list: block,
    link: { color: colors.primary },
    blockquote: {
      ...block,
      marginLeft: 0,
      paddingLeft: SPACE.md,
      borderColor: colors.accent,
      backgroundColor: "transparent",
    },
    code_inline: { ...code, padding: 0 },
    code_block: { ...code, ...block },
    fence: { ...code, ...block },
    hr: { marginVertical: SPACE.md, backgroundColor: colors.border },
    table: { ...block, borderColor: colors.border },
    tr: { borderColor: colors.border },
  });
});
