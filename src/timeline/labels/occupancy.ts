import type { Point, Viewport } from '../camera/camera';
import type { Box } from './label';

const CELL = 4;

/** Which cells of the screen are taken, one bit each, so that trying a place costs the same however full it is. */
export class Occupancy {
    private readonly words: Int32Array;
    private readonly wordsPerRow: number;

    constructor(private readonly viewport: Viewport) {
        this.wordsPerRow = Math.ceil(viewport.width / CELL / 32) + 1;
        this.words = new Int32Array(this.wordsPerRow * (Math.ceil(viewport.height / CELL) + 1));
    }

    isFree({ x, y, width, height }: Box): boolean {
        const { viewport } = this;
        const onScreen =
            x >= 4 &&
            x + width <= viewport.width - 4 &&
            y >= viewport.sceneTop &&
            y + height <= viewport.sceneBottom - 2;
        return onScreen && !this.visit(x, y, x + width, y + height, false);
    }

    take({ x, y, width, height }: Box): void {
        this.visit(x, y, x + width, y + height, true);
    }

    /** Takes a thick line with round ends, as a row of overlapping squares. */
    takeStroke(a: Point, b: Point, radius: number): void {
        const steps = Math.ceil(Math.hypot(b.x - a.x, b.y - a.y) / Math.max(radius, 10)) || 1;
        const half = radius * 0.88;
        for (let step = 0; step <= steps; step++) {
            const x = a.x + ((b.x - a.x) * step) / steps;
            const y = a.y + ((b.y - a.y) * step) / steps;
            this.visit(x - half, y - half, x + half, y + half, true);
        }
    }

    /** Sets the cells under a rectangle, or says whether any of them is set. */
    private visit(left: number, top: number, right: number, bottom: number, set: boolean): boolean {
        const { words, wordsPerRow, viewport } = this;
        const first = left > 0 ? (left / CELL) | 0 : 0;
        const last = ((right < viewport.width ? right : viewport.width) / CELL) | 0;
        const firstRow = top > 0 ? (top / CELL) | 0 : 0;
        const lastRow = ((bottom < viewport.height ? bottom : viewport.height) / CELL) | 0;
        for (let word = first >> 5; word <= last >> 5; word++) {
            const mask =
                (word === first >> 5 ? -1 << (first & 31) : -1) &
                (word === last >> 5 ? -1 >>> (31 - (last & 31)) : -1);
            for (
                let at = firstRow * wordsPerRow + word, end = lastRow * wordsPerRow + word;
                at <= end;
                at += wordsPerRow
            ) {
                if (set) words[at] |= mask;
                else if (words[at] & mask) return true;
            }
        }
        return false;
    }
}
