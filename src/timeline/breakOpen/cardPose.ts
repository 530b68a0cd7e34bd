import { BEATS, braked, eased, OPEN_MS } from './beats';
import type { BreakOpenForm } from './course';

/** At or below this progress the card is wholly invisible, so its content can be swapped. */
export const CARD_ENTRY = BEATS.cardAppears[0] / OPEN_MS;

/** The card leaves the core rolled up to its heading, which is about this high. */
export const PILL_HEIGHT = 72;

/** How far the page, and a finger on it, travel in one step. */
export const STEP_TRAVEL = 220;

/** The settled card, in points. */
export interface CardGeometry {
    height: number;
    /** From the card's top edge down to the core, which is negative while the core is above it. */
    toCore: number;
    /** How far the card must slide to leave the screen. */
    travel: number;
}

/** A card that was dragged slides with the finger, whichever way it came. */
export type CardMotion = BreakOpenForm | 'slide';

export interface CardPose {
    opacity: number;
    /** About the middle of the top edge. */
    scale: number;
    translateY: number;
    /** What is missing from the bottom. */
    rolledUp: number;
    /** 1 is a pill's corners, 0 the card's. */
    roundness: number;
    /** Of its face, and of the title that is burnt into it. */
    heat: number;
    titleHeat: number;
    glow: number;
    outline: number;
    /** The time on the break-open's clock, for the blocks that arrive one by one. */
    ms: number;
}

function shatterPose(ms: number, { height, toCore }: CardGeometry, calm: number): CardPose {
    const pillHeight = Math.min(height, PILL_HEIGHT);
    const landed = braked(ms, BEATS.cardLands);
    const scale = 0.2 + 0.64 * eased(ms, BEATS.cardGrows) + 0.16 * landed;
    const drop = 0.75 * eased(ms, BEATS.cardDrops) + 0.25 * landed;
    const unrolled = (eased(ms, BEATS.unroll) + braked(ms, BEATS.unroll)) / 2;
    // On its way back it thins out as it rolls up, so that the pieces close in plain sight.
    const thinned = calm * (1 - eased(ms, BEATS.cardDrops));
    return {
        opacity: eased(ms, BEATS.cardAppears) * (1 - thinned),
        scale,
        translateY: (toCore - (pillHeight * scale) / 2) * (1 - drop),
        rolledUp: (height - pillHeight) * (1 - unrolled),
        roundness: 1 - unrolled,
        heat: (1 - eased(ms, BEATS.cardCools)) * (1 - calm),
        titleHeat: (1 - eased(ms, BEATS.titleCools)) * (1 - calm),
        glow: (1 - eased(ms, BEATS.glowFades)) * (1 - calm),
        outline: 1 - eased(ms, BEATS.outlineFades),
        ms,
    };
}

/** The whole of the card's motion. It depends on nothing but its arguments, so it can run either way. */
export function poseAt(progress: number, motion: CardMotion, geometry: CardGeometry, calm = 0): CardPose {
    const shown = Math.max(0, (progress - CARD_ENTRY) / (1 - CARD_ENTRY));
    // The card is whole long before the pieces settle. In a close it does not wait that long to roll up.
    const ms = OPEN_MS * (CARD_ENTRY + (1 - CARD_ENTRY) * shown ** (1 + 1.5 * calm));
    if (motion === 'shatter') return shatterPose(ms, geometry, calm);
    const settled = shatterPose(OPEN_MS, geometry, calm);
    if (motion === 'fade') return { ...settled, opacity: shown };
    if (motion === 'slide')
        return { ...settled, opacity: shown > 0 ? 1 : 0, translateY: (1 - shown) * geometry.travel };
    const scale = 0.8 + 0.2 * braked(shown, [0, 1]);
    return {
        ...settled,
        opacity: braked(shown, [0, 0.8]),
        scale,
        translateY: ((1 - scale) * geometry.height) / 4,
    };
}

/** The change in progress that slides the card down by some points. */
export const progressOfSlide = (points: number, { travel }: CardGeometry): number =>
    (-points / travel) * (1 - CARD_ENTRY);
