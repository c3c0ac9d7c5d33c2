import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import type { ViewHandle } from '../../../components/layout/ScrollArea';
import { SAVED_BAR_ROOM } from './SavedBar';

/**
 * Scrolls back to the next stop whenever `cue` changes, once the route is in front again. The
 * notices above the stop stay in view as far as there is room. `frame` is a view around the list.
 */
export function useNextInView<Row>(list: RefObject<FlatList<Row> | null>, cue: number) {
  const frame = useRef<ViewHandle>(null);
  const nextStop = useRef<ViewHandle>(null);
  const answered = useRef(cue);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || answered.current === cue) return;
    answered.current = cue;
    const scrollTo = (offset: number) => list.current?.scrollToOffset({ offset, animated: false });
    scrollTo(0);
    requestAnimationFrame(() => {
      const around = frame.current;
      around?.measure((_x, _y, _width, room) =>
        nextStop.current?.measureLayout(around, (_left, top, _across, height) => {
          const hidden = top + height + SAVED_BAR_ROOM - room;
          if (hidden > 0) scrollTo(Math.min(hidden, top));
        }),
      );
    });
  }, [list, cue, isFocused]);

  return { frame, nextStop };
}
