import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { messages } from './messages';

/** Sets the browser tab's title whenever the calling screen has focus. */
export function useDocumentTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      document.title = messages.documentTitle(title);
    }, [title]),
  );
}
