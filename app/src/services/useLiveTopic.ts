import type { Topic } from '@reading-habit/core/live/contract';
import { useEffect, useRef } from 'react';
import { useBackend } from './hooks';
import type { TopicListener } from './LiveConnection';

/** Subscribes while the component is mounted. A null `topic` subscribes to nothing. */
export function useLiveTopic(topic: Topic | null, listener: TopicListener): void {
  const { live } = useBackend();
  const listenerRef = useRef(listener);
  useEffect(() => {
    listenerRef.current = listener;
  });

  useEffect(() => {
    if (!topic) return undefined;
    return live.subscribe(topic, {
      onEvent: (event) => listenerRef.current.onEvent(event),
      onSubscribed: () => listenerRef.current.onSubscribed?.(),
    });
  }, [live, topic]);
}
