import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/i18n/useLocalizer';

import { Button } from './Button';
import { DialogTitle } from './DialogTitle';
import { BottomPanel } from './overlay/BottomPanel';
import { CenteredPanel } from './overlay/CenteredPanel';
import { Overlay } from './overlay/Overlay';
import { useWindowLayout } from './useWindowLayout';

interface SheetProps {
  title: string;
  onRequestClose: () => void;
  /** Set it to false while `onRequestClose` may leave the sheet open, as for a changed form. */
  canSwipeToClose?: boolean;
  /** Stays visible below a long form, except in a short window, where it scrolls with it. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A bottom sheet on a narrow window and a dialog on a wide one. It is open while it is mounted.
 *
 * `children` render in a portal: they see the app's providers but not the screen's, and receive
 * new props one render late. Keep a text input's state in a component among the children.
 */
export function Sheet({
  title,
  onRequestClose,
  canSwipeToClose = true,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useLocalizer();
  const { isWide, isShort } = useWindowLayout();
  // Fixed on opening: changing the panel on rotation would remount `children` and lose input.
  const [isCentered] = useState(isWide);
  const pinnedFooter = !isShort && footer;

  const content = (
    <>
      <View className="-my-2 flex-row items-center gap-2">
        <DialogTitle title={title} className="flex-1 py-2" />
        <Button
          isIconOnly
          variant="plain"
          icon={X}
          label={t('common:actions.close')}
          onPress={() => onRequestClose()}
          className="-mr-2.5"
        />
      </View>
      {children}
      {isShort && footer}
    </>
  );

  return (
    <Overlay label={title} onRequestClose={onRequestClose}>
      {isCentered ? (
        <CenteredPanel maxWidth={520} footer={pinnedFooter}>
          {content}
        </CenteredPanel>
      ) : (
        <BottomPanel
          canSwipeToClose={canSwipeToClose}
          footer={pinnedFooter}
          onClose={onRequestClose}
        >
          {content}
        </BottomPanel>
      )}
    </Overlay>
  );
}
