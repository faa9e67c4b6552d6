import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';

interface PaneSwitchProps {
  label: string;
  icon: LucideIcon;
  isOn: boolean;
  onToggle: () => void;
}

/** A button that turns a part or a mode of a 3D view on and off. */
export function PaneSwitch({ label, icon, isOn, onToggle }: PaneSwitchProps): ReactNode {
  return (
    <Button
      role="switch"
      aria-checked={isOn}
      variant={isOn ? 'soft' : 'outline'}
      icon={icon}
      label={label}
      onPress={() => onToggle()}
      className="border border-border px-3"
    />
  );
}
