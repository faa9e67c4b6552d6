import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/i18n/useLocalizer';

import { AppTextInput } from './AppTextInput';
import { Button } from './Button';
import { Icon } from './Icon';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <View className="justify-center">
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={200}
        autoCorrect={false}
        returnKeyType="search"
        className="border-border pl-10 pr-touch"
      />
      <View pointerEvents="none" className="absolute left-3">
        <Icon icon={Search} color="textMuted" size={18} />
      </View>
      {value !== '' && (
        <Button
          isIconOnly
          variant="plain"
          icon={X}
          label={t('common:actions.clearSearch')}
          onPress={() => onChangeText('')}
          className="absolute right-0"
        />
      )}
    </View>
  );
}
