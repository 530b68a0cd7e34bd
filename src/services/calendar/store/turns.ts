import { UserError } from '@/events/UserError';
import { storeLimits } from '@/Limits';
import { messages } from '../messages';

/** Tells a call that its caller has been told of a timeout, and no longer expects it to do anything. */
export interface Deadline {
    passed: boolean;
}

/** A native call cannot be cancelled, so the work goes on after the rejection. */
export function inTime<Result>(
    message: string,
    work: (deadline: Deadline) => Promise<Result>,
): Promise<Result> {
    const deadline = { passed: false };
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
            deadline.passed = true;
            reject(new UserError(message));
        }, storeLimits.answerMs);
        work(deadline)
            .finally(() => clearTimeout(timer))
            .then(resolve, reject);
    });
}

type Kind = 'read' | 'write';

const ignore = () => {};

/**
 * Calls take turns, so that a write acts on what it has just read. One that has timed out gives up its turn. Reads
 * then pass it, while writes are refused until it settles, as they could be overtaken by it or hang behind it.
 */
export function createTurns(admit?: (kind: Kind) => Promise<void>) {
    const unsettled = new Set<Deadline>();
    let last: Promise<unknown> = Promise.resolve();

    function refuseIfBusy(kind: Kind) {
        if (kind === 'write' && [...unsettled].some(({ passed }) => passed))
            throw new UserError(messages.stillBusy);
    }

    return <Result>(kind: Kind, work: (deadline: Deadline) => Promise<Result>): Promise<Result> => {
        const timedOut = kind === 'write' ? messages.writeTimedOut : messages.readTimedOut;
        const answer: Promise<Result> = inTime(timedOut, async (deadline) => {
            refuseIfBusy(kind);
            unsettled.add(deadline);
            try {
                await admit?.(kind);
                const before = last;
                last = before.then(() => answer).then(ignore, ignore);
                await before;
                if (deadline.passed) throw new UserError(timedOut);
                refuseIfBusy(kind);
                return await work(deadline);
            } finally {
                unsettled.delete(deadline);
            }
        });
        return answer;
    };
}
