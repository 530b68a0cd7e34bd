import { useLayoutEffect, useRef } from 'react';
import { create } from 'zustand';
import { DOUBLE_TAP_MS } from '@/Limits';

interface Spot {
    x: number;
    y: number;
}

/** Where the second half of a double tap would land, for as long as it has to be kept from what lies there. */
export const useShieldedSpot = create<{ spot: Spot | null }>(() => ({ spot: null }));

/** A second tap that came in time can be waiting behind a slow render for this long. */
const QUEUED_TAP_MS = 1000;

let lastTouch: { spot: Spot; at: number } | undefined;
let lowering: ReturnType<typeof setTimeout> | undefined;

/** For a finger that lands or lifts, anywhere in the app. */
export function noteTouch(spot: Spot): void {
    lastTouch = { spot, at: performance.now() };
}

/** Says that other controls now lie under the last tap. They do not get its second half. */
export function shieldLastTap(): void {
    const age = performance.now() - (lastTouch?.at ?? -Infinity);
    if (!lastTouch || age > QUEUED_TAP_MS) return;
    useShieldedSpot.setState({ spot: lastTouch.spot });
    clearTimeout(lowering);
    lowering = setTimeout(() => useShieldedSpot.setState({ spot: null }), Math.max(0, DOUBLE_TAP_MS - age));
}

/** Shields the last tap each time that `shown`, which stands for a set of controls, changes. */
export function useShieldOnChange(shown: unknown): void {
    const before = useRef(shown);
    useLayoutEffect(() => {
        if (before.current !== shown) shieldLastTap();
        before.current = shown;
    }, [shown]);
}
