import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { SHELL } from '../src/timeline/breakOpen/shellFormat';
import { ROOT } from './lib/project';
import { bakePattern } from './shells/bake';

const rows: number[][] = [];
for (let seed = 1; rows.length < SHELL.PATTERNS; seed++) {
    const row = bakePattern(seed);
    if (row) rows.push(row);
    console.log(`Seed ${seed}: ${row ? 'baked' : 'does not fit'}`);
}
writeFileSync(path.join(ROOT, 'src/scene/breakOpen/shells.json'), `${JSON.stringify(rows.flat())}\n`);
