require("react-native-gesture-handler/jestSetup");
require("react-native-reanimated").setUpTests();
require("@testing-library/react-native").configure({ asyncUtilTimeout: 20_000 });

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

// FlashList renders no rows until it has measured a non-zero viewport.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

// @exodus/bytes expects a complete TextDecoder when Buffer exists; Expo's supports only UTF-8.
globalThis.TextDecoder = require("node:util").TextDecoder;
// Expo installs structuredClone lazily, and the getter must run before hast-util-sanitize loads.
globalThis.structuredClone(null);
