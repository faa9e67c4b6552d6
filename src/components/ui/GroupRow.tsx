import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/tokens/colors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { RowLabel } from './RowLabel';

interface RowContentProps {
  icon: LucideIcon;
  tone?: Tone;
  label: string;
  description?: string;
  value?: string;
}

function RowContent({
  icon,
  tone,
  label,
  description,
  value,
  children,
}: RowContentProps & { children?: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <IconTile icon={icon} tone={tone} size={36} />
      <RowLabel label={label} description={description} isDestructive={tone === 'danger'} />
      {value !== undefined && <AppText color="textMuted">{value}</AppText>}
      {children}
    </View>
  );
}

/** A row of a RowGroup. With `onPress`, it is a button. */
export function GroupRow({
  onPress,
  ...contentProps
}: RowContentProps & { onPress?: () => void }): ReactNode {
  const { label, description, value } = contentProps;
  const accessibilityProps = {
    'aria-label': value === undefined ? label : `${label}: ${value}`,
    accessibilityHint: description,
  };
  if (!onPress) {
    return (
      <View accessible role="group" {...accessibilityProps}>
        <RowContent {...contentProps} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...accessibilityProps}
      onPress={() => onPress()}
      className="active:bg-fill"
    >
      <RowContent {...contentProps}>
        <Icon icon={ChevronRight} color="textMuted" size={18} />
      </RowContent>
    </Pressable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control. A native Switch inside it would be a second, nested control. */
export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      aria-label={contentProps.label}
      accessibilityHint={contentProps.description}
      onPress={() => onChange(!isOn)}
      className="active:bg-fill"
    >
      <RowContent {...contentProps}>
        <View
          className={clsx(
            'w-12 rounded-full p-0.5',
            isOn ? 'items-end bg-primary' : 'items-start bg-inputBorder',
          )}
        >
          <View className="h-6 w-6 rounded-full bg-card" />
        </View>
      </RowContent>
    </Pressable>
  );
}
