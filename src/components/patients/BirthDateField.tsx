import { clsx } from 'clsx';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/components/ui/ThemeScope';
import { type CalendarDate, toCalendarDate } from '@/domain/patient/calendarDate';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDependencies } from '@/providers/dependenciesContext';

interface BirthDateFieldProps {
  value: CalendarDate | null;
  errorMessage?: string;
  onChange: (date: CalendarDate | null) => void;
}

export function BirthDateField({ value, errorMessage, onChange }: BirthDateFieldProps): ReactNode {
  const { t, formatDate } = useLocalizer();
  const { scheme } = useTheme();
  const { DatePicker } = useDependencies();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('patients:form.birthDate');
  const valueText = value === null ? t('patients:form.chooseDate') : formatDate(value);

  function handleFieldPress(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function handleClearPress(): void {
    setIsPickerOpen(false);
    onChange(null);
  }

  return (
    <FormField label={label} errorMessage={errorMessage}>
      <View
        className={clsx(
          'flex-row rounded-control border',
          errorMessage ? 'border-danger' : 'border-inputBorder',
        )}
      >
        <Pressable
          role="button"
          aria-label={`${label}: ${valueText}`}
          aria-expanded={isPickerOpen}
          onPress={handleFieldPress}
          className="min-h-touch flex-1 flex-row items-center gap-2 px-3 active:opacity-70"
        >
          <Icon icon={Calendar} color="textMuted" size={18} />
          <AppText color={value === null ? 'textMuted' : 'text'}>{valueText}</AppText>
        </Pressable>
        {value !== null && (
          <Button
            isIconOnly
            variant="plain"
            icon={X}
            label={t('patients:form.clearBirthDate')}
            onPress={handleClearPress}
          />
        )}
      </View>
      {isPickerOpen && (
        <DatePicker
          label={label}
          value={value ?? toCalendarDate(new Date())}
          scheme={scheme}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormField>
  );
}
