/** Yielded before and after work that React will follow up, whose cost the clock here cannot see. */
export const END_OF_FRAME = Symbol('end of frame');

/** Work that is too long for one frame. It yields wherever it can pause. */
export type SlicedWork = Generator<void | typeof END_OF_FRAME, void>;

const BUDGET_MS = 0.5;

/** Does one frame's share of the work. Returns whether there is more. */
export function advanceWork(work: SlicedWork): boolean {
    const until = performance.now() + BUDGET_MS;
    for (;;) {
        const { done, value } = work.next();
        if (done) return false;
        if (value === END_OF_FRAME || performance.now() >= until) return true;
    }
}
