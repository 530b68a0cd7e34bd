import { create } from 'zustand';
import type { Settings } from '@/types/Settings';
import { useRegion } from './region';

export const usePreferences = create<Settings>(() => ({
    displayMode: 'richVisuals',
    hiddenCalendarIds: [],
    weekStart: useRegion.getState().locale.weekStart,
    defaultReminderMinutes: null,
    reduceMotion: false,
}));
