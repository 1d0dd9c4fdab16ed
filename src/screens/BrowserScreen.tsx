import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";

import { AddressBar } from "../components/browser/AddressBar";
import { BrowserMenu } from "../components/browser/BrowserMenu";
import { BrowserToolbar } from "../components/browser/BrowserToolbar";
import { LoadFailure } from "../components/browser/LoadFailure";
import { SaveButton } from "../components/browser/SaveButton";
import { Column } from "../components/Flex";
import { ArticleReader } from "../components/reader/ArticleReader";
import { ScreenLayout } from "../components/ScreenLayout";
import { useBrowserSession } from "../hooks/browser/useBrowserSession";
import { useCleanView } from "../hooks/browser/useCleanView";
import { usePageSaving } from "../hooks/browser/usePageSaving";
import { useRequestGuard } from "../hooks/browser/useRequestGuard";
import { useDependencies } from "../hooks/useDependencies";
import { useHardwareBack } from "../hooks/useHardwareBack";
import { DURATION_MS } from "../theme/tokens";
import { createStyleHook } from "../theme/useTheme";
import type { RouteProps } from "../types/navigation";

export function BrowserScreen({ navigation, route }: RouteProps<"Browser">) {
  const styles = useStyles();
  const { BrowserView } = useDependencies().webViews;
  const isFocused = useIsFocused();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { viewKey, viewProps, session } = useBrowserSession(route.params.url);
  const saving = usePageSaving(session, route.params);
  const cleanView = useCleanView(session);
  const isReading = cleanView.article !== null;
  const guardProps = useRequestGuard(isFocused && !isReading);
  const openMenu = () => setIsMenuOpen(true);

  // Android's back button and iOS's swipe go through the page history before they close the screen.
  useHardwareBack(isFocused && session.canGoBack && !isReading, session.goBack);
  useHardwareBack(isFocused && isReading, cleanView.closeView);
  const gestureEnabled = !session.canGoBack && !isReading;
  useEffect(() => navigation.setOptions({ gestureEnabled }), [navigation, gestureEnabled]);

  return (
    // On iOS, the web view moves its focused field above the keyboard by itself.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === "android"}
      style={styles.screen}
    >
      <Column isFlexible collapsable={false} aria-hidden={isReading}>
        <ScreenLayout isWide>
          <AddressBar session={session} onClose={navigation.goBack} />
          <Column isFlexible>
            <Column isFlexible collapsable={false} aria-hidden={!session.hasContent}>
              <BrowserView key={viewKey} {...viewProps} {...guardProps} />
            </Column>
            {!session.hasContent && (
              <View style={[StyleSheet.absoluteFill, styles.screen]}>
                {!session.isLoading && (
                  <LoadFailure session={session} savedItem={saving.savedItem} />
                )}
              </View>
            )}
          </Column>
          <BrowserToolbar
            session={session}
            saving={saving}
            isReaderOpening={cleanView.isOpening}
            onReaderPress={cleanView.openView}
            onMenuPress={openMenu}
          />
        </ScreenLayout>
      </Column>
      {isReading && (
        <Animated.View
          entering={FadeIn.duration(DURATION_MS.medium)}
          style={StyleSheet.absoluteFill}
        >
          <ArticleReader
            article={cleanView.article}
            imageStorage="cache"
            actions={<SaveButton saving={saving} color="text" onSavedPress={openMenu} />}
            onBack={cleanView.closeView}
          />
        </Animated.View>
      )}
      {isMenuOpen && (
        <BrowserMenu session={session} saving={saving} onClose={() => setIsMenuOpen(false)} />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } }),
);
