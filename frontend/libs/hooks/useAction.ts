import { useRef, useState } from 'react';
import { toastFailure } from '@/libs/utils/toast';

/** What a press does. While its promise is open, further presses are ignored; a rejection shows as a toast. */
export type Action = () => unknown;

export function useAction(action: Action | undefined): [run: () => void, running: boolean] {
  const [running, setRunning] = useState(false);
  // State would come too late for a second tap in the same frame.
  const locked = useRef(false);

  function run() {
    if (locked.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    locked.current = true;
    setRunning(true);
    void result.catch(toastFailure).finally(() => {
      locked.current = false;
      setRunning(false);
    });
  }

  return [run, running];
}
