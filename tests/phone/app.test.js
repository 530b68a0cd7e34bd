import { launch } from './support/phone';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { labelPlaces } from '@/runtime/labels/labelPool';
import { isBlurred, unsafeGestures } from './support/costs';
import { drag, tapCapsule } from './support/fingers';
import { nativeViews } from './support/views';

const cardTitle = () => within(screen.getByTestId('event-card')).getByRole('heading');
const linksByFrame = ({ frames }) => frames.map(({ links }) => links);
const TAB_ROLE = Platform.select({ android: 'tab', ios: 'button' });
const POWER_SAVER = { displayMode: 'powerSaver' };

test('from the gate to a lost context, nothing happens that costs on a phone', async () => {
    const app = await launch({ permission: 'undetermined' });
    const { calendar, contexts, press, wait } = app;
    expect(contexts).toHaveLength(0);
    await press('Allow calendar access');

    const panWrites = await drag(app, 'timeline', -40);
    expect(
        panWrites.every(
            (writes) => writes.length === 0 || (writes.length === 1 && writes[0] === labelPlaces),
        ),
    ).toBe(true);
    expect(panWrites.flat().length).toBeGreaterThan(15);
    await wait(300);

    await tapCapsule(app, /^Review/);
    await wait(1000);
    expect(cardTitle()).toHaveTextContent('Review');
    expect(nativeViews().filter(isBlurred)).toHaveLength(1);
    expect(unsafeGestures()).toEqual([]);
    await press(/^Next event/, { ms: 600 });
    expect(cardTitle()).toHaveTextContent('Lunch');
    await drag(app, 'event-card', 200);
    await wait(600);
    expect(cardTitle()).toHaveTextContent('Review');

    await press('Edit');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Design review');
    await press('Save', { ms: 1000 });
    expect(await calendar.agenda()).toEqual(['06-09 10:00 Design review', '06-09 13:00 Lunch']);

    await tapCapsule(app, /^Design review/);
    await wait(900);
    await press('Delete');
    await press('Delete', { ms: 1200 });
    expect(await calendar.agenda()).toEqual(['06-09 13:00 Lunch']);
    expect(screen.queryByRole('button', { name: /review/i })).toBeNull();

    for (const tab of ['Settings', 'Timeline', 'Settings', 'Timeline'])
        await press(tab, { role: TAB_ROLE, ms: 50 });
    expect(contexts).toHaveLength(1);
    expect(linksByFrame(contexts[0]).slice(3).filter(Boolean)).toEqual([]);

    await tapCapsule(app, /^Lunch/);
    await wait(200);
    contexts[0].dead = true;
    await wait(900);
    expect(contexts).toHaveLength(2);
    expect(contexts[1].frames.length).toBeGreaterThan(40);
    expect(cardTitle()).toHaveTextContent('Lunch');
    await press('Close', { ms: 700 });

    expect([...app.faults]).toEqual([]);
    expect(app.logged).toEqual([]);
});

test('a scene at rest links its programs over three frames, clears them, and asks for no samples', async () => {
    const { contexts } = await launch({ settings: { reduceMotion: true } });
    const [{ frames, programs, samples }] = contexts;
    expect(linksByFrame(contexts[0]).slice(0, 3)).toEqual([6, 2, 2]);
    expect(programs).toHaveLength(10);
    expect(frames.every(({ clearsColor }) => clearsColor)).toBe(true);
    expect(samples).toBe(Platform.select({ ios: 0 }));
});

test('Power Saver draws again after the screen has turned, and then rests', async () => {
    const { contexts, rotate, wait } = await launch({ settings: POWER_SAVER });
    const framesIn = async (ms) => {
        const before = contexts[0].frames.length;
        await wait(ms);
        return contexts[0].frames.length - before;
    };
    expect(await framesIn(1100)).toBe(0);
    rotate();
    await wait(280);
    expect(await framesIn(900)).toBe(2);
    expect(await framesIn(1100)).toBe(0);
});

test('a rejected shader leaves the driver’s log, and Power Saver still works', async () => {
    const complaintAbout = (source) => {
        const line = source.split('\n').findIndex((text) => text.includes('uniform vec4 uBeat'));
        return line >= 0 ? `ERROR: 0:${line + 1}: too many uniforms` : null;
    };
    const { contexts, logged, press } = await launch({ complaintAbout });
    await press('Details', { ms: 0 });
    const report =
        /^Fake GPU, WebGL 2.0\s+Vertex shader: ERROR: 0:\d+: too many uniforms\s+\d+ \| uniform vec4 uBeat/;
    expect(screen.getByText(report)).not.toHaveTextContent(/Review|Lunch/);
    expect(logged).toEqual([expect.stringMatching(report)]);

    await press('Use Power Saver');
    expect(screen.queryByText(/could not be drawn/)).toBeNull();
    expect(linksByFrame(contexts[1]).filter(Boolean)).toEqual([5]);
    expect(screen.getByRole('button', { name: /^Review/ })).toBeTruthy();
});

test('Power Saver is not offered when it is the one that fails', async () => {
    await launch({ settings: POWER_SAVER, complaintAbout: () => 'Internal error' });
    expect(screen.getByRole('button', { name: 'Try again' })).toBeTruthy();
    expect(screen.queryByText(/Power Saver/)).toBeNull();
});

test("the heading opens the phone's date picker, and offers a screen reader the next day", async () => {
    const { wait } = await launch({ settings: POWER_SAVER });
    const heading = () => screen.getByTestId('visible-range');
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    fireEvent.press(heading());
    const picker = open.mock.calls[0]?.[0] ?? screen.UNSAFE_getByType(DateTimePicker).props;
    act(() => picker.onValueChange({}, new Date('2027-09-20T12:00Z')));
    if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    await wait(1200);
    expect(heading()).toHaveTextContent(/20/);
    expect(heading()).toHaveTextContent(/Mon.*Sep/);

    fireEvent(heading(), 'accessibilityAction', { nativeEvent: { actionName: 'nextDay' } });
    await wait(1200);
    expect(heading()).toHaveTextContent(/Tue.*Sep/);
});
