import { useLayoutEffect, useRef, type ReactNode } from 'react';

const CELL = { display: 'flex', flexDirection: 'column', flexShrink: 0 } as const;

interface Props {
  index: number;
  onLayout?: (event: {
    nativeEvent: { layout: { x: number; y: number; width: number; height: number } };
  }) => void;
  children: ReactNode;
}

/**
 * Reports its place as a phone's cell does. react-native-web reports only a change of size, and
 * puts every sticky heading at 0, after which a list loses its place and draws all of its rows.
 */
export function ListCell({ index, onLayout, children }: Props) {
  const cell = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const own = cell.current;
    const wrapper = own?.parentElement;
    if (!own || !wrapper) return;
    // A sticky heading is alone in a wrapper. A list's content always has its header too.
    const slot = wrapper.childElementCount === 1 ? wrapper : own;

    const observer = new ResizeObserver(() => {
      // A browser gives a covered screen no size, where a phone keeps its layout.
      if (!own.offsetParent) return;
      const above = slot.previousElementSibling as HTMLElement | null;
      const y = slot === own ? own.offsetTop : (above?.offsetTop ?? 0) + (above?.offsetHeight ?? 0);
      onLayout?.({
        nativeEvent: { layout: { x: 0, y, width: own.offsetWidth, height: own.offsetHeight } },
      });
    });
    observer.observe(slot.parentElement ?? own);
    return () => observer.disconnect();
  }, [index, onLayout]);

  return (
    <div ref={cell} style={CELL}>
      {children}
    </div>
  );
}
