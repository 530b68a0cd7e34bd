import type { Vector3 } from 'three';
import { SHELL } from '../../src/timeline/breakOpen/shellFormat';
import { walked, type Random } from './surface';

const TURN = 2 * Math.PI;
const PLATES_PER_DOME = 3;
/** Distance from the impact, and the chance that a spoke has a piece there. */
const RINGS = [
    [0.2, 0.8],
    [0.53, 0.95],
    [0.98, 0.8],
];

export const DOME_PLATES = 2 * PLATES_PER_DOME;

/**
 * One site for each piece, the domes' plates first. Sites in a line give one long crack between two such lines,
 * so those near the impact stand on spokes; evenly spread ones look like cells, not like something struck.
 */
export function scatterSites(random: Random): Vector3[] {
    const sites: Vector3[] = [];
    for (const end of [-1, 1]) {
        const first = random(0, TURN);
        for (let plate = 0; plate < PLATES_PER_DOME; plate++) {
            sites.push(
                walked(
                    end * (SHELL.HALF_LENGTH + random(0.3, 0.6)),
                    first + ((plate + random(-0.12, 0.12)) * TURN) / PLATES_PER_DOME,
                ),
            );
        }
    }

    const spokes = Math.floor(random(7, 11));
    const firstSpoke = random(0, TURN);
    for (let spoke = 0; spoke < spokes; spoke++) {
        const heading = firstSpoke + ((spoke + random(-0.3, 0.3)) * TURN) / spokes;
        for (const [distance, chance] of RINGS) {
            const reach = distance * random(0.78, 1.22);
            if (random() < chance)
                sites.push(walked(0.92 * reach * Math.cos(heading), reach * Math.sin(heading)));
        }
    }

    while (sites.length < SHELL.PIECES) {
        const [along, around] = [random(-1.02, 1.02), random(-Math.PI, Math.PI)];
        const site = walked(along, around);
        const room = random(0.2, 0.48);
        if (Math.hypot(along, around) > 1.2 && sites.every((other) => other.distanceTo(site) > room))
            sites.push(site);
    }
    return sites;
}
