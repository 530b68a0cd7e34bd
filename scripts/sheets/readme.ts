import sharp from 'sharp';
import type { App, AppOptions } from '../../e2e/support/app';
import { photograph } from '../../e2e/support/photograph';
import { capsulesOf, ready, steer } from '../../e2e/support/timeline';
import { outputPath, writeSheet, type Jobs, type Launch } from '../lib/sheets';

const STEP_MS = 32;
const HALO_STEP_MS = 96;
const LOOP_WIDTH = 390;

/** The preview's own sample, on a Wednesday morning. */
const sample = async (launch: Launch, options: AppOptions) =>
    ready(await launch({ now: '2027-06-09T09:35:00Z', ...options }));

const tapNextEvent = (app: App) => app.touch.tap(capsulesOf(app.page, /, 11:00$/).first());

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
    await film(14, HALO_STEP_MS);
    await app.page.keyboard.press('Escape');
    await app.page.addStyleTag({ content: ':focus-visible { outline: none }' });
    await film(19, STEP_MS);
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
        if (colorScheme === 'dark') await steer(app, { spanDays: 2 });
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
