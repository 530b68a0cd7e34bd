import { useSyncExternalStore } from 'react';
import { MINUTE } from '@/Limits';
import { onResume } from '@/services/appActivity';

export const thisMinute = (): number => Math.floor(Date.now() / MINUTE) * MINUTE;

/** Calls back at once, and then as each minute starts. Returns the way to stop. */
export function onEachMinute(listener: () => void): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const tick = () => {
        clearTimeout(timer);
        timer = setTimeout(tick, thisMinute() + MINUTE - Date.now());
        listener();
    };
    tick();
    const stopWatching = onResume(tick);
    return () => {
        clearTimeout(timer);
        stopWatching();
    };
}

const never = () => () => {};

/** The time to the minute. No timer runs unless it is `live`. */
export const useMinute = (live: boolean): number =>
    useSyncExternalStore(live ? onEachMinute : never, thisMinute);
