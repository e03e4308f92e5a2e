// The router's testing library registers the same two mocks, but only once it is imported.
jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);
jest.mock('react-native-reanimated', () =>
  jest.requireMock<object>('react-native-reanimated/mock'),
);

// Swipeable subscribes to a shared value, which has no listener methods in Reanimated's own mock.
jest.mock('react-native-reanimated/mock', () => {
  const mock = jest.requireActual<{ useSharedValue: (value: unknown) => object }>(
    'react-native-reanimated/mock',
  );
  const listenerMethods = {
    addListener: { value: () => undefined },
    removeListener: { value: () => undefined },
  };
  return {
    ...mock,
    useSharedValue: (value: unknown): unknown =>
      Object.create(mock.useSharedValue(value), listenerMethods),
  };
});
