import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/** Remembers the latest result only. The default keeps one per set of arguments ever seen. */
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
  devModeChecks: { inputStabilityCheck: 'never', identityFunctionCheck: 'never' },
});
