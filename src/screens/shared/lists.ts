/** For every long list: about a screenful at first, and three more each way. */
export const LIST_PROPS = {
  initialNumToRender: 10,
  windowSize: 7,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { flexGrow: 1 },
  // Lets a browser's keyboard scroll a list that holds no control.
  tabIndex: 0,
} as const;
