import { launch, press, resume, settle, WORK } from '../support/appShell';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { useBreakOpen } from '@/state/breakOpen';
import { showNotice } from '@/state/notice';

afterEach(async () => {
    jest.useRealTimers();
    useBreakOpen.setState(useBreakOpen.getInitialState());
    await AsyncStorage.clear();
});

test('each control stores its setting', async () => {
    await launch();
    await press('Settings');
    await press(/^Power Saver/, 'radio');
    await press('Reduce motion', 'switch');
    await press('First day of week, Monday');
    await press('Sunday', 'radio');
    await press('Default reminder, None');
    await press('At the start', 'radio');
    await press('Holidays, Local · Read-only', 'switch');
    expect(JSON.parse(await AsyncStorage.getItem('settings'))).toEqual({
        version: 1,
        displayMode: 'powerSaver',
        reduceMotion: true,
        weekStart: 0,
        defaultReminderMinutes: 0,
        hiddenCalendarIds: ['holidays'],
    });
});

test('the calendar list says why it is empty, and follows the phone', async () => {
    const { store } = await launch({ calendars: [] }, (store) =>
        jest.spyOn(store, 'listCalendars').mockRejectedValueOnce(new Error('busy')),
    );
    await press('Settings');
    expect(screen.getByText(/could not be read/)).toBeVisible();
    await resume();
    expect(screen.getByText(/has no calendars/)).toBeVisible();
    await settle(() => store.setCalendars([WORK]));
    expect(screen.getByRole('switch', { name: 'Work, Local' })).toBeChecked();
});

test('while a card is open the tab bar is out of reach and the status bar is light', async () => {
    await launch();
    const chrome = () => [
        screen.queryByRole('button', { name: 'Settings' }) !== null,
        screen.UNSAFE_getByType(StatusBar).props.barStyle,
    ];
    expect(chrome()).toEqual([true, 'dark-content']);
    await settle(() => useBreakOpen.setState({ phase: 'opening' }));
    expect(chrome()).toEqual([false, 'light-content']);
    await settle(() => useBreakOpen.setState({ phase: 'closing' }));
    expect(chrome()).toEqual([true, 'dark-content']);
});

test('a calendar whose sync is off says so', async () => {
    await launch({ calendars: [{ ...WORK, syncOff: true }] });
    await press('Settings');
    expect(screen.getByRole('switch', { name: /^Work, Local · Sync is off/ })).toBeVisible();
});

test('a toast goes away by itself, and a second one gets its own time', async () => {
    await launch();
    jest.useFakeTimers();
    act(() => showNotice('First'));
    act(() => jest.advanceTimersByTime(3000));
    act(() => showNotice('Second'));
    act(() => jest.advanceTimersByTime(3000));
    expect(screen.getByText('Second')).toBeVisible();
    act(() => jest.advanceTimersByTime(1000));
    expect(screen.queryByText('Second')).toBeNull();
    jest.useRealTimers();
});
