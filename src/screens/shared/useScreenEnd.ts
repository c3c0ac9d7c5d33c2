import { useState } from 'react';

/**
 * Tells which of a list's indexes lie below the screen. Give the list `onViewableItemsChanged`. A
 * short list says nothing of how many rows the screen holds, so the first `fewestInView` never do.
 */
export function useScreenEnd(fewestInView: number) {
  const [screenEnd] = useState(() => {
    let lastInView = 0;
    return {
      isBelow: (index: number) => index > lastInView && index >= fewestInView,
      onViewableItemsChanged({ viewableItems }: { viewableItems: { index?: number | null }[] }) {
        lastInView = viewableItems.at(-1)?.index ?? lastInView;
      },
    };
  });
  return screenEnd;
}
