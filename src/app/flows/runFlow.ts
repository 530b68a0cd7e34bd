import { keyOf } from '@/events/time/occurrence';
import { eventOf, useBreakOpen } from '@/state/breakOpen';
import { clearNotice, showFailure, showNotice, useNotice } from '@/state/notice';

/** Waits for the store. If the user has moved on by the time that it answers, the flow ends there. */
export type Wait = <Answer>(answer: Promise<Answer>) => Promise<Answer>;

const PATIENCE_MS = 1000;
const WAITING = 'Waiting for the calendar…';

class MovedOn extends Error {}

function lookedAt(): string | null {
    const { subject, phase } = useBreakOpen.getState();
    if (phase === 'closed' || phase === 'closing') return null;
    const event = eventOf(subject);
    return event ? keyOf(event) : 'a list';
}

/** Says that a slow answer is awaited, so that the button does not seem dead. */
export function withProgress<Answer>(answer: Promise<Answer>): Promise<Answer> {
    const timer = setTimeout(() => showNotice(WAITING), PATIENCE_MS);
    return answer.finally(() => {
        clearTimeout(timer);
        if (useNotice.getState().notice?.message === WAITING) clearNotice();
    });
}

/** Runs a screen's flows. One that is asked for twice runs once, and only the last asked for goes on. */
export function createFlowRunner(isFocused: () => boolean) {
    const running = new Set<string>();
    let latest: { name: string; from: string | null };

    return async function runFlow(name: string, flow: (wait: Wait) => Promise<void>): Promise<void> {
        if (!isFocused()) return;
        latest = { name, from: lookedAt() };
        if (running.has(name)) return;
        const wait: Wait = (answer) =>
            withProgress(answer).finally(() => {
                if (latest.name !== name || latest.from !== lookedAt() || !isFocused()) throw new MovedOn();
            });
        running.add(name);
        await flow(wait).catch((error: unknown) => error instanceof MovedOn || showFailure(error));
        running.delete(name);
    };
}
