/**
 * A program's first draw waits for the driver to link it, which must not fall on a tap. So a context's first frame
 * draws what is in view, and the next ones draw everything else once, unseen.
 */
export const WARM_UP_FRAMES = 3;

/** Spreads the programs that the first picture does not need over the frames after it. */
export const laterWarmUpFrame = (index: number): number => 1 + (index % (WARM_UP_FRAMES - 1));
