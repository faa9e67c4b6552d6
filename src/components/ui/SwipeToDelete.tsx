import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Button } from './Button';

interface SwipeToDeleteProps {
  label: string;
  onDeletePress: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ label, onDeletePress, children }: SwipeToDeleteProps): ReactNode {
  function renderDeleteButton(swipeable: SwipeableMethods): ReactNode {
    function handlePress(): void {
      swipeable.close();
      onDeletePress();
    }
    return (
      <Button
        isIconOnly
        variant="danger"
        icon={Trash}
        label={label}
        onPress={handlePress}
        className="ml-2 w-20 rounded-card"
      />
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => renderDeleteButton(swipeable)}
    >
      {children}
    </Swipeable>
  );
}
