import type { Topic } from '@reading-habit/core/live/contract';
import { useEffect, useRef, useState } from 'react';
import { useBackend } from './hooks';
import type { TopicListener } from './LiveConnection';

/**
 * Subscribes while the component is mounted. A null `topic` subscribes to nothing.
 * Returns true while the subscription is confirmed and its socket is open.
 */
export function useLiveTopic(
  topic: Topic | null,
  listener: Omit<TopicListener, 'onDisconnected'>,
): boolean {
  const { live } = useBackend();
  const [isSubscribed, setIsSubscribed] = useState(false);
  const listenerRef = useRef(listener);
  useEffect(() => {
    listenerRef.current = listener;
  });

  useEffect(() => {
    if (!topic) return undefined;
    const unsubscribe = live.subscribe(topic, {
      onEvent: (event) => listenerRef.current.onEvent(event),
      onSubscribed() {
        setIsSubscribed(true);
        listenerRef.current.onSubscribed?.();
      },
      onDisconnected: () => setIsSubscribed(false),
    });
    return () => {
      unsubscribe();
      setIsSubscribed(false);
    };
  }, [live, topic]);

  return isSubscribed;
}
