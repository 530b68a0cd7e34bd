import { useSyncExternalStore } from 'react';
import { MINUTE } from '@/Limits';
import { onResume } from '@/services/appActivity';

const thisMinute = () => Math.floor(Date.now() / MINUTE) * MINUTE;

function onEachMinute(listener: () => void): () => void {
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
