import { createContext, useMemo, useRef, useState, type RefObject } from 'react';
import type { Text, View } from 'react-native';

interface ContentTitle {
  /** Text attaches it to the level 1 heading. */
  headingRef: RefObject<Text | null>;
  /** For the scroll view or List that contains the heading. */
  onScroll: () => void;
}

/** Provided to the content of a Screen. */
export const ContentTitleContext = createContext<ContentTitle | null>(null);

/** Tracks whether the content's level 1 heading has scrolled under the header at `headerRef`. */
export function useContentTitle(headerRef: RefObject<View | null>): {
  contentTitle: ContentTitle;
  isScrolledOut: boolean;
} {
  const headingRef = useRef<Text>(null);
  const [isScrolledOut, setIsScrolledOut] = useState(false);

  const contentTitle = useMemo(() => {
    function onScroll(): void {
      if (!headingRef.current || !headerRef.current) return;
      const headingBottom = headingRef.current.getBoundingClientRect().bottom;
      setIsScrolledOut(headingBottom <= headerRef.current.getBoundingClientRect().bottom);
    }
    return { headingRef, onScroll };
  }, [headerRef]);

  return { contentTitle, isScrolledOut };
}
