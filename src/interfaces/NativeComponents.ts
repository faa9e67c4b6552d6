import type { ReactElement } from 'react';

import type { CalendarDate } from '@/domain/patient/calendarDate';
import type { ColorScheme } from '@/tokens/colors';

export interface PagerProps {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  /** One View per page. */
  children: ReactElement[];
}

/** The picker is open while it is mounted. */
export interface DatePickerProps {
  label: string;
  value: CalendarDate;
  scheme: ColorScheme;
  onChange: (date: CalendarDate) => void;
  /** Called by a picker that is a dialog, after it has closed. */
  onClose: () => void;
}
