import { OPEN_MS } from '@/timeline/breakOpen/course';
import { CARD_ENTRY } from '@/timeline/breakOpen/stage';
import { wake } from '../loop/frameLoop';
import { backdropMs } from './openEvent';

const EASE_MS = 90;

/** The y of the settled card's top edge, as the scene knows it: it eases after a card that grows while open. */
export const cardPlace = { top: 0 };

let reportedTop = 0;

export function reportCardTop(y: number): void {
    reportedTop = y;
    wake();
}

/** Returns whether it is still catching up. */
export function advanceCardPlace(elapsedMs: number): boolean {
    const left = (cardPlace.top - reportedTop) * Math.exp(-elapsedMs / EASE_MS);
    const easing = backdropMs() > CARD_ENTRY * OPEN_MS && Math.abs(left) > 0.2;
    cardPlace.top = reportedTop + (easing ? left : 0);
    return easing;
}
