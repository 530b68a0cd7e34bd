import { Vector3 } from 'three';
import { axisPointOf, normalAt } from './surface';

/** A point of the shell where three pieces meet. */
export interface Corner {
    point: Vector3;
    sites: number[];
}

const depthOutside = (point: Vector3) => point.distanceTo(axisPointOf(point)) - 1;

/** Longer than the shell. */
const REACH = 5;

/** The place between two values at which a test stops holding. */
function boundary(holds: number, fails: number, test: (value: number) => boolean): number {
    const middle = (holds + fails) / 2;
    if (Math.abs(fails - holds) < 1e-8) return middle;
    return test(middle) ? boundary(middle, fails, test) : boundary(holds, middle, test);
}

/** Where the line that is equally far from three sites passes through the shell. */
function piercings(a: Vector3, b: Vector3, c: Vector3): Vector3[] {
    const [toB, toC] = [b.clone().sub(a), c.clone().sub(a)];
    const square = new Vector3().crossVectors(toB, toC);
    const circumcenter = new Vector3()
        .crossVectors(square, toB)
        .multiplyScalar(toC.lengthSq())
        .addScaledVector(new Vector3().crossVectors(toC, square), toB.lengthSq())
        .divideScalar(2 * square.lengthSq())
        .add(a);
    square.normalize();

    const at = (distance: number) => circumcenter.clone().addScaledVector(square, distance);
    const depthAt = (distance: number) => depthOutside(at(distance));
    // The shell is convex, so along a line the depth falls to one lowest point and rises again.
    const deepest = boundary(-REACH, REACH, (distance) => depthAt(distance + 1e-6) < depthAt(distance));
    if (!(depthAt(deepest) < 0)) return [];
    return [-REACH, REACH].map((end) => at(boundary(deepest, end, (distance) => depthAt(distance) < 0)));
}

/** The corners of each site's Voronoi cell on the shell, anticlockwise. */
export function cellsOf(sites: Vector3[]): Corner[][] {
    const corners: Corner[] = [];
    const mayTouch = (i: number, j: number) => sites[i].distanceTo(sites[j]) < 2;
    for (let i = 0; i < sites.length; i++) {
        for (let j = i + 1; j < sites.length; j++) {
            for (let k = j + 1; k < sites.length && mayTouch(i, j); k++) {
                if (!mayTouch(i, k) || !mayTouch(j, k)) continue;
                for (const point of piercings(sites[i], sites[j], sites[k])) {
                    const reach = point.distanceTo(sites[i]) - 1e-6;
                    if (sites.every((site) => site.distanceTo(point) > reach))
                        corners.push({ point, sites: [i, j, k] });
                }
            }
        }
    }

    return sites.map((site, index) => {
        const east = new Vector3(0.3, 0.5, 0.8).cross(normalAt(site));
        const north = normalAt(site).cross(east);
        const bearing = ({ point }: Corner) =>
            Math.atan2(point.clone().sub(site).dot(north), point.clone().sub(site).dot(east));
        return corners
            .filter((corner) => corner.sites.includes(index))
            .sort((a, b) => bearing(a) - bearing(b));
    });
}
