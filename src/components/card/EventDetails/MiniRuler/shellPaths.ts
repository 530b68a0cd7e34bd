/** The small ruler's rows, in points from its top. */
export const ROWS = { top: 1, middle: 14, bottom: 27, axis: 35, labels: 40 };

const RADIUS = (ROWS.bottom - ROWS.top) / 2;
/** The least length of half a shell. */
export const HALF_SHELL = 28;

/** Broken edges, top to bottom: how far each corner is from the break, and how far down. They would interlock. */
const TEETH = [-3, 3, -5, 2, -3].map((reach, index) => ({
    reach,
    y: ROWS.top + [0, 6, 12.5, 19, 26][index],
}));

interface Half {
    /** The rounded end, and the broken one. */
    tip: number;
    edge: number;
}

const edgeOf = ({ edge }: Half) => TEETH.map(({ reach, y }) => `${edge + reach} ${y}`).join('L');

function bodyOf(half: Half): string {
    const side = Math.sign(half.edge - half.tip);
    const shoulder = half.tip + side * RADIUS;
    const arc = `A${RADIUS} ${RADIUS} 0 0 ${side > 0 ? 1 : 0} ${shoulder} ${ROWS.top}`;
    return `M${edgeOf(half)}H${shoulder}${arc}Z`;
}

function glossOf({ tip, edge }: Half): string {
    const side = Math.sign(edge - tip);
    return `M${tip + side * (RADIUS - 2)} ${ROWS.top + 6}H${edge - side * 10}`;
}

function chipsOf({ tip, edge }: Half): string {
    const side = Math.sign(edge - tip);
    const [high, low] = [edge + side * 6, edge + side * 8];
    return `M${high} ${ROWS.top}l${side * 5} 1.5l${-side * 3} 3.5ZM${low} ${ROWS.bottom - 4}l${side * 3.5} 3l${-side * 5} 1Z`;
}

/** The event as a capsule broken in two around a gap, or as a bead when it has no length. */
export function shellPaths(from: number, to: number, gap: number) {
    const middle = (from + to) / 2;
    if (gap === 0) {
        const arc = `a${RADIUS} ${RADIUS} 0 0 1 0`;
        return {
            body: `M${middle} ${ROWS.top}${arc} ${2 * RADIUS}${arc} ${-2 * RADIUS}Z`,
            gloss: `M${middle - 4} ${ROWS.top + 6}h6`,
            edges: '',
        };
    }
    const halves = [
        { tip: from, edge: middle - gap / 2 },
        { tip: to, edge: middle + gap / 2 },
    ];
    return {
        body: halves.map((half) => bodyOf(half) + chipsOf(half)).join(''),
        gloss: halves.map(glossOf).join(''),
        edges: halves.map((half) => `M${edgeOf(half)}`).join(''),
    };
}
