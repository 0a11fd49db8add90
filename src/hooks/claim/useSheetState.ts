import { useCallback, useState } from 'react';

/** Holds what a sheet is about. `subject` outlives `visible`, for the closing animation. */
export function useSheetState<Subject>() {
  const [subject, setSubject] = useState<Subject | null>(null);
  const [visible, setVisible] = useState(false);
  const openSheet = useCallback((nextSubject: Subject) => {
    setSubject(nextSubject);
    setVisible(true);
  }, []);
  const closeSheet = useCallback(() => setVisible(false), []);
  return { subject, visible, openSheet, closeSheet };
}
