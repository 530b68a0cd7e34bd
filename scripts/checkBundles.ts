import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { faultsIn } from './lib/bundleFaults';
import { expo, ROOT } from './lib/project';

interface Metadata {
    fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

interface SourceMap {
    sources: string[];
    sourcesContent: (string | null)[];
}

const FOLDER = path.join(ROOT, 'out/phones');
const LARGEST_SHOWN = 6;

const readJson = <Content>(file: string): Content =>
    JSON.parse(readFileSync(path.join(FOLDER, file), 'utf8'));
const sizeOf = (file: string) => statSync(path.join(FOLDER, file)).size;
const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

function largestPackages(modules: Map<string, string>): string {
    const sizes = new Map<string, number>();
    for (const [file, text] of modules) {
        const name = /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(file)?.[1] ?? 'the app';
        sizes.set(name, (sizes.get(name) ?? 0) + text.length);
    }
    const largest = [...sizes].sort(([, a], [, b]) => b - a).slice(0, LARGEST_SHOWN);
    return largest.map(([name, size]) => `${name} ${megabytes(size)}`).join(', ');
}

// Compiling to bytecode also proves that Hermes can read the syntax. Its compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
expo(['export', '-p', 'android', '-p', 'ios', '--source-maps', '--output-dir', FOLDER, ...bytecode]);

for (const [platform, { bundle, assets }] of Object.entries(
    readJson<Metadata>('metadata.json').fileMetadata,
)) {
    const { sources, sourcesContent } = readJson<SourceMap>(`${bundle}.map`);
    const modules = new Map(
        sources.map((file, index) => [file.replaceAll('\\', '/'), sourcesContent[index] ?? '']),
    );
    const assetBytes = assets.reduce((sum, asset) => sum + sizeOf(asset.path), 0);
    console.log(`${platform}: code ${megabytes(sizeOf(bundle))}, assets ${megabytes(assetBytes)}`);
    console.log(`  most source: ${largestPackages(modules)}`);
    for (const fault of faultsIn(modules)) {
        console.error(`  FAULT: ${fault}`);
        process.exitCode = 1;
    }
}
