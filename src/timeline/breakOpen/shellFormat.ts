/**
 * A broken shell is a capsule of radius 1 along x, struck at (0, 0, 1). `npm run shells` bakes each way of breaking
 * it into one row of RGBA texels, held as whole numbers:
 *
 * - OUTLINE_TEXELS points, which run anticlockwise round each piece and repeat its first: x, y, z, and
 *   piece * INSET_STEPS + inset. That is negative where no edge starts. The inset is the distance from the piece's
 *   centre to the edge, in units of 1 / INSET_PER_RADIUS, smaller where the crack is wider.
 * - Three texels for each piece: its centre and final size; its place in the halo and a random share; the axis and
 *   angle of its turn. A size of 1 marks a plate of an end dome, which turns with its neighbours about DOME_X.
 *
 * All but the fourth value of a point are in units of 1 / UNIT.
 */
export const SHELL = {
    HALF_LENGTH: 1.25,
    THICKNESS: 0.1,
    DOME_X: 1.65,
    PATTERNS: 10,
    PIECES: 68,
    OUTLINE_TEXELS: 1024,
    UNIT: 1000,
    INSET_STEPS: 256,
    INSET_PER_RADIUS: 128,
} as const;

export const ROW_TEXELS = SHELL.OUTLINE_TEXELS + 3 * SHELL.PIECES;
