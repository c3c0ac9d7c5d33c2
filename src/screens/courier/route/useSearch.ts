import debounce from 'lodash.debounce';
import { useCallback, useEffect, useMemo, useState } from 'react';

const BURST_MS = 100;

/** `text` follows every key. `query` follows at once too, except in the middle of a fast burst. */
export function useSearch() {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const search = useMemo(() => debounce(setQuery, BURST_MS, { leading: true }), []);
  useEffect(() => search.cancel, [search]);

  const clear = useCallback(() => {
    search.cancel();
    setText('');
    setQuery('');
  }, [search]);

  function type(typed: string) {
    setText(typed);
    search(typed);
  }

  return { text, query, type, clear };
}
