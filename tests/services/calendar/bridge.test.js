import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

const KOTLIN =
    'modules/calendar-bridge/android/src/main/java/expo/modules/calendarbridge/CalendarBridgeModule.kt';
const SWIFT = 'modules/calendar-bridge/ios/CalendarBridgeModule.swift';
const read = (file) => fs.readFileSync(file, 'utf8');

function linkedIn(project, platform) {
    const cli = require.resolve('expo/bin/autolinking');
    const output = execFileSync(process.execPath, [cli, 'resolve', '--platform', platform, '--json'], {
        cwd: project,
    });
    return JSON.parse(output).modules.find(({ packageName }) => packageName === 'calendar-bridge');
}

test('autolinking finds the classes of the bridge for both platforms', () => {
    const [, kotlinPackage, kotlinClass] = /package (\S+)[^]*\nclass (\w+)/.exec(read(KOTLIN));
    expect(linkedIn('.', 'android').projects[0].modules).toMatchObject([
        { classifier: `${kotlinPackage}.${kotlinClass}` },
    ]);
    expect(linkedIn('.', 'apple')).toMatchObject({
        pods: [{ podName: 'CalendarBridge' }],
        modules: [{ class: /public class (\w+)/.exec(read(SWIFT))[1] }],
    });
});

test('the line in the docs leaves it out of both', () => {
    const [line] = /"expo": \{ "autolinking".*\}/.exec(read('docs/phone-calendars.md'));
    const project = fs.mkdtempSync(path.join(os.tmpdir(), 'bridge-'));
    try {
        fs.cpSync('modules', path.join(project, 'modules'), { recursive: true });
        fs.writeFileSync(path.join(project, 'package.json'), '{ "name": "app" }');
        expect(linkedIn(project, 'android')).toBeDefined();
        fs.writeFileSync(path.join(project, 'package.json'), `{ "name": "app", ${line} }`);
        expect([linkedIn(project, 'android'), linkedIn(project, 'apple')]).toEqual([undefined, undefined]);
    } finally {
        fs.rmSync(project, { recursive: true });
    }
});

describe('the store that the app uses', () => {
    /** Loads it on a phone whose bridge, if any, goes by the name in the native source. */
    function load(kind, source) {
        let loaded;
        jest.isolateModules(() => {
            const { phone, fields } = require('../../support/phones').setUp(kind);
            const name = source && /Name\("(\w+)"\)/.exec(read(source))[1];
            jest.doMock('expo', () => ({
                ...jest.requireActual('expo'),
                requireOptionalNativeModule: (asked) => (asked === name ? phone.bridge : null),
            }));
            loaded = { phone, fields, ...require('@/services/calendar/calendarStore') };
        });
        jest.dontMock('expo');
        return loaded;
    }

    test.each([
        ['iOS', SWIFT, 'createEvent'],
        ['iOS', null, 'createEvent'],
        ['Android, synced', KOTLIN, 'applyBatch'],
        ['Android, no bridge', null, 'createEvent'],
    ])('on %s with the bridge in %s saves by %s', async (kind, source, call) => {
        const { calendarStore, isSampleCalendar, phone, fields } = load(kind, source);
        calendarStore.subscribe(() => {});
        await calendarStore.create(fields('05-04 10:00'));
        expect(isSampleCalendar).toBe(false);
        expect(phone.calls).toContain(call);
        expect(phone.listeners.size).toBe(source ? 1 : 0);
    });
});

test('the Kotlin reads every field of a query and an operation that the store sends', () => {
    const [, operation] = /interface Operation \{([^]*?)\n\}/.exec(
        read('src/services/calendar/android/provider.ts'),
    );
    const sent = [...operation.matchAll(/(\w+)\??: /g)].map(([, name]) => name);
    const fieldsRead = [...read(KOTLIN).matchAll(/\.get\w+\("(\w+)"\)/g)].map(([, name]) => name);
    expect(new Set(fieldsRead)).toEqual(new Set([...sent, 'columns', 'begin', 'end']));
});

registerDynamicLanguage({ kotlin, swift });

// This finds a missing bracket, and no wrong name or type.
describe.each([
    ['kotlin', KOTLIN, 'AndroidBridge'],
    ['swift', SWIFT, 'IosBridge'],
])('the bridge in %s', (language, file, declared) => {
    /** Where the parser could not go on, it makes an ERROR node or supplies a missing one, which has no text. */
    function faultsIn(source) {
        const faults = (node) =>
            node.kind() === 'ERROR' || node.text() === ''
                ? [`${node.kind()} in line ${node.range().start.line + 1}`]
                : node.children().flatMap(faults);
        return faults(parse(language, source).root());
    }

    test('parses', () => expect(faultsIn(read(file))).toEqual([]));

    test.each([/\}\s*$/, /(?<=Events\(\w+)\)/])('would not parse without %s', (bracket) => {
        expect(faultsIn(read(file).replace(bracket, ''))).not.toEqual([]);
    });

    test('has the functions that the store calls', () => {
        const [, members] = new RegExp(`interface ${declared} .*\\{([^]*?)\\n\\}`).exec(
            read('src/services/calendar/system/bridge.ts'),
        );
        const namesIn = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name);
        expect(namesIn(read(file), /AsyncFunction\("(\w+)"\)/g)).toEqual(namesIn(members, /^ {4}(\w+)\(/gm));
    });
});
