import type { Locator, Page } from '@playwright/test';
import { FRAME_MS, type Clock } from './clock';

export interface Point {
    x: number;
    y: number;
}

/** A point on the screen, or the middle of an element. */
type Target = Point | Locator;

export async function pointOf(target: Target): Promise<Point> {
    if ('x' in target) return target;
    const box = await target.boundingBox();
    if (!box) throw new Error(`${target} is not on screen`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

const mix = (from: number, to: number, share: number) => from + (to - from) * share;

function fingersAround({ x, y }: Point, gap: number, degrees: number): Point[] {
    const angle = (degrees * Math.PI) / 180;
    return [-gap / 2, gap / 2].map((arm) => ({ x: x + arm * Math.cos(angle), y: y + arm * Math.sin(angle) }));
}

/** Runs in the page. Chromium holds a move until one of its own frames, and drops a very small one. */
async function fingerArrives({ x, y }: Point) {
    for (let frame = 0; frame < 30; frame++) {
        await probe.realFrame();
        if (Math.hypot(probe.finger.x - x, probe.finger.y - y) < 0.5) return;
    }
}

/** Chromium judges speed by real time, and swallows the tap after what it takes for a fling. */
const NO_FLING_MS = 100;

/** Real touches. Each gesture takes a set time on the page's clock, however slow the machine is. */
export async function createTouch(page: Page, clock: Clock) {
    const session = await page.context().newCDPSession(page);
    const send = async (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) => {
        const touchPoints = points.map((point, id) => ({ ...point, id }));
        await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    };
    const down = (...fingers: Point[]) => send('touchStart', fingers);

    async function move(...fingers: Point[]) {
        const sent = send('touchMove', fingers);
        // A user's finger does not wait for the page. The test clock must.
        if (!clock.isReal) await sent.then(() => page.evaluate(fingerArrives, fingers[0]));
    }

    async function up() {
        await page.waitForTimeout(NO_FLING_MS);
        await send('touchEnd', []);
    }

    async function tap(target: Target) {
        const point = await pointOf(target);
        await clock.held(async () => {
            // Sent together, or on a slow machine Chromium takes it for a long-press and makes no click.
            await Promise.all([down(point), send('touchEnd', [])]);
            await page.evaluate(() => probe.realFrame());
        });
    }

    /** Moves the fingers along `path` (0 to 1) in `ms`, and keeps them still for `restMs` before they lift. */
    const trace = (path: (share: number) => Point[], ms: number, restMs: number) =>
        clock.held(async () => {
            const steps = Math.min(Math.ceil(ms / FRAME_MS), 30);
            await down(...path(0));
            for (let step = 1; step <= steps; step++) {
                await clock.step(Math.round(ms / steps));
                await move(...path(step / steps));
            }
            if (restMs) await clock.step(restMs);
            await up();
        });

    async function drag(from: Target, by: Partial<Point>, { ms = 320, restMs = 160 } = {}) {
        const { x, y } = await pointOf(from);
        await trace((share) => [{ x: x + (by.x ?? 0) * share, y: y + (by.y ?? 0) * share }], ms, restMs);
    }

    return {
        down,
        move,
        up,
        tap,
        longPress: (target: Target) => drag(target, {}, { ms: 0, restMs: 700 }),
        /** The finger stops before it lifts. With `restMs: 0` it lifts at speed. */
        drag,
        flick: (from: Target, by: Partial<Point>) => drag(from, by, { ms: 80, restMs: 0 }),
        /** Takes the gap between two fingers from one width to another. On web the first 45 px do nothing. */
        pinch: (centre: Point, fromGap: number, toGap: number) =>
            trace((share) => fingersAround(centre, mix(fromGap, toGap, share), 0), 320, 160),
        /** Positive is clockwise. */
        twist: (centre: Point, degrees: number) =>
            trace((share) => fingersAround(centre, 160, degrees * share), 320, 160),
    };
}
