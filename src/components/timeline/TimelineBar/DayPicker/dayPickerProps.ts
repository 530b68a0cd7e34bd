import type { ReactNode } from 'react';
import type { PlainDate } from '@/types/Calendar';

export interface DayPickerProps {
    date: PlainDate;
    onPick: (date: PlainDate) => void;
    /** What is tapped to open it. */
    children: ReactNode;
}

export const PICKER_LABEL = 'Go to a date';
