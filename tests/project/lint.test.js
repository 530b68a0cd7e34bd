import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { ROOT } from '../../scripts/lib/project';

/** The rule that each line of `lines` breaks, when they stand in `file`. */
function brokenRules(file, lines) {
    const eslint = path.join(ROOT, 'node_modules/eslint/bin/eslint.js');
    const { stdout } = spawnSync(
        process.execPath,
        [eslint, '--format=json', '--stdin', `--stdin-filename=${file}`],
        {
            cwd: ROOT,
            input: lines.join('\n'),
        },
    );
    const errors = JSON.parse(stdout)[0].messages.filter(({ severity }) => severity === 2);
    return lines.map((_, index) => errors.find(({ line }) => line === index + 1)?.ruleId ?? null);
}

test('lint stops imports that run up, the network, logging and what Hermes lacks', () => {
    const expected = {
        "import '@/state/region';": 'import/no-restricted-paths',
        "import '../services/locale';": 'import/no-restricted-paths',
        "import '@/events/time/zone';": null,
        "import 'react';": 'no-restricted-imports',
        "import 'expo-haptics';": 'no-restricted-imports',
        "fetch('/');": 'no-restricted-globals',
        "new globalThis.WebSocket('/');": 'no-restricted-properties',
        "console.log('Dentist');": 'no-console',
        'export const loose: any = 1;': '@typescript-eslint/no-explicit-any',
        '[2, 1].toSorted();': 'no-restricted-properties',
        'new Intl.ListFormat();': 'no-restricted-properties',
        'new Map().values().map(String);': 'no-restricted-syntax',
        'Object.values({}).map(String);': null,
    };
    expect(brokenRules('src/timeline/example.ts', Object.keys(expected))).toEqual(Object.values(expected));
});

test('Jest runs without the builtins that Hermes lacks', () => {
    expect([[].toSorted, Intl.PluralRules, globalThis.FinalizationRegistry]).toEqual([
        undefined,
        undefined,
        undefined,
    ]);
});
