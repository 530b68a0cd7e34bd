import type { CalendarStore } from '@/types/CalendarStore';
import { createMemoryStore } from './memory/createMemoryStore';

export const isSampleCalendar: boolean = false;

export const calendarStore: CalendarStore = createMemoryStore({ permission: 'denied' });
