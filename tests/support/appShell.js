import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { create } from 'zustand';
import App from '@/app/App';
import { createMemoryStore } from '@/services/calendar/memory/createMemoryStore';
import { useEditorPresence } from '@/state/editorPresence';
import { useNotice } from '@/state/notice';
import { usePermission } from '@/state/permission';
import { useQuestion } from '@/state/question';
import { useRegion } from '@/state/region';

// The first render loads much of React Native, which is slow on a busy machine.
jest.setTimeout(120_000);

const mockPhone = { store: null, actions: null, useFault: create(() => ({ error: null })) };

jest.mock('expo-font', () => ({
    ...jest.requireActual('expo-font'),
    useFonts: () => [true, null],
    isLoaded: () => true,
}));
jest.mock('@/services/power', () => ({ onLowPower: () => () => {} }));
jest.mock('@/services/locale', () => ({
    readDeviceLocale: () => ({
        languageTag: 'en-US',
        timeZone: 'Europe/Berlin',
        uses24HourClock: true,
        weekStart: 1,
    }),
}));
jest.mock('@/services/calendar/calendarStore', () => ({
    get calendarStore() {
        return mockPhone.store;
    },
}));
// The scene needs GL. This takes its place, and hands the test the calls that its gestures make.
jest.mock('@/app/screens/TimelineScreen', () => {
    const { Text } = require('react-native');
    const { useEventActions } = require('@/app/flows/useEventActions');
    return function Timeline() {
        Object.assign(mockPhone, { actions: useEventActions() });
        const { error } = mockPhone.useFault();
        if (error) throw error;
        return <Text>The timeline</Text>;
    };
});

export const WORK = { id: 'work', title: 'Work', color: '#3D8BFF', writable: true, source: 'Local' };
export const HOME = { ...WORK, id: 'home', title: 'Home' };
export const HOLIDAYS = { ...WORK, id: 'holidays', title: 'Holidays', writable: false };

const YEAR = { start: Date.UTC(2027, 0), end: Date.UTC(2028, 0) };

export const settle = (action = () => {}) => act(async () => void action());

export const press = (name, role = 'button') =>
    settle(() => fireEvent.press(screen.getByRole(role, { name })));

export const pressSave = () => press('Save');

export const editorIsOpen = () => useEditorPresence.getState().open;

/** Has the timeline throw this whenever it renders. Null mends it. */
export const appFails = (error) => settle(() => mockPhone.useFault.setState({ error }));

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export const resume = () =>
    settle(() =>
        AppState.addEventListener.mock.calls.forEach(
            ([name, listener]) => name === 'change' && listener('active'),
        ),
    );

/** The whole app, in Berlin, over an in-memory calendar. */
export async function launch(options, prepare = () => {}) {
    AppState.addEventListener.mockClear();
    useNotice.setState(useNotice.getInitialState());
    usePermission.setState(usePermission.getInitialState());
    useQuestion.setState(useQuestion.getInitialState());
    const store = createMemoryStore({
        calendars: [WORK, HOME, HOLIDAYS],
        zone: useRegion.getState().zone,
        ...options,
    });
    mockPhone.store = store;
    prepare(store);
    render(<App />);
    await settle();

    async function stored() {
        const { events } = await store.listEvents(['work', 'home', 'holidays'], YEAR);
        return events.sort((a, b) => a.startDate.localeCompare(b.startDate));
    }
    return { store, stored, begin: (action, subject) => settle(() => mockPhone.actions[action](subject)) };
}
