// A test that reads animated styles imports this first. It cannot use the router's testing library,
// which mocks Reanimated again.
jest.unmock('react-native-reanimated');
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual<object>('react-native-worklets'),
  // Gesture Handler calls this on import, and Jest has no UI runtime.
  getUIRuntimeHolder: () => ({}),
}));
