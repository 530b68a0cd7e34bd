import { expect } from './fixtures';

async function usageOf({ page, counts }) {
    const views = await page.evaluate(() => (probe.frames.splice(0), document.querySelectorAll('*').length));
    const session = await page.context().newCDPSession(page);
    await session.send('HeapProfiler.collectGarbage');
    return { ...(await counts()), views, heap: (await session.send('Runtime.getHeapUsage')).usedSize };
}

/** Runs `warmUp`, and checks that `wear` then leaves GL objects, views and memory flat. Returns its haptics. */
export async function expectFlatUsage(app, warmUp, wear) {
    const warm = await warmUp().then(() => usageOf(app));
    const worn = await wear().then(() => usageOf(app));
    expect([worn.liveObjects, worn.views]).toEqual([warm.liveObjects, warm.views]);
    expect(worn.heap).toBeLessThan(warm.heap * 1.1);
    return worn.haptics - warm.haptics;
}
