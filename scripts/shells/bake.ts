import { MathUtils } from 'three';
import { SHELL } from '../../src/timeline/breakOpen/shellFormat';
import { cellsOf } from './cells';
import { landingsOf } from './halo';
import { piecesOf, type Piece } from './pieces';
import { scatterSites } from './sites';
import type { Random } from './surface';

const whole = (values: number[]) => values.map((value) => Math.round(value * SHELL.UNIT) || 0);

function outlineTexels({ outline }: Piece, index: number): number[] {
    return [...outline, outline[0]].flatMap(({ point, inset }, step) => {
        const packed =
            index * SHELL.INSET_STEPS +
            MathUtils.clamp(Math.round(inset * SHELL.INSET_PER_RADIUS), 1, SHELL.INSET_STEPS - 1);
        return [...whole(point.toArray()), step < outline.length ? packed : -packed];
    });
}

/** One row of the format in shellFormat.ts, or null if this seed's pieces do not fit it. */
export function bakePattern(seed: number): number[] | null {
    MathUtils.seededRandom(seed);
    const random: Random = (from = 0, to = 1) => MathUtils.lerp(from, to, MathUtils.seededRandom());
    const pieces = piecesOf(cellsOf(scatterSites(random)), random);
    if (!pieces) return null;

    const outlines = pieces.flatMap(outlineTexels);
    const padding = 4 * SHELL.OUTLINE_TEXELS - outlines.length;
    if (padding < 0) return null;
    const landings = landingsOf(pieces, random).flatMap(({ place, size, axis, angle }, index) =>
        whole([...pieces[index].center, size, ...place, random(), ...axis, angle]),
    );
    return [...outlines, ...new Array<number>(padding).fill(0), ...landings];
}
