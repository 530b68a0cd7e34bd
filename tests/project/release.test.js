import { DomUtils, parseDocument } from 'htmlparser2';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expo, ROOT } from '../../scripts/lib/project';
import { palettes } from '../../src/Tokens';

let project;

beforeAll(() => {
    project = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
    for (const name of ['package.json', 'app.json', 'assets', 'plugins']) {
        cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
    }
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
    expo(['prebuild', '--no-install'], project);
});

afterAll(() => rmSync(project, { recursive: true }));

const elementsIn = (file, tag) =>
    DomUtils.getElementsByTagName(tag, parseDocument(readFileSync(file, 'utf8'), { xmlMode: true }));
const appManifest = (variant) => path.join(project, `android/app/src/${variant}/AndroidManifest.xml`);

/** Android merges the manifest of every native library into the app's. */
function libraryManifests(variant) {
    const { packages } = JSON.parse(readFileSync(path.join(ROOT, 'npm-shrinkwrap.json'), 'utf8'));
    const folders = [
        ...Object.keys(packages),
        ...readdirSync(path.join(ROOT, 'modules')).map((name) => `modules/${name}`),
    ];
    return folders.flatMap((folder) =>
        ['android', 'ReactAndroid'].flatMap((source) =>
            ['main', variant].map((set) =>
                path.join(ROOT, folder, source, 'src', set, 'AndroidManifest.xml'),
            ),
        ),
    );
}

function permissionsOf(variant) {
    const manifests = [...libraryManifests(variant), appManifest('main'), appManifest(variant)].filter(
        existsSync,
    );
    const asked = new Set();
    for (const { attribs } of manifests.flatMap((file) => elementsIn(file, 'uses-permission'))) {
        asked[attribs['tools:node'] === 'remove' ? 'delete' : 'add'](
            attribs['android:name'].split('.').pop(),
        );
    }
    return [...asked].sort();
}

function infoPlist() {
    const ios = path.join(project, 'ios');
    const file = readdirSync(ios)
        .map((name) => path.join(ios, name, 'Info.plist'))
        .find(existsSync);
    const entries = elementsIn(file, 'key').map((key) => {
        const value = DomUtils.nextElementSibling(key);
        return [DomUtils.textContent(key), DomUtils.textContent(value) || value.name];
    });
    return Object.fromEntries(entries);
}

test('an Android release asks for the calendar and vibration only, so it cannot reach the network', () => {
    expect(permissionsOf('release')).toEqual(['READ_CALENDAR', 'VIBRATE', 'WRITE_CALENDAR']);
});

test('an Android development build can still reach its server', () => {
    expect(permissionsOf('debug')).toContain('INTERNET');
});

test('Android backs nothing up and looks for no updates', () => {
    const [application] = elementsIn(appManifest('main'), 'application');
    expect(application.attribs['android:allowBackup']).toBe('false');
    expect(elementsIn(appManifest('main'), 'meta-data').map(({ attribs }) => attribs)).toContainEqual({
        'android:name': 'expo.modules.updates.ENABLED',
        'android:value': 'false',
    });
});

test('iOS asks for the calendar only, and says why', () => {
    const { NSLocalNetworkUsageDescription, ...plist } = infoPlist();
    expect(
        Object.entries(plist)
            .filter(([key]) => key.endsWith('UsageDescription'))
            .sort(),
    ).toEqual([
        ['NSCalendarsFullAccessUsageDescription', expect.stringContaining('capsules')],
        ['NSCalendarsUsageDescription', expect.stringContaining('capsules')],
    ]);
    // The development launcher's build phase takes this key out of a release, as long as it has these words.
    expect(NSLocalNetworkUsageDescription).toContain('Expo Dev Launcher');
    expect(plist.UIBackgroundModes).toBeUndefined();
});

test('iOS starts from a scene and follows the system appearance', () => {
    expect(infoPlist()).toMatchObject({
        UISceneDelegateClassName: expect.stringContaining('SceneDelegate'),
        UIUserInterfaceStyle: 'Automatic',
    });
});

test("Android's theme takes the app's accent, by day and by night", () => {
    const accentIn = (file, tag) =>
        elementsIn(path.join(project, 'android/app/src/main/res', file), tag)
            .filter(({ attribs }) => attribs.name === 'colorAccent')
            .map(DomUtils.textContent);
    expect(accentIn('values/styles.xml', 'item')).toEqual(['@color/colorAccent']);
    expect(accentIn('values/colors.xml', 'color')).toEqual([palettes.light.accentText]);
    expect(accentIn('values-night/colors.xml', 'color')).toEqual([palettes.dark.accentText]);
});
