import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

/** The text once it has stopped changing, so that typing sends one request and not one a key. */
export function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
