import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useImagePaths } from "../../hooks/reader/useImagePaths";
import { useReaderMessages } from "../../hooks/reader/useReaderMessages";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useHardwareBack } from "../../hooks/useHardwareBack";
import { useSetting } from "../../hooks/useSetting";
import { ThemeScope, useTheme } from "../../theme/useTheme";
import type { ImageStorage, ReaderArticle } from "../../types/reader";
import { Column } from "../Flex";
import { IconButton } from "../IconButton";
import { BottomSheet } from "../overlays/BottomSheet";
import { FootnoteSheet } from "./FootnoteSheet";
import { LinkMenu } from "./LinkMenu";
import { ReaderDocument } from "./ReaderDocument";
import { ReaderFooter } from "./ReaderFooter";
import { ReaderSettingsControls } from "./ReaderSettingsControls";
import { READER_TOOLBAR_HEIGHT, ReaderToolbar } from "./ReaderToolbar";
import { TextSelectionBar } from "./TextSelectionBar";

type ArticleReaderProps = {
  article: ReaderArticle | null;
  imageStorage: ImageStorage;
  /** Fills the screen under the toolbar while `article` is null. */
  fallback?: ReactNode;
  /** Up to five IconButtons with color "text", after the settings button. */
  actions?: ReactNode;
  /** A bottom bar that hides with the toolbar. */
  footer?: ReactNode;
  /** A fraction of the text. It is read when `article.id` changes. */
  initialPosition?: number;
  /** `position` is 1 when the end is visible. */
  onPositionChange?: (position: number) => void;
  /** The default closes the screen. */
  onBack?: () => void;
};

/** A whole screen. Its slots render in the reader's theme. */
export function ArticleReader(props: ArticleReaderProps) {
  const [{ theme }] = useSetting("reader");
  return (
    <ThemeScope value={theme}>
      <ThemedReader {...props} />
    </ThemeScope>
  );
}

function ThemedReader(props: ArticleReaderProps) {
  const { article, imageStorage, footer, initialPosition = 0, onPositionChange } = props;
  const theme = useTheme();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const safeArea = useSafeAreaInsets();
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const imagePaths = useImagePaths(article?.html ?? "", imageStorage);
  const {
    scroll,
    link,
    setLink,
    footnote,
    setFootnote,
    selectedText,
    setSelectedText,
    handleMessage,
  } = useReaderMessages({ articleId: article?.id, imagePaths, initialPosition, onPositionChange });
  const hasSelection = selectedText !== "";
  const insets = {
    top: safeArea.top + READER_TOOLBAR_HEIGHT,
    bottom: footer ? footerHeight : safeArea.bottom,
  };
  useHardwareBack(isFocused && hasSelection, () => setSelectedText(""));

  return (
    <Column isFlexible style={{ overflow: "hidden", backgroundColor: theme.colors.background }}>
      {isFocused && <StatusBar style={theme.name === "dark" ? "light" : "dark"} />}
      <ReaderToolbar progress={article && scroll.progress} isHidden={scroll.isToolbarHidden}>
        <IconButton
          icon="chevron-back"
          label="Back"
          color="text"
          onPress={props.onBack ?? navigation.goBack}
        />
        <Column isFlexible />
        {article && (
          <IconButton
            icon="text-outline"
            label="Reading settings"
            color="text"
            onPress={() => setIsSettingsOpen(true)}
          />
        )}
        {props.actions}
      </ReaderToolbar>
      {article ? (
        <ReaderDocument
          article={article}
          imageStorage={imageStorage}
          imagePaths={imagePaths}
          insets={insets}
          position={scroll.position}
          hasSelection={hasSelection}
          onMessage={handleMessage}
        />
      ) : (
        <Column isFlexible style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
          {props.fallback}
        </Column>
      )}
      {footer ? (
        <ReaderFooter
          isHidden={scroll.isToolbarHidden}
          height={footerHeight}
          onHeightChange={setFooterHeight}
        >
          {footer}
        </ReaderFooter>
      ) : null}
      {article && hasSelection && (
        <TextSelectionBar
          article={article}
          text={selectedText}
          bottomInset={insets.bottom}
          onDone={() => setSelectedText("")}
        />
      )}
      {footnote && (
        <FootnoteSheet
          footnote={footnote}
          onLinkPress={setLink}
          onClose={() => setFootnote(null)}
        />
      )}
      {link && <LinkMenu link={link} onClose={() => setLink(null)} />}
      {isSettingsOpen && (
        <BottomSheet
          title="Reading settings"
          hasScrim={false}
          onClose={() => setIsSettingsOpen(false)}
        >
          <ReaderSettingsControls />
        </BottomSheet>
      )}
    </Column>
  );
}
