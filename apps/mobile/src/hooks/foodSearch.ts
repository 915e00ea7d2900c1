import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {LIMITS} from '@wellness/core';
import {useEffect, useState} from 'react';
import {searchFoods} from '#/api/foods';
import {useLocale} from './language';

const TYPING_PAUSE_MS = 150;

/** Searches when typing pauses. The last reply stays until the next arrives, so the list never blinks. */
export function useFoodSearch(typed: string) {
  const locale = useLocale();
  const words = typed.trim().replace(/\s+/g, ' ');
  const tooLong = words.length > LIMITS.queryLength;
  const wanted = tooLong ? '' : words;
  const [query, setQuery] = useState(wanted);
  if (!wanted && query) setQuery('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(wanted), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  const {data, isError, refetch} = useQuery({
    queryKey: ['foods', 'search', locale, query],
    // An emptied field has a reply of its own, or the old list would return with the next letter.
    queryFn: ({signal}) => (query ? searchFoods(query, locale, signal) : null),
    placeholderData: keepPreviousData,
  });
  return {
    words: wanted,
    tooLong,
    reply: query ? data : null,
    failed: isError,
    retry: refetch,
  };
}
