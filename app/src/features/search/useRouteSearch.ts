import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSearchQuery } from './useSearchQuery';

type SearchParams = { q?: string };

interface RouteSearch {
  text: string;
  setText(text: string): void;
  /** `text`, normalised and debounced. */
  query: string;
}

/** A search field's state, kept in sync with the route's `q` parameter in both directions. */
export function useRouteSearch(): RouteSearch {
  const navigation = useNavigation<{ setParams(params: SearchParams): void }>();
  const routeQuery = String(useLocalSearchParams<SearchParams>().q ?? '');
  const [text, setText] = useState(routeQuery);
  const query = useSearchQuery(text);

  useEffect(() => navigation.setParams({ q: query || undefined }), [navigation, query]);

  const [previousRouteQuery, setPreviousRouteQuery] = useState(routeQuery);
  if (routeQuery !== previousRouteQuery) {
    setPreviousRouteQuery(routeQuery);
    // A link or the browser's history changed the route, not the effect above.
    if (routeQuery !== query) setText(routeQuery);
  }

  return { text, setText, query };
}
