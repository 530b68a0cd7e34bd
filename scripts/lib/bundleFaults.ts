/** The text of each module in a bundle, by its path from the project's root. */
export type Modules = Map<string, string>;

const THREE_ENTRIES = /\/three\/(build\/three\.(?!core)|src\/Three\.)/;

/** Each of these passes in Node and in a browser, and throws on a phone. */
const CRASHES = [
    { use: /\bnew FinalizationRegistry\b/, guard: /typeof (\w+\.)?FinalizationRegistry\b/ },
    { use: /\bprocess\.emitWarning\(/, guard: /typeof process\.emitWarning\b/ },
    { use: /\.toSorted\(|\b(Object|Map)\.groupBy\(|\bArray\.fromAsync\(/ },
];

const PREVIEW_ONLY = /^\/src\/.*(\.web\.tsx?$|\/memory\/|sample)/i;

export function faultsIn(modules: Modules): string[] {
    const paths = [...modules.keys()];
    const threes = paths.filter((path) => THREE_ENTRIES.test(path));
    const faults = paths
        .filter((path) => PREVIEW_ONLY.test(path))
        .map((path) => `${path} is for the preview only`);
    if (threes.join() !== '/node_modules/three/build/three.module.js') {
        faults.push(`three must be bundled once, as its ES module, and not as [${threes.join(', ')}]`);
    }
    for (const [path, text] of modules) {
        const code = text.replace(/^\s*(\/\/|\/?\*).*$/gm, '');
        for (const { use, guard } of CRASHES) {
            const found = use.exec(code);
            if (found && !guard?.test(code)) faults.push(`${path} uses ${found[0]}, which a phone lacks`);
        }
    }
    return faults;
}
