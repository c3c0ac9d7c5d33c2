/** For every long list: about a screenful at first, and one more each way. */
export const LIST_PROPS = {
  initialNumToRender: 10,
  windowSize: 3,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { flexGrow: 1 },
  // Lets a browser's keyboard scroll a list that holds no control.
  tabIndex: 0,
} as const;

/** A screenful of a list whose header takes half of the screen. */
export const ROWS_UNDER_FIGURES = 6;

const WHOLE_IN_NOTICE = 5;
const SAMPLE_IN_NOTICE = 3;

/** What a notice shows of a list. A long one would bury the screen, so it has a screen of its own. */
export function inNotice<T>(items: readonly T[]) {
  const isWhole = items.length <= WHOLE_IN_NOTICE;
  return { isWhole, shown: isWhole ? items : items.slice(0, SAMPLE_IN_NOTICE) };
}
