import { useState } from 'react';
import { LIST_PROPS } from '../../shared/lists';

/** A short list says nothing of how many rows the screen holds, so this many never wait. */
const FEWEST_IN_VIEW = LIST_PROPS.initialNumToRender - 2;

/** Tells which of a list's indexes lie below the screen. Give the list `onViewableItemsChanged`. */
export function useScreenEnd() {
  const [screenEnd] = useState(() => {
    let lastInView = 0;
    return {
      isBelow: (index: number) => index > Math.max(lastInView, FEWEST_IN_VIEW),
      onViewableItemsChanged({ viewableItems }: { viewableItems: { index?: number | null }[] }) {
        lastInView = viewableItems.at(-1)?.index ?? lastInView;
      },
    };
  });
  return screenEnd;
}
