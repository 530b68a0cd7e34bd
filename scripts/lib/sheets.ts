import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { openApp, type App, type AppOptions } from '../../e2e/support/app';
import { launchChromium } from '../../e2e/support/chromium';
import { exportSite, serveSite } from '../../e2e/support/site';
import { ROOT } from './project';

export type Launch = (options: AppOptions) => Promise<App>;

/** Each job draws from the real app, and writes its own files. */
export type Jobs = Record<string, (launch: Launch) => Promise<void>>;

const GAP = 12;

export function outputPath(file: string): string {
    const whole = path.join(ROOT, file);
    mkdirSync(path.dirname(whole), { recursive: true });
    console.log(file);
    return whole;
}

/** Sets pictures of one size out in rows. The file's ending chooses its format. */
export async function writeSheet(file: string, pictures: Buffer[], columns: number): Promise<void> {
    const { width, height } = await sharp(pictures[0]).metadata();
    const size = {
        width: columns * (width + GAP) + GAP,
        height: Math.ceil(pictures.length / columns) * (height + GAP) + GAP,
    };
    const tiles = pictures.map((input, index) => ({
        input,
        left: GAP + (index % columns) * (width + GAP),
        top: GAP + Math.floor(index / columns) * (height + GAP),
    }));
    await sharp({ create: { ...size, channels: 3, background: '#0B0B16' } })
        .composite(tiles)
        .toFile(outputPath(file));
}

/** Runs the jobs whose names start with one of `wanted`, or all of them. */
export async function runJobs(jobs: Jobs, wanted: string[]): Promise<void> {
    const names = Object.keys(jobs).filter(
        (name) => wanted.length === 0 || wanted.some((start) => name.startsWith(start)),
    );
    if (names.length === 0) throw new Error(`Choose from ${Object.keys(jobs).join(', ')}.`);
    exportSite();
    const [browser, site] = await Promise.all([launchChromium(), serveSite()]);
    try {
        for (const name of names) await jobs[name]((options) => openApp(browser, site.url, options));
    } finally {
        await browser.close();
        site.close();
    }
}
