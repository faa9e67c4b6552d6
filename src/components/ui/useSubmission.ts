import { useRef, useState } from 'react';

interface Submission<Arguments extends unknown[]> {
  submit: (...args: Arguments) => Promise<void>;
  isSubmitting: boolean;
  hasFailed: boolean;
}

/** Tracks a form's save action. A call made while the action runs, as by a double tap, is ignored. */
export function useSubmission<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<void>,
): Submission<Arguments> {
  const [status, setStatus] = useState<'idle' | 'submitting' | 'failed'>('idle');
  // Both taps can arrive before the render that disables the button, so state is not enough.
  const isRunningRef = useRef(false);

  async function submit(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus('submitting');
    try {
      await action(...args);
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isRunningRef.current = false;
    }
  }

  return { submit, isSubmitting: status === 'submitting', hasFailed: status === 'failed' };
}
