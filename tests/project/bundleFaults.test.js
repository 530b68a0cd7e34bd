import { faultsIn } from '../../scripts/lib/bundleFaults';

const THREE = {
    '/node_modules/three/build/three.module.js': '',
    '/node_modules/three/build/three.core.js': '',
};
const faultsWith = (modules) => faultsIn(new Map(Object.entries({ ...THREE, ...modules })));

test('a bundle with one three and only guarded uses is sound', () => {
    const guarded = `if (typeof FinalizationRegistry !== 'undefined') new FinalizationRegistry(free);
        // list.toSorted() would be shorter`;
    expect(faultsWith({ '/node_modules/library/index.js': guarded })).toEqual([]);
});

test.each([
    ['/node_modules/three/build/three.cjs', '', 'bundled once'],
    ['/node_modules/other/node_modules/three/build/three.module.js', '', 'bundled once'],
    ['/node_modules/library/index.js', 'const registry = new FinalizationRegistry(free);', 'a phone lacks'],
    ['/node_modules/library/index.js', "process.emitWarning('old');", 'a phone lacks'],
    ['/node_modules/library/index.js', 'list.toSorted();', 'a phone lacks'],
    ['/src/services/calendar/preview/sampleCalendar.ts', '', 'preview only'],
    ['/src/services/power.web.ts', '', 'preview only'],
])('%s holding "%s" is a fault', (path, text, complaint) => {
    expect(faultsWith({ [path]: text })).toEqual([expect.stringContaining(complaint)]);
});
