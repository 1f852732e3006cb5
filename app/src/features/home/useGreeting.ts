import { MINUTE_MS } from '@reading-habit/core/dates';
import { useEffect, useState } from 'react';
import { messages } from './messages';

function getGreeting(): string {
  const hour = new Date().getHours();
  if (hour >= 5 && hour < 12) return messages.greetings.morning;
  if (hour >= 12 && hour < 18) return messages.greetings.afternoon;
  return messages.greetings.evening;
}

/** Follows the time of day, because Home stays mounted for as long as the app runs. */
export function useGreeting(): string {
  const [greeting, setGreeting] = useState(getGreeting);
  useEffect(() => {
    const interval = setInterval(() => setGreeting(getGreeting()), MINUTE_MS);
    return () => clearInterval(interval);
  }, []);
  return greeting;
}
