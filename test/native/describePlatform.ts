import { Platform } from "react-native";

/** Declares tests that apply to the Jest project of one platform only. */
export function describePlatform(platform: "ios" | "android", declareTests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, declareTests);
}
