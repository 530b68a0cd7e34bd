import { OPEN_MS, type BreakOpenForm } from '@/timeline/breakOpen/course';
import { CARD_ENTRY } from '@/timeline/breakOpen/stage';

/** The settled card, in points. */
export interface CardGeometry {
    width: number;
    height: number;
    headingHeight: number;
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
    /** What is missing from each side, and from the bottom. */
    narrowed: number;
    rolledUp: number;
    /** 1 is a pill's corners, 0 the card's. */
    roundness: number;
    heat: number;
    outline: number;
    /** The time on the break-open's clock, for the blocks that arrive one by one. */
    ms: number;
}

const ENTRY_MS = CARD_ENTRY * OPEN_MS;
const PILL = { width: 170, minHeight: 64, maxHeight: 124 };

/** 0 to 1 between two times, with a gentle start and end. */
function beat(ms: number, from: number, to: number): number {
    'worklet';
    const t = Math.max(0, Math.min(1, (ms - from) / (to - from)));
    return t * t * (3 - 2 * t);
}

/** 0 to 1 between two times, fast at first. */
export function brake(ms: number, from: number, to: number): number {
    'worklet';
    const left = 1 - Math.max(0, Math.min(1, (ms - from) / (to - from)));
    return 1 - left * left * left;
}

function shatterPose(ms: number, { width, height, headingHeight, toCore }: CardGeometry): CardPose {
    'worklet';
    const pillHeight = Math.min(height, Math.max(PILL.minHeight, Math.min(PILL.maxHeight, headingHeight)));
    const scale = 0.14 + 0.72 * beat(ms, ENTRY_MS, 378) + 0.14 * beat(ms, 370, 540);
    const drop = 0.75 * beat(ms, ENTRY_MS, 400) + 0.25 * brake(ms, 350, 560);
    return {
        opacity: beat(ms, ENTRY_MS, 322),
        scale,
        translateY: (toCore - (pillHeight * scale) / 2) * (1 - drop),
        narrowed: Math.max(0, (width - PILL.width) / 2) * (1 - beat(ms, 318, 368)),
        rolledUp: (height - pillHeight) * (1 - beat(ms, 400, 560) * 0.55 - brake(ms, 480, 790) * 0.45),
        roundness: 1 - beat(ms, 410, 620),
        heat: 1 - beat(ms, 330, 380),
        outline: 1 - beat(ms, 560, 830),
        ms,
    };
}

/** The whole of the card's motion. It depends on nothing but its arguments, so it can run either way. */
export function poseAt(progress: number, motion: CardMotion, geometry: CardGeometry): CardPose {
    'worklet';
    const settled = shatterPose(OPEN_MS, geometry);
    const shown = Math.max(0, (progress - CARD_ENTRY) / (1 - CARD_ENTRY));
    if (motion === 'shatter') return shatterPose(Math.max(ENTRY_MS, progress * OPEN_MS), geometry);
    if (motion === 'fade') return { ...settled, opacity: shown };
    if (motion === 'slide')
        return { ...settled, opacity: shown > 0 ? 1 : 0, translateY: (1 - shown) * geometry.travel };
    const scale = 0.8 + 0.2 * brake(shown, 0, 1);
    return {
        ...settled,
        opacity: brake(shown, 0, 0.8),
        scale,
        translateY: ((1 - scale) * geometry.height) / 4,
    };
}

/** The change in progress that slides the card down by some points. */
export const progressOfSlide = (points: number, { travel }: CardGeometry): number =>
    (-points / travel) * (1 - CARD_ENTRY);
