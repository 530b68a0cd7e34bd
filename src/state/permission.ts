import { create } from 'zustand';
import { calendarStore } from '@/services/calendar/calendarStore';
import type { Permission } from '@/types/CalendarStore';
import { showNotice } from './notice';

/** Until the phone has first answered, it is being checked, or is unknown because the check failed. */
export type Access = Permission | 'checking' | 'unknown';

export const usePermission = create<{ permission: Access }>(() => ({ permission: 'checking' }));

export const useGranted = (): boolean => usePermission(({ permission }) => permission === 'granted');

async function learn(answer: Promise<Permission>): Promise<void> {
    try {
        usePermission.setState({ permission: await answer });
    } catch {
        const { permission } = usePermission.getState();
        if (permission === 'checking' || permission === 'unknown')
            usePermission.setState({ permission: 'unknown' });
        else showNotice('Calendar access could not be checked. Try again.');
    }
}

export function checkPermission(): Promise<void> {
    if (usePermission.getState().permission === 'unknown') usePermission.setState({ permission: 'checking' });
    return learn(calendarStore.getPermission());
}

export const requestPermission = (): Promise<void> => learn(calendarStore.request());
