import { makeMutable } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';
import { pageOf } from '@/state/breakOpen';
import { CARD_ENTRY, poseAt, type CardGeometry, type CardPose } from '@/timeline/breakOpen/cardPose';
import { presenceOf } from '@/timeline/breakOpen/course';
import { stageFor } from '@/timeline/breakOpen/stage';
import { offsetOf } from '@/timeline/breakOpen/walk';
import { wake } from '../loop/frameLoop';
import { world } from '../view/world';
import { breakOpenForm, goalOf } from './inFlight';
import { onCard } from './openEvent';

/** All that moves on the card. */
export interface CardFrameState extends CardPose {
    /** How far the page has gone towards another event, from -0.5 to 0.5, and whether it slides or only fades. */
    step: number;
    slides: boolean;
    /** It is 0 until React has rendered the page, so that a slow phone never shows the event before. */
    pageShown: number;
    /** The card's height while it catches up with a new page. */
    heldHeight: number | null;
}

const EASE_MS = 50;

/** In points from the screen's top: where the settled card starts, eased as its height changes, and where it is. */
export const cardPlace = { top: 0, shownTop: 0 };

const laidOut = { bottom: 0, height: 0 };
/** A card that was dragged slides with the finger until it is back, or gone. */
let dragged = false;
let catchingUp = false;
let renderedPage = '';

export function cardGeometry(): CardGeometry {
    const { width, height, safeTop } = world.viewport;
    const top = laidOut.bottom - laidOut.height;
    return {
        height: laidOut.height,
        toCore: stageFor({ width, height, top: safeTop }).y - top,
        travel: height - top,
    };
}

let sent: CardFrameState = {
    ...poseAt(0, 'fade', cardGeometry()),
    step: 0,
    slides: false,
    pageShown: 0,
    heldHeight: null,
};

/** One value, so that a frame costs one job on the UI thread. */
export const cardFrame = makeMutable(sent);

export function reportCardLayout(change: Partial<typeof laidOut>): void {
    Object.assign(laidOut, change);
    wake();
}

export function reportCardPage(page: string): void {
    renderedPage = page;
    wake();
}

/** Whether the card has its page, and is not on its way to another. */
export function isPageSettled(): boolean {
    const holder = onCard();
    return holder !== undefined && pageOf(goalOf(holder).subject) === renderedPage;
}

/** Returns whether its height or its page is still catching up. */
export function advanceCardPlace(elapsedMs: number): boolean {
    const holder = onCard();
    const form = breakOpenForm();
    const progress = holder ? presenceOf(holder) : 0;
    const rendered = holder !== undefined && pageOf(holder.subject) === renderedPage;
    const pageShown = rendered ? Math.min(1, sent.pageShown + elapsedMs / EASE_MS) : 0;
    const top = laidOut.bottom - laidOut.height;
    const left = (cardPlace.top - top) * Math.exp(-elapsedMs / EASE_MS);
    const easing = holder !== undefined && Math.abs(left) > 0.2;
    cardPlace.top = top + (easing ? left : 0);
    catchingUp =
        form !== 'fade' && (!!holder?.walk || (catchingUp && (easing || (!!holder && pageShown < 1))));
    // Every motion has the same pose at both ends, so only there can one take over from another.
    dragged = progress < 1 && progress > CARD_ENTRY && (dragged || holder?.course === 'held');

    const pose = poseAt(progress, dragged && form !== 'fade' ? 'slide' : form, cardGeometry(), holder?.calm);
    cardPlace.shownTop = cardPlace.top + pose.translateY;
    const state = {
        ...pose,
        step: offsetOf(holder?.walk ?? null),
        slides: form === 'shatter',
        pageShown,
        heldHeight: catchingUp ? laidOut.bottom - cardPlace.top : null,
    };
    if (!shallow(state, sent)) cardFrame.set((sent = state));
    return easing || (rendered && pageShown < 1);
}
