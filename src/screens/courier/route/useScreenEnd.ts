import { useState } from 'react';
import { LIST_PROPS } from '../../shared/lists';

/** Rows differ in height, so a few more than before may fit on the screen. */
const SPARE_ROWS = 2;

/** Tells which of a list's indexes lie below the screen. Give the list `onViewableItemsChanged`. */
export function useScreenEnd() {
  const [screenEnd] = useState(() => {
    let lastInView = 0;
    return {
      isBelow: (index: number) =>
        index > Math.max(lastInView + SPARE_ROWS, LIST_PROPS.initialNumToRender),
      onViewableItemsChanged({ viewableItems }: { viewableItems: { index?: number | null }[] }) {
        lastInView = viewableItems.at(-1)?.index ?? lastInView;
      },
    };
  });
  return screenEnd;
}
