/** From and to, in milliseconds of the break-open. */
export type Beat = readonly [from: number, to: number];

export const BURST_MS = 280;
export const OPEN_MS = BURST_MS + 570;

const fromTap = (from: number, to: number): Beat => [from, to];
const untilBurst = (from: number, to = 0): Beat => [from, BURST_MS + to];
const fromBurst = (from: number, to: number): Beat => [BURST_MS + from, BURST_MS + to];

/** When everything happens. The shaders, the shell's pose and the card all read this. */
export const BEATS = {
    // The corridor gives way
    labelsFade: fromTap(0, 70),
    barsFade: untilBurst(40, -60),
    dim: untilBurst(0, -20),
    plainDim: fromBurst(-BURST_MS, 340),
    poolFade: fromTap(0, 85),

    // The shell rises and cracks
    dent: fromTap(0, 80),
    impact: fromTap(0, 28),
    // Not from 0: the least turn swings the far end of a long shell off the capsule that it replaces.
    lift: untilBurst(1, -30),
    crack: untilBurst(8, -4),
    char: untilBurst(40, -40),
    aura: untilBurst(80),
    loosen: fromBurst(-170, -130),
    strain: fromBurst(-130, 4),
    rays: fromBurst(-115, 0),
    swell: fromBurst(-110, 0),
    part: fromBurst(-30, 0),

    // It bursts
    ignite: fromBurst(-40, 10),
    flash: fromBurst(-20, 10),
    shatter: fromBurst(0, 85),
    liningCools: fromBurst(30, 85),
    centre: fromBurst(0, 140),
    raysCalm: fromBurst(0, 220),
    shockRing: fromBurst(0, 340),
    flight: [BURST_MS, OPEN_MS],
    makeRoom: fromBurst(90, 440),
    tellTime: fromBurst(150, 480),

    // The card leaves the core, and unrolls
    beam: fromBurst(20, 240),
    cardAppears: fromBurst(26, 46),
    cardGrows: fromBurst(30, 125),
    cardDrops: fromBurst(26, 115),
    cardLands: fromBurst(70, 250),
    glowFades: fromBurst(100, 135),
    cardCools: fromBurst(80, 220),
    titleCools: fromBurst(60, 340),
    unroll: fromBurst(125, 240),
    outlineFades: fromBurst(260, 550),
    corner: fromBurst(120, 200),
    time: fromBurst(120, 230),
    places: fromBurst(130, 250),
    notes: fromBurst(150, 290),
    actions: fromBurst(160, 230),
} as const satisfies Record<string, Beat>;

/** How long a step to another event takes. */
export const STEP_MS = 290;

/** 0 to 1 over a beat, evenly. */
export function through(ms: number, beat: Beat): number {
    'worklet';
    return Math.max(0, Math.min(1, (ms - beat[0]) / (beat[1] - beat[0])));
}

/** With a gentle start and end. */
export function eased(ms: number, beat: Beat): number {
    'worklet';
    const share = through(ms, beat);
    return share * share * (3 - 2 * share);
}

/** Fast at first. */
export function braked(ms: number, beat: Beat): number {
    'worklet';
    const left = 1 - through(ms, beat);
    return 1 - left * left * left;
}
