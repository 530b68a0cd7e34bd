import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import { moveFocusTo } from '@/services/accessibility';
import { firmHaptic, lightHaptic } from '@/services/haptics';
import { regionOf } from '@/state/region';

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(async () => {}),
    performAndroidHapticsAsync: jest.fn(async () => {}),
}));

afterEach(() => {
    jest.clearAllMocks();
    jest.restoreAllMocks();
    jest.useRealTimers();
});

test.each([
    ['GMT+05:30', '17:30'],
    ['GMT-03:30', '08:30'],
    ['Nowhere/Known', '12:00'],
])('a phone whose zone is %s reads noon UTC as %s', (timeZone, clock) => {
    const { formats } = regionOf({ languageTag: 'en-GB', timeZone, uses24HourClock: true, weekStart: 1 });
    expect(formats.time(Date.parse('2027-06-09T12:00Z'))).toBe(clock);
});

test.each([
    ['android', [], ['long-press', 'clock-tick']],
    ['ios', ['heavy', 'light'], []],
])('haptics on %s use its own engine', (os, impacts, effects) => {
    jest.replaceProperty(Platform, 'OS', os);
    firmHaptic();
    lightHaptic();
    expect(impactAsync.mock.calls.flat()).toEqual(impacts);
    expect(performAndroidHapticsAsync.mock.calls.flat()).toEqual(effects);
});

test('a screen reader is sent to a view only once the phone has mounted it, and to the latest one', () => {
    jest.useFakeTimers();
    const send = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent').mockImplementation(() => {});
    moveFocusTo({ name: 'row' });
    moveFocusTo({ name: 'title' });
    expect(send).not.toHaveBeenCalled();
    jest.runAllTimers();
    expect(send.mock.calls).toEqual([[{ name: 'title' }, 'focus']]);
});
