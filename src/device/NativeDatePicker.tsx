import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { toCalendarDate, toLocalNoon } from '@/domain/patient/calendarDate';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { DatePickerProps } from '@/interfaces/NativeComponents';

/** Uses the imperative API, because the component resets the open dialog on each render. */
function AndroidDateDialog({ value, onChange, onClose }: DatePickerProps): ReactNode {
  const { t } = useLocalizer();
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(value),
      startOnYearSelection: true,
      positiveButton: { label: t('common:actions.done') },
      negativeButton: { label: t('common:actions.cancel') },
      onValueChange: (_event, date) => {
        onChange(toCalendarDate(date));
        onClose();
      },
      onDismiss: onClose,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosDateSpinner({ label, value, scheme, onChange }: DatePickerProps): ReactNode {
  const { localeTag } = useLocalizer();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="spinner"
      locale={localeTag}
      themeVariant={scheme}
      value={toLocalNoon(value)}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDateDialog : IosDateSpinner;
