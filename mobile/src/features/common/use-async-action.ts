import { useRef, useState } from 'react';
import { useServices } from '../../platform/services-context.ts';

export type ActionStatus = { isPending: boolean; hasFailed: boolean };

export type AsyncAction<Arguments extends unknown[]> = ActionStatus & {
  /** Ignores a call while the action is pending, so that a double tap writes once. */
  startAction: (...actionArguments: Arguments) => void;
};

export function useAsyncAction<Arguments extends unknown[]>(
  performAction: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const { logError } = useServices();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const isPendingRef = useRef(false);

  async function runAction(actionArguments: Arguments) {
    isPendingRef.current = true;
    setStatus('pending');
    try {
      await performAction(...actionArguments);
      setStatus('idle');
    } catch (error) {
      logError(error);
      setStatus('failed');
    }
    isPendingRef.current = false;
  }

  return {
    startAction: (...actionArguments) => {
      if (!isPendingRef.current) void runAction(actionArguments);
    },
    isPending: status === 'pending',
    hasFailed: status === 'failed',
  };
}
