import { useEffect, useState } from 'react';
import { startSession } from '../store/session/startSession';
import { useAppStore } from './useAppStore';

/** Runs the session while the caller is mounted. A failure to start reaches the error boundary. */
export function useStartSession(): void {
  const store = useAppStore();
  const [error, setError] = useState<Error | null>(null);
  useEffect(() => startSession(store, setError), [store]);
  if (error) {
    throw error;
  }
}
