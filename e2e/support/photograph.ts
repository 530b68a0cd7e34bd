import type { App } from './app';
import { settle } from './card';
import { FRAME_MS } from './clock';

/** Lets `ms` pass and takes a picture. Painting is slow, so it is on only for the last frames. */
export async function photograph(app: App, ms = 3 * FRAME_MS, paintedMs = 3 * FRAME_MS): Promise<Buffer> {
    const painted = Math.min(ms, paintedMs);
    await settle(app, ms - painted);
    await app.setPaint(true);
    await app.clock.step(painted);
    const picture = await app.page.screenshot();
    await app.setPaint(false);
    return picture;
}
