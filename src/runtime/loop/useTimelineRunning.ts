import { useEffect, useSyncExternalStore } from 'react';
import { HOUR } from '@/Limits';
import { isAppActive, onAppActivity } from '@/services/appActivity';
import { useEditorPresence } from '@/state/editorPresence';
import { closeBreakOpen } from '../breakOpen/openEvent';
import { showNow } from '../view/steering';
import { runTimeline } from './frame';

const RETURN_TO_NOW_AFTER = HOUR;

function returnToNowAfterAbsence(): () => void {
    let leftAt: number | null = null;
    return onAppActivity((active) => {
        if (!active) return void (leftAt ??= Date.now());
        const longGone = leftAt !== null && Date.now() - leftAt >= RETURN_TO_NOW_AFTER;
        leftAt = null;
        if (!longGone || useEditorPresence.getState().open) return;
        closeBreakOpen();
        showNow({ atOnce: true });
    });
}

/** Runs the timeline while it can be seen. iOS freezes on GL calls from an inactive app. */
export function useTimelineRunning(screenFocused: boolean): void {
    const running = useSyncExternalStore(onAppActivity, isAppActive) && screenFocused;
    useEffect(() => showNow({ atOnce: true }), []);
    useEffect(returnToNowAfterAbsence, []);
    useEffect(() => (running ? runTimeline() : undefined), [running]);
}
