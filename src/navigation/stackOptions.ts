export const STACK_OPTIONS = {
  headerShown: false,
  // iOS 26 would start the back swipe anywhere, in competition with row swipes, sliders and zoom.
  fullScreenGestureEnabled: false,
};
