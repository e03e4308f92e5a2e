const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Resolves a module as Reanimated advises, with one package's entry chosen as Metro does. */
module.exports = (request, options) =>
  resolveWithReanimated(
    request,
    // Its `main` entry was built with the old JSX transform, about which React warns.
    request === 'react-native-draggable-flatlist'
      ? { ...options, mainFields: ['react-native'] }
      : options,
  );
