/** Back to front. Ribs come before capsules, so that an arch never cuts one in half. */
export const DRAW_ORDER = {
    sky: 0,
    corridor: 1,
    pools: 2,
    ribs: 3,
    capsules: 4,
    breakOpen: 10,
    titleMarks: 100,
};
