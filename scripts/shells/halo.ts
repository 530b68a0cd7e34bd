import { MathUtils, Vector3 } from 'three';
import type { Piece } from './pieces';
import { DOME_PLATES } from './sites';
import { normalAt, type Random } from './surface';

/** How a piece ends up. */
export interface Landing {
    place: Vector3;
    size: number;
    axis: Vector3;
    angle: number;
}

const RING = { x: 2.65, y: 2.15 };
const DOME = { x: 2.2, radius: 1.08 };
const RELAXATIONS = 300;

/** The ends stay whole, as two broken domes that turn their insides a little towards the eye. They say "shell". */
function domeLanding(end: number, random: Random): Landing {
    const axis = new Vector3(random(-0.9, 0.9), end, random(-0.8, 0.8)).normalize();
    return {
        place: new Vector3(end * DOME.x, random(-0.15, 0.15), -0.1),
        size: 1,
        axis,
        angle: random(0.1, 0.34),
    };
}

function turnOf({ center, radius }: Piece, place: Vector3, random: Random): Pick<Landing, 'axis' | 'angle'> {
    const from = normalAt(center);
    const outward = new Vector3(place.x, place.y, 0).normalize();
    // Some from the back never turn round, and show their lit insides.
    const to =
        from.z < -0.5 && random() < 0.3
            ? outward.multiplyScalar(0.8).setZ(-0.8)
            : new Vector3(outward.x * 0.35 + random(-0.75, 0.75), random(-0.25, 0.9), 0.75);
    const tumbles = radius < 0.24 && random() < 0.6;
    return {
        axis: from.clone().cross(to).normalize(),
        angle: from.angleTo(to) + (tumbles ? 2 * Math.PI : 0),
    };
}

/**
 * Each piece keeps its side, its order round the core and its front or back layer, so that paths rarely cross.
 * Plates settle on the ring and chips around it; then they are pushed apart until none covers another.
 */
export function landingsOf(pieces: Piece[], random: Random): Landing[] {
    const domes = [-1, 1].map((end) => domeLanding(end, random));
    const bearingOf = ({ center }: Piece) => Math.atan2(Math.abs(center.y) * 1.6, center.x);
    const loose = [-1, 1].flatMap((side) => {
        const half = pieces.slice(DOME_PLATES).filter(({ center }) => (center.y < 0 ? -1 : 1) === side);
        return half
            .sort((a, b) => bearingOf(a) - bearingOf(b))
            .map((piece, rank) => {
                const chip = piece.radius < 0.2 || random() < 0.4;
                const size = chip ? Math.min(0.7, random(0.06, 0.14) / piece.radius) : random(0.72, 0.95);
                const orbit = chip ? random(0.56, 1.16) : random(0.72, 0.92);
                const bearing = side * MathUtils.lerp(0.5, Math.PI - 0.5, (rank + 0.5) / half.length);
                const place = new Vector3(
                    Math.cos(bearing) * RING.x * orbit,
                    Math.sin(bearing) * RING.y * orbit,
                    piece.center.z * 0.6 + 0.1,
                );
                return { piece, size, orbit, place, room: piece.radius * size * 1.16 + 0.05 };
            });
    });

    const obstacles = [...loose, ...domes.map(({ place }) => ({ place, room: DOME.radius }))];
    for (let round = 0; round < RELAXATIONS; round++) {
        for (const { place, room, orbit } of loose) {
            const now = Math.hypot(place.x / RING.x, place.y / RING.y);
            const pull = MathUtils.lerp(1, orbit / now, now < 0.55 || now > 1.15 ? 0.4 : 0.02);
            place.set(place.x * pull, place.y * pull, place.z);
            for (const other of obstacles) {
                const away = place.clone().sub(other.place).setZ(0);
                const overlap = room + other.room - away.length();
                if (other.place !== place && overlap > 0)
                    place.addScaledVector(away.normalize(), (overlap * other.room) / (room + other.room) / 2);
            }
        }
    }

    return pieces.map((piece) => {
        const found = loose.find((item) => item.piece === piece);
        return found
            ? { place: found.place, size: found.size, ...turnOf(piece, found.place, random) }
            : domes[piece.center.x < 0 ? 0 : 1];
    });
}
