import { chromium, type Browser, type LaunchOptions } from '@playwright/test';
import { findChromium } from '../../scripts/lib/findChromium';

/** WebGL runs in software, so that every machine draws the same pixels. No name but localhost resolves. */
export const launchOptions = (extraArgs: string[] = []): LaunchOptions => ({
    executablePath: findChromium(),
    args: [
        '--use-angle=swiftshader',
        '--enable-unsafe-swiftshader',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
        ...extraArgs,
    ],
});

export const launchChromium = (extraArgs?: string[]): Promise<Browser> =>
    chromium.launch(launchOptions(extraArgs));
