import { readFile } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { expo, ROOT } from '../../scripts/lib/project';

const EXPORT_FOLDER = path.join(ROOT, 'out/web');

export interface Site {
    url: string;
    close(): void;
}

/** Makes the production web build, unless E2E_REUSE keeps the last one or E2E_URL names a running server. */
export function exportSite(): void {
    if (process.env.E2E_REUSE || process.env.E2E_URL) return;
    expo(['export', '--platform', 'web', '--output-dir', EXPORT_FOLDER]);
}

/** Serves on a free loopback port, so that runs never collide. */
export async function listen(respond: RequestListener): Promise<Site> {
    const server = createServer(respond);
    await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        close: () => server.close().closeAllConnections(),
    };
}

export async function serveSite(): Promise<Site> {
    if (process.env.E2E_URL) return { url: process.env.E2E_URL, close() {} };
    return listen(({ url = '/' }, response) => {
        const { pathname } = new URL(url, 'http://127.0.0.1');
        readFile(path.join(EXPORT_FOLDER, pathname === '/' ? 'index.html' : pathname)).then(
            (body) => response.end(body),
            () => response.writeHead(404).end(),
        );
    });
}
