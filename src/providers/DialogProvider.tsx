import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { shallow } from 'zustand/shallow';

import { type Confirmation, ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { OverlayHost } from '@/components/ui/overlay/OverlayHost';
import { ThemeScope, useTheme } from '@/components/ui/ThemeScope';
import { Toast, type ToastProps } from '@/components/ui/Toast';
import type { ColorScheme } from '@/tokens/colors';

import { createRequiredContext } from './createRequiredContext';

const TOAST_DURATION_MS = 2500;
const ERROR_TOAST_DURATION_MS = 6000;

interface ConfirmationRequest {
  confirmation: Confirmation;
  scheme: ColorScheme;
  resolve: (isConfirmed: boolean) => void;
}

interface DialogActions {
  addRequest(request: ConfirmationRequest): void;
  setToast(toast: ToastProps): void;
}

const [DialogContext, useDialogActions] = createRequiredContext<DialogActions>('Dialog');

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [requests, setRequests] = useState<ConfirmationRequest[]>([]);
  const [toast, setToast] = useState<ToastProps | null>(null);
  const [actions] = useState<DialogActions>({
    addRequest: (request) => setRequests((queued) => [...queued, request]),
    setToast,
  });
  const [currentRequest] = requests;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.isError ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function handleAnswer(isConfirmed: boolean): void {
    // A double tap queues one confirmation twice. The duplicate is declined without being shown.
    const answeredRequests = requests.filter(({ confirmation }) =>
      shallow(confirmation, currentRequest.confirmation),
    );
    setRequests((queued) => queued.filter((request) => !answeredRequests.includes(request)));
    for (const request of answeredRequests) {
      request.resolve(isConfirmed && request === currentRequest);
    }
  }

  return (
    <DialogContext value={actions}>
      <OverlayHost>
        {children}
        {currentRequest && (
          <ThemeScope scheme={currentRequest.scheme}>
            <ConfirmDialog {...currentRequest.confirmation} onAnswer={handleAnswer} />
          </ThemeScope>
        )}
      </OverlayHost>
      {toast && <Toast {...toast} />}
    </DialogContext>
  );
}

interface Dialogs {
  /** Resolves to whether the user confirmed. Concurrent requests are shown one after another. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  showToast(message: string): void;
  showErrorToast(message: string): void;
}

export function useDialogs(): Dialogs {
  const { addRequest, setToast } = useDialogActions();
  const { scheme } = useTheme();
  return {
    requestConfirmation: (confirmation) =>
      new Promise((resolve) => addRequest({ confirmation, scheme, resolve })),
    showToast: (message) => setToast({ message, isError: false }),
    showErrorToast: (message) => setToast({ message, isError: true }),
  };
}
