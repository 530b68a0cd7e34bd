/**
 * Pushes rows apart as little as it can, in their order and between two bounds, and returns their new middles.
 * Rows that collide are pooled and move as one, to the mean of where they want to be.
 */
export function spread(rows: readonly { y: number; height: number }[], top = -Infinity, bottom = Infinity) {
    const pools: { sum: number; count: number }[] = [];
    /** Each row's middle, if all were stacked from zero. */
    const stacked: number[] = [];
    let total = 0;
    for (const { y, height } of rows) {
        stacked.push(total + height / 2);
        const pool = { sum: y - total - height / 2, count: 1 };
        total += height;
        for (let above = pools.at(-1); above && above.sum * pool.count > pool.sum * above.count;) {
            pool.sum += above.sum;
            pool.count += above.count;
            pools.pop();
            above = pools.at(-1);
        }
        pools.push(pool);
    }

    const middles: number[] = [];
    for (const { sum, count } of pools) {
        const shift = Math.max(top, Math.min(sum / count, bottom - total));
        for (let row = 0; row < count; row++) middles.push(stacked[middles.length] + shift);
    }
    return middles;
}
