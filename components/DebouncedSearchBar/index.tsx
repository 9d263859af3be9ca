import { useEffect, useEffectEvent, useState } from 'react';

import { SearchBar } from '@/components/SearchBar';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

type DebouncedSearchBarProps = {
  /** The text that the results are for. A change by the parent replaces the typed text. */
  query: string;
  /** Receives the text once the user has stopped typing. */
  onSearch: (query: string) => void;
  placeholder: string;
};

/** A SearchBar that holds its own text, so that a keystroke re-renders nothing else. */
export function DebouncedSearchBar({ query, onSearch, placeholder }: DebouncedSearchBarProps) {
  const [text, setText] = useState(query);
  const [previousQuery, setPreviousQuery] = useState(query);
  const debouncedText = useDebouncedValue(text);
  const reportQuery = useEffectEvent(onSearch);

  useEffect(() => {
    reportQuery(debouncedText);
  }, [debouncedText]);

  if (query !== previousQuery) {
    setPreviousQuery(query);
    if (query !== debouncedText) setText(query);
  }

  return <SearchBar value={text} onChangeText={setText} placeholder={placeholder} />;
}
