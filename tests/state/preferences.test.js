let mockLocale;
let mockStored;
let mockStorageFails;
let mockReadsFail;
let mockLowPower;
const mockListeners = {};

const mockListen = (name) => (listener) => {
    mockListeners[name] = listener;
    return () => {};
};

jest.mock('@react-native-async-storage/async-storage', () => {
    const use = (action) => async (key, value) => {
        if (mockStorageFails) throw new Error('disk full');
        return action(key, value);
    };
    return {
        getItem: use((key) =>
            mockReadsFail ? Promise.reject(new Error('busy')) : (mockStored[key] ?? null),
        ),
        setItem: use((key, value) => void (mockStored[key] = value)),
    };
});
jest.mock('@/services/locale', () => ({ readDeviceLocale: () => mockLocale }));
jest.mock('@/services/appActivity', () => ({ onResume: mockListen('resume') }));
jest.mock('@/services/accessibility', () => ({
    systemReducesMotion: async () => false,
    onSystemMotionChange: mockListen('motion'),
}));
jest.mock('expo-battery', () => ({
    isLowPowerModeEnabledAsync: async () => mockLowPower,
    addLowPowerModeListener: (listener) => ({ remove: mockListen('power')(listener) }),
}));

const DEFAULTS = {
    displayMode: 'richVisuals',
    hiddenCalendarIds: [],
    weekStart: 1,
    defaultReminderMinutes: null,
    reduceMotion: false,
};
const CHOSEN = {
    displayMode: 'powerSaver',
    hiddenCalendarIds: ['work'],
    weekStart: 0,
    defaultReminderMinutes: 0,
    reduceMotion: true,
};

const settled = () => new Promise((resolve) => setTimeout(resolve));

async function launch() {
    jest.resetModules();
    const app = {
        ...require('@/state/preferences'),
        ...require('@/state/region'),
        ...require('@/state/notice'),
    };
    await app.loadPreferences();
    app.followSystemPreferences();
    app.suggestPowerSaverOnLowPower();
    await settled();
    return {
        ...app,
        settings: app.usePreferences.getState,
        toast: () => app.useNotice.getState().notice?.message,
    };
}

beforeEach(() => {
    mockLocale = { languageTag: 'en-GB', timeZone: 'Europe/London', uses24HourClock: true, weekStart: 1 };
    mockStored = {};
    mockStorageFails = false;
    mockReadsFail = false;
    mockLowPower = false;
});

test('each setting takes effect at once, and survives a restart under one versioned key', async () => {
    const app = await launch();
    expect(app.settings()).toEqual(DEFAULTS);
    for (const [name, value] of Object.entries(CHOSEN)) app.setPreference(name, value);
    expect(app.settings()).toEqual(CHOSEN);
    await settled();
    expect(Object.keys(mockStored)).toEqual(['settings']);
    expect(JSON.parse(mockStored.settings)).toEqual({ version: 1, ...CHOSEN });
    expect((await launch()).settings()).toEqual(CHOSEN);
});

test.each(['{"displayMode":', 'null', '[]', '7', ''])('the record "%s" gives the defaults', async (text) => {
    mockStored.settings = text;
    expect((await launch()).settings()).toEqual(DEFAULTS);
});

test.each([
    ['displayMode', 'ultra'],
    ['hiddenCalendarIds', 'work'],
    ['weekStart', 7],
    ['defaultReminderMinutes', 2.5],
    ['reduceMotion', 'yes'],
])('a bad %s costs only that field', async (name, value) => {
    mockStored.settings = JSON.stringify({ version: 1, ...CHOSEN, [name]: value });
    expect((await launch()).settings()).toEqual({ ...CHOSEN, [name]: DEFAULTS[name] });
});

test('with failing storage the defaults apply, and a change holds for now and shows a toast', async () => {
    mockStorageFails = true;
    const app = await launch();
    app.setPreference('weekStart', 6);
    await settled();
    expect(app.settings()).toEqual({ ...DEFAULTS, weekStart: 6 });
    expect(app.toast()).toMatch(/could not be saved/);
});

test('a format 1 record, as the first release wrote it, opens whole', async () => {
    mockStored.settings =
        '{"version":1,"displayMode":"powerSaver","hiddenCalendarIds":["work"],"weekStart":0,' +
        '"defaultReminderMinutes":0,"reduceMotion":true,"powerSaverSuggested":true}';
    const app = await launch();
    expect(app.settings()).toEqual(CHOSEN);
    app.setPreference('displayMode', 'richVisuals');
    await settled();
    mockListeners.power({ lowPowerMode: true });
    expect(app.toast()).toBeUndefined();
});

test('after a failed read, changes go on top of the stored record, and never in its place', async () => {
    const record = JSON.stringify({ version: 1, ...CHOSEN });
    mockStored.settings = record;
    mockReadsFail = true;
    const app = await launch();
    app.setCalendarShown('home', false);
    await settled();
    expect([mockStored.settings, app.toast()]).toEqual([record, expect.stringMatching(/could not be saved/)]);

    mockReadsFail = false;
    app.setPreference('weekStart', 6);
    await settled();
    const expected = { ...CHOSEN, weekStart: 6, hiddenCalendarIds: ['work', 'home'] };
    expect([JSON.parse(mockStored.settings), app.settings()]).toEqual([
        { version: 1, ...expected },
        expected,
    ]);
});

test('fields and values of a later release survive a change', async () => {
    const later = { version: 2, displayMode: 'ultra', widgets: { size: 2 } };
    mockStored.settings = JSON.stringify(later);
    (await launch()).setPreference('weekStart', 6);
    await settled();
    expect(JSON.parse(mockStored.settings)).toEqual({ ...later, weekStart: 6 });
});

test('motion and the first weekday follow the phone until the user sets them', async () => {
    const app = await launch();
    const phoneSays = (reduced, weekStart) => {
        mockListeners.motion(reduced);
        mockLocale = { ...mockLocale, weekStart };
        app.refreshRegion();
    };
    app.setPreference('displayMode', 'powerSaver');
    phoneSays(true, 0);
    expect(app.settings()).toMatchObject({ reduceMotion: true, weekStart: 0 });

    app.setPreference('reduceMotion', false);
    app.setPreference('weekStart', 3);
    phoneSays(true, 6);
    expect(app.settings()).toMatchObject({ reduceMotion: false, weekStart: 3 });
});

test('the hidden list changes only when a calendar does, as each change refetches the events', async () => {
    const app = await launch();
    app.setCalendarShown('work', false);
    const { hiddenCalendarIds } = app.settings();
    app.setCalendarShown('work', false);
    app.setCalendarShown('home', true);
    app.setPreference('weekStart', 2);
    expect(app.settings().hiddenCalendarIds).toBe(hiddenCalendarIds);
    app.setCalendarShown('work', true);
    expect(app.settings().hiddenCalendarIds).toEqual([]);
});

describe('low-power mode', () => {
    test.each([
        ['on resume', () => mockListeners.resume()],
        ['when it is switched on', () => mockListeners.power({ lowPowerMode: true })],
    ])('brings the suggestion %s, and leaves the mode alone', async (_, report) => {
        const app = await launch();
        expect(app.toast()).toBeUndefined();
        mockLowPower = true;
        await report();
        expect(app.toast()).toMatch(/Power Saver/);
        expect(app.settings().displayMode).toBe('richVisuals');
    });

    test('brings it at launch, and never again', async () => {
        mockLowPower = true;
        const app = await launch();
        expect(app.toast()).toMatch(/Power Saver/);
        app.clearNotice();
        await mockListeners.resume();
        expect(app.toast()).toBeUndefined();
        expect((await launch()).toast()).toBeUndefined();
    });

    test('brings none when Power Saver is on', async () => {
        mockLowPower = true;
        mockStored.settings = JSON.stringify({ version: 1, displayMode: 'powerSaver' });
        expect((await launch()).toast()).toBeUndefined();
    });
});
