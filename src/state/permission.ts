import { create } from 'zustand';
import { calendarStore } from '@/services/calendar/calendarStore';
import type { Permission } from '@/types/CalendarStore';
import { showNotice } from './notice';

/** Null until the first answer. */
export const usePermission = create<{ permission: Permission | null }>(() => ({ permission: null }));

async function learn(answer: Promise<Permission>): Promise<void> {
    try {
        usePermission.setState({ permission: await answer });
    } catch {
        usePermission.setState(({ permission }) => ({ permission: permission ?? 'undetermined' }));
        showNotice('Calendar access could not be checked. Try again.');
    }
}

export const checkPermission = (): Promise<void> => learn(calendarStore.getPermission());

export const requestPermission = (): Promise<void> => learn(calendarStore.request());
