/** What the app has sent to the UI thread. The two lists are emptied as they are read. */
export const uiThread = { writes: [], worklets: [], workletOfStyle: new WeakMap() };
const mockUiThread = uiThread;

jest.mock('react-native-reanimated', () => {
    const reanimated = jest.requireActual('react-native-reanimated');
    const WATCHER = -1;
    return {
        __esModule: true,
        ...reanimated,
        makeMutable(initial) {
            const value = reanimated.makeMutable(initial);
            value.addListener(WATCHER, () => mockUiThread.writes.push(value));
            return value;
        },
        useAnimatedStyle(worklet) {
            mockUiThread.worklets.push(worklet);
            const style = reanimated.useAnimatedStyle(worklet);
            mockUiThread.workletOfStyle.set(style, worklet);
            return style;
        },
    };
});
jest.mock('expo-font', () => ({
    ...jest.requireActual('expo-font'),
    useFonts: () => [true, null],
    isLoaded: () => true,
}));
jest.mock('expo-battery', () => ({
    isLowPowerModeEnabledAsync: async () => false,
    addLowPowerModeListener: () => ({ remove() {} }),
}));
jest.mock('@/services/calendar/system/bridge', () => {
    const { device } = require('../../support/phones/nativeModules');
    return { bridge: new Proxy({}, { get: (_, name) => device.phone.bridge[name] }) };
});

// Android's date picker demands its native modules at import.
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
    jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}Picker`, () => ({}));
