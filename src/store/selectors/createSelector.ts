import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

/** Remembers the latest result only. The default keeps one per set of arguments ever seen. */
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
  devModeChecks: { inputStabilityCheck: 'never', identityFunctionCheck: 'never' },
});

/** For a short list drawn from a long one, so that its readers rest while it stays the same. */
export const KEEP_IF_EQUAL = { memoizeOptions: { resultEqualityCheck: shallowEqual } };
