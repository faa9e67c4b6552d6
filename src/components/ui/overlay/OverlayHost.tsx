import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import { View } from 'react-native';

type OverlayStack = [overlayIds: string[], setOverlayIds: Dispatch<SetStateAction<string[]>>];

const OverlayStackContext = createContext<OverlayStack | null>(null);

/**
 * Draws open overlays above `children`. Overlays are portals, not native modals: iOS presents one
 * modal at a time, and drops a picker or share sheet that opens while a modal closes.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const overlayStack = useState<string[]>([]);
  const [overlayIds] = overlayStack;
  return (
    <OverlayStackContext value={overlayStack}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={overlayIds.length > 0} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

/** Registers the caller as an open overlay, and returns whether no later overlay covers it. */
export function useIsTopOverlay(): boolean {
  const overlayStack = useContext(OverlayStackContext);
  if (!overlayStack) throw new Error('useIsTopOverlay requires an OverlayHost ancestor');
  const [overlayIds, setOverlayIds] = overlayStack;
  const overlayId = useId();

  useEffect(() => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  return overlayIds[overlayIds.length - 1] === overlayId;
}
