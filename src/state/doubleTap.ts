import { useLayoutEffect, useRef } from 'react';
import { create } from 'zustand';
import { DOUBLE_TAP_MS, storeLimits } from '@/Limits';

interface Spot {
    x: number;
    y: number;
}

/** Where the second half of a double tap would land, for as long as it has to be kept from what lies there. */
export const useShieldedSpot = create<{ spot: Spot | null }>(() => ({ spot: null }));

let lastTouch: { spot: Spot; at: number } | undefined;
let lowering: ReturnType<typeof setTimeout> | undefined;

/** For a finger that lands or lifts, anywhere in the app. */
export function noteTouch(spot: Spot): void {
    lastTouch = { spot, at: performance.now() };
}

/**
 * Says that other controls now lie under the last tap. They take no tap there that comes too soon to be meant for
 * them. That is counted from now, as a finger that has waited for a slow store taps again at any moment.
 */
export function shieldLastTap(): void {
    const age = performance.now() - (lastTouch?.at ?? -Infinity);
    if (!lastTouch || age > storeLimits.answerMs) return;
    useShieldedSpot.setState({ spot: lastTouch.spot });
    clearTimeout(lowering);
    lowering = setTimeout(() => useShieldedSpot.setState({ spot: null }), DOUBLE_TAP_MS);
}

/** Shields the last tap each time that `shown`, which stands for a set of controls, changes. */
export function useShieldOnChange(shown: unknown): void {
    const before = useRef(shown);
    useLayoutEffect(() => {
        if (before.current !== shown) shieldLastTap();
        before.current = shown;
    }, [shown]);
}
