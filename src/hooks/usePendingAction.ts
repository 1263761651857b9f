import { useState } from 'react';

/** A function that starts `action`, and whether it is still running. */
export function usePendingAction(
  action: (() => Promise<void>) | undefined,
): [startAction: () => void, isPending: boolean] {
  const [isPending, setIsPending] = useState(false);
  function startAction(): void {
    if (action) {
      setIsPending(true);
      void action().finally(() => setIsPending(false));
    }
  }
  return [startAction, isPending];
}
