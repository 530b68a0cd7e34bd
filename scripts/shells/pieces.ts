import { Line3, Vector3 } from 'three';
import { SHELL } from '../../src/timeline/breakOpen/shellFormat';
import type { Corner } from './cells';
import { normalAt, onShell, signedArea, type Random } from './surface';

export interface Piece {
    center: Vector3;
    outline: { point: Vector3; inset: number }[];
    /** Of a disc with its area. */
    radius: number;
}

interface Seam {
    points: Vector3[];
    width: number;
}

const KINK_SPACING = 0.21;

const rounded = (point: Vector3) => point.clone().multiplyScalar(SHELL.UNIT).round().divideScalar(SHELL.UNIT);

/** A crack from one corner to the next, with kinks to either side in turn. */
function crack(from: Vector3, to: Vector3, random: Random): Seam {
    const length = from.distanceTo(to);
    const steps = Math.ceil(length / KINK_SPACING);
    let side = random() < 0.5 ? -1 : 1;
    const points = [rounded(from)];
    for (let step = 1; step < steps; step++) {
        const point = onShell(from.clone().lerp(to, (step + random(-0.28, 0.28)) / steps));
        const sideways = to.clone().sub(from).cross(normalAt(point)).normalize();
        points.push(
            rounded(
                onShell(
                    point.addScaledVector(sideways, side * random(0.004, 0.05) * Math.min(1, length * 1.4)),
                ),
            ),
        );
        side = -side;
    }
    return { points: [...points, rounded(to)], width: 0.55 + 0.9 * random() ** 2 };
}

/**
 * Neighbours share each seam, so the pieces close without a gap. The shader draws a piece as a fan about its
 * centre; the result is null if that would fold over for any of them.
 */
export function piecesOf(cells: Corner[][], random: Random): Piece[] | null {
    const seams = new Map<string, Seam>();
    const pieces: Piece[] = [];
    for (const [index, corners] of cells.entries()) {
        const center = rounded(
            onShell(
                corners
                    .reduce((sum, { point }) => sum.add(point), new Vector3())
                    .divideScalar(corners.length),
            ),
        );
        const edges: { points: Vector3[]; inset: number }[] = [];
        for (const [place, from] of corners.entries()) {
            const to = corners[(place + 1) % corners.length];
            const neighbour = from.sites.find((site) => site !== index && to.sites.includes(site));
            if (neighbour === undefined) return null;
            const shared = seams.get(`${neighbour}-${index}`);
            const seam = shared
                ? { ...shared, points: shared.points.toReversed() }
                : crack(from.point, to.point, random);
            if (!seam.points[0].equals(rounded(from.point))) return null;
            seams.set(`${index}-${neighbour}`, seam);
            const distance = new Line3(from.point, to.point)
                .closestPointToPoint(center, false, new Vector3())
                .distanceTo(center);
            edges.push({ points: seam.points.slice(0, -1), inset: distance / seam.width });
        }

        const outline = edges.flatMap(({ points, inset }, place) =>
            points.map((point, step) => ({
                point,
                inset: step > 0 ? inset : (inset + edges.at(place - 1)!.inset) / 2,
            })),
        );
        const areas = outline.map(({ point }, step) =>
            signedArea(center, point, outline[(step + 1) % outline.length].point),
        );
        if (areas.length < 3 || areas.some((area) => area <= 0)) return null;
        pieces.push({
            center,
            outline,
            radius: Math.sqrt(areas.reduce((sum, area) => sum + area) / Math.PI),
        });
    }
    return pieces;
}
