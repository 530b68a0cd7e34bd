import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Linking, Platform } from 'react-native';
import EventCard from '@/components/card/EventCard/EventCard';
import { MINUTE } from '@/Limits';
import { advanceBreakOpens, closeBreakOpen, openEvent } from '@/runtime/breakOpen/openEvent';
import { openLink } from '@/services/otherApps';
import { useAgenda } from '@/state/agenda';
import { useBreakOpen } from '@/state/breakOpen';
import { useEditorPresence } from '@/state/editorPresence';
import { useNotice } from '@/state/notice';
import { eventFrom, eventWith, viewpointAt } from '../../support/wording';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('@/services/calendar/calendarStore', () => ({ calendarStore: {} }));
jest.mock('@/services/locale', () => ({
    readDeviceLocale: () => ({
        languageTag: 'en-GB',
        timeZone: 'Europe/Berlin',
        uses24HourClock: true,
        weekStart: 1,
    }),
}));

const STUDIO = { id: 'studio', title: 'Studio', color: '#1FD2F4', writable: true, source: 'Local' };
const ZOOM = 'https://zoom.us/j/123';
const handlers = { onEdit: jest.fn(), onCopy: jest.fn(), onDelete: jest.fn() };
let backListeners;

const finishMotion = () => act(() => void advanceBreakOpens(Infinity, { silent: true }));
const press = (name, role = 'button') => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const buttonNames = () => screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

function open(event, { others = [], calendar = STUDIO } = {}) {
    useAgenda.setState({ calendars: [calendar], events: [event, ...others] });
    render(<EventCard {...handlers} />);
    act(() => openEvent(event));
    finishMotion();
}

beforeEach(() => {
    jest.useFakeTimers({ now: viewpointAt().now });
    jest.clearAllMocks();
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    backListeners = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
        backListeners.add(listener);
        return { remove: () => backListeners.delete(listener) };
    });
});

afterEach(() => {
    act(() => closeBreakOpen());
    finishMotion();
    jest.useRealTimers();
});

test('it says what, when and where, and leaves out the rows with nothing to say', () => {
    const recurrence = {
        frequency: 'weekly',
        interval: 1,
        daysOfWeek: null,
        endDate: null,
        occurrence: null,
    };
    open(eventWith({ status: 'tentative', location: 'North room', recurrence }));
    expect(screen.getByRole('heading', { name: 'Design review' })).toBeTruthy();
    for (const text of [
        'Studio',
        'Tentative',
        'Today, 11:00 – 12:30',
        'in 25 min',
        'North room',
        'Every week on Tuesday',
    ])
        expect(screen.getByText(text)).toBeTruthy();
    expect(screen.getByRole('img', { name: 'Lasts 1 h 30 min' })).toBeTruthy();
    expect(screen.queryByText(/before|Overlaps|read-only/)).toBeNull();
    expect(buttonNames()).toEqual(['North room, open in maps', 'Edit', 'Copy', 'Delete', 'Close']);
});

test('the countdown follows the clock', () => {
    open(eventWith({}));
    act(() => jest.advanceTimersByTime(MINUTE));
    expect(screen.getByText('in 24 min')).toBeTruthy();
    act(() => jest.advanceTimersByTime(104 * MINUTE));
    expect(screen.getByText('ends in 10 min')).toBeTruthy();
});

test.each([
    ['Edit', 'onEdit'],
    ['Copy', 'onCopy'],
    ['Delete', 'onDelete'],
])('%s hands over the event', async (name, handler) => {
    const event = eventWith({});
    open(event);
    await press(name);
    expect(handlers[handler].mock.calls).toEqual([[event]]);
});

test('a read-only event has no Edit or Delete, and says why', () => {
    open(eventWith({}), { calendar: { ...STUDIO, writable: false } });
    expect(buttonNames()).toEqual(['Copy', 'Close']);
    expect(screen.getByText('This calendar is read-only')).toBeTruthy();
});

test('Join comes first, and Edit stays in reach', async () => {
    open(eventWith({ location: ZOOM }));
    expect(buttonNames()).toEqual(['Join', 'Edit', 'Copy', 'Delete', 'Close']);
    await press('Join');
    expect(Linking.openURL.mock.calls).toEqual([[ZOOM]]);
});

test.each([
    ['ios', 'maps://?q=Caf%C3%A9%20%26%20Bar%20%231'],
    ['android', 'geo:0,0?q=Caf%C3%A9%20%26%20Bar%20%231'],
])("the location opens in the phone's maps on %s", async (system, address) => {
    open(eventWith({ location: 'Café & Bar #1' }));
    const platform = jest.replaceProperty(Platform, 'OS', system);
    await press(/open in maps/);
    platform.restore();
    expect(Linking.openURL.mock.calls).toEqual([[address]]);
});

test('a dial-in is dialled with its code, and a link that no app takes says so', async () => {
    Linking.openURL.mockRejectedValue(new Error('No activity'));
    open(eventWith({ notes: 'Call +12025550143,,123456#' }));
    await press('+12025550143,,123456#', 'link');
    expect(Linking.openURL.mock.calls).toEqual([['tel:+12025550143,,123456%23']]);
    expect(useNotice.getState().notice.message).toBe('No app here can open that link');
});

test('no other scheme reaches the phone', async () => {
    await expect(openLink('intent://scan')).rejects.toThrow();
    expect(Linking.openURL).not.toHaveBeenCalled();
});

test('long notes are selectable, fold, and say when they are cut', async () => {
    open(eventWith({ notes: 'Minutes of the meeting. '.repeat(4500) }));
    expect(screen.getByText(/^Minutes.{100,150}…$/).props.selectable).toBe(true);
    await press('Show more');
    expect(screen.getByText(/^Minutes.{9900,}…$/)).toBeTruthy();
    expect(screen.getByText(/too long to show in full/)).toBeTruthy();
    await press('Show less');
    expect(screen.queryByText(/too long/)).toBeNull();
});

test('Hebrew aligns right, and the time still reads from the left', () => {
    open(eventWith({ title: 'ארוחת ערב', notes: 'להביא יין' }));
    for (const text of ['ארוחת ערב', 'להביא יין'])
        expect(screen.getByText(text)).toHaveStyle({ textAlign: 'right' });
    expect(screen.getByText('Today, 11:00 – 12:30')).toHaveStyle({ writingDirection: 'ltr' });
});

test('many overlaps come a few at a time', async () => {
    const others = Array.from({ length: 30 }, (_, index) =>
        eventFrom('2027-05-11T12:00', '2027-05-11T13:00', { id: `${index}`, title: `Talk ${index}` }),
    );
    open(eventWith({}), { others });
    expect(screen.getAllByRole('button', { name: /^Talk \d+, 12:00 – 13:00$/ })).toHaveLength(2);
    await press('28 more');
    expect(screen.getAllByRole('button', { name: /^Talk/ })).toHaveLength(22);
});

test("Android's Back closes it, unless the editor lies over it", () => {
    open(eventWith({}));
    act(() => useEditorPresence.setState({ open: true }));
    expect(backListeners.size).toBe(0);
    act(() => useEditorPresence.setState({ open: false }));
    act(() => backListeners.forEach((listener) => listener()));
    expect(useBreakOpen.getState().phase).toBe('closing');
    expect(backListeners.size).toBe(0);
});

test('a screen reader is sent to the title, and finds nothing once the card has closed', () => {
    open(eventWith({}));
    const [[target, kind]] = AccessibilityInfo.sendAccessibilityEvent.mock.calls;
    expect([target.props.role, kind]).toEqual(['heading', 'focus']);
    act(() => closeBreakOpen());
    finishMotion();
    expect(screen.queryByTestId('event-card')).toBeNull();
    act(() => jest.advanceTimersByTime(500));
    expect(screen.getByTestId('event-card', { includeHiddenElements: true })).not.toHaveTextContent(/Design/);
});
