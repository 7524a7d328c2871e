import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 300;

/** The trimmed search text, once it has not changed for SEARCH_DEBOUNCE_MS. */
export function useDebouncedQuery(text: string): string {
  const [query, setQuery] = useState(text.trim());
  const setQueryDebounced = useMemo(() => debounce(setQuery, SEARCH_DEBOUNCE_MS), []);

  useEffect(() => {
    setQueryDebounced(text.trim());
    return setQueryDebounced.cancel;
  }, [text, setQueryDebounced]);

  return query;
}
