import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import { WHEEL_PIXELS_PER_DOUBLING } from '@/Limits';
import { zoomAt } from './gestures';
import { turnBy } from './steering';

const DEGREES_PER_PIXEL = 0.4;

/** The wheel stands in for a pinch, and a drag with shift held for a twist. */
export function useMouse(surface: RefObject<View | null>): void {
    useEffect(() => {
        const element = surface.current as unknown as HTMLElement;
        const listening = new AbortController();
        const options = { signal: listening.signal, capture: true, passive: false };
        let turningFrom: number | null = null;

        const zoom = (event: WheelEvent) => {
            event.preventDefault();
            const { left, top } = element.getBoundingClientRect();
            zoomAt(
                { x: event.clientX - left, y: event.clientY - top },
                2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING),
            );
        };
        const startTurn = (event: PointerEvent) => {
            if (!event.shiftKey || !element.contains(event.target as Node)) return;
            // Keeps the press from Gesture Handler, which would pan.
            event.stopPropagation();
            turningFrom = event.clientX;
        };
        const turn = (event: PointerEvent) => {
            if (turningFrom === null) return;
            turnBy((event.clientX - turningFrom) * DEGREES_PER_PIXEL);
            turningFrom = event.clientX;
        };

        element.addEventListener('wheel', zoom, options);
        // A browser makes a click of a lifted finger, which would land on whatever the press has just opened.
        element.addEventListener('touchend', (event) => event.preventDefault(), options);
        window.addEventListener('pointerdown', startTurn, options);
        window.addEventListener('pointermove', turn, options);
        window.addEventListener('pointerup', () => (turningFrom = null), options);
        return () => listening.abort();
    }, [surface]);
}
