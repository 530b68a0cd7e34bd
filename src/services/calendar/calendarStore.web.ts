import type { CalendarStore } from '@/types/CalendarStore';
import { createMemoryStore, type MemoryStore } from './memory/createMemoryStore';
import { parsePreviewCalendar } from './preview/previewSchema';
import { createSampleStore, type TextStorage } from './preview/sampleStore';
import { deviceZone } from './zones';

const page = globalThis as { previewCalendar?: unknown; previewStore?: MemoryStore };

// A browser that blocks site data throws as soon as localStorage is named.
const browserStorage: TextStorage = {
    getItem(key) {
        try {
            return localStorage.getItem(key);
        } catch {
            return null;
        }
    },
    setItem: (key, value) => localStorage.setItem(key, value),
};

export const isSampleCalendar: boolean = page.previewCalendar === undefined;

export const calendarStore: CalendarStore = isSampleCalendar
    ? createSampleStore(browserStorage, Date.now(), deviceZone())
    : (page.previewStore = createMemoryStore(parsePreviewCalendar(page.previewCalendar, deviceZone())));
