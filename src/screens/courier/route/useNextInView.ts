import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import type { ViewHandle } from '../../../components/layout/ScrollArea';
import { useAppNavigation } from '../../shared/navigation';
import { SAVED_BAR_ROOM } from './SavedBar';

/**
 * Scrolls back to the next stop whenever `cue` goes up, once the route is in front again. The
 * notices above the stop stay in view as far as there is room. `frame` is a view around the list.
 */
export function useNextInView<Row>(list: RefObject<FlatList<Row> | null>, cue: number) {
  const frame = useRef<ViewHandle>(null);
  const nextStop = useRef<ViewHandle>(null);
  const answered = useRef(cue);
  const navigation = useAppNavigation();

  useEffect(() => {
    const scrollTo = (offset: number) => list.current?.scrollToOffset({ offset, animated: false });

    function liftAboveBar() {
      const around = frame.current;
      around?.measure((_x, _y, _width, room) =>
        nextStop.current?.measureLayout(around, (_left, top, _across, height) => {
          const hidden = top + height + SAVED_BAR_ROOM - room;
          if (hidden > 0) scrollTo(Math.min(hidden, top));
        }),
      );
    }

    function answer() {
      if (answered.current === cue) return;
      answered.current = cue;
      scrollTo(0);
      requestAnimationFrame(liftAboveBar);
    }

    if (navigation.isFocused()) answer();
    // Not `useIsFocused`, which would render the whole list again for every card that opens.
    return navigation.addListener('focus', answer);
  }, [list, cue, navigation]);

  return { frame, nextStop };
}
