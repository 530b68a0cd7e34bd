import sharp from 'sharp';
import type { App, AppOptions } from '../../e2e/support/app';
import { denseWeek } from '../../e2e/support/calendars';
import { photograph } from '../../e2e/support/photograph';
import { capsulesOf, ready } from '../../e2e/support/timeline';
import { zoomInvitation } from '../../src/services/calendar/preview/sampleInvitations';
import { outputPath, writeSheet, type Jobs, type Launch } from '../lib/sheets';
import { DENSE_DAY } from './day';

const STEP_MS = 32;
const HALO_STEP_MS = 96;
const LOOP_WIDTH = 390;

const NEXT = 'Budget check';

/** The dense day, where the next event is an invitation to a call. */
function sample(launch: Launch, options: AppOptions) {
    const { events, ...rest } = denseWeek();
    const invited = events.map((event) => (event.title === NEXT ? { ...event, ...zoomInvitation } : event));
    return launch({ ...DENSE_DAY, calendar: { ...rest, events: invited }, ...options }).then(ready);
}

const tapNextEvent = (app: App) => app.touch.tap(capsulesOf(app.page, NEXT));

async function loop(launch: Launch) {
    const app = await sample(launch, { colorScheme: 'dark', deviceScaleFactor: 2 });
    const frames: { picture: Buffer; delay: number }[] = [];
    const film = async (count: number, stepMs: number, delay = stepMs) => {
        for (let frame = 0; frame < count; frame++) {
            frames.push({
                picture: await sharp(await photograph(app, stepMs))
                    .resize(LOOP_WIDTH)
                    .toBuffer(),
                delay,
            });
        }
    };
    await film(1, STEP_MS, 900);
    await tapNextEvent(app);
    await film(28, STEP_MS);
    await film(10, HALO_STEP_MS);
    await app.page.addStyleTag({ content: ':focus-visible { outline: none }' });
    await app.page.keyboard.press('ArrowRight');
    await film(12, STEP_MS);
    await film(8, HALO_STEP_MS);
    await app.page.keyboard.press('Escape');
    await film(19, STEP_MS);
    await film(9, 2 * STEP_MS);
    await app.close();

    await sharp(
        frames.map(({ picture }) => picture),
        { join: { animated: true } },
    )
        .webp({ quality: 70, loop: 0, delay: frames.map(({ delay }) => delay) })
        .toFile(outputPath('docs/pictures/break-open.webp'));
}

async function stills(launch: Launch) {
    const pictures = [];
    for (const colorScheme of ['dark', 'light'] as const) {
        const app = await sample(launch, { colorScheme, deviceScaleFactor: 1.5 });
        pictures.push(await photograph(app, 600));
        if (colorScheme === 'light') {
            await tapNextEvent(app);
            pictures.push(await photograph(app, 1000));
        }
        await app.close();
    }
    await writeSheet('docs/pictures/timeline.webp', pictures, pictures.length);
}

export const readmePictures: Jobs = { 'readme-loop': loop, 'readme-stills': stills };
