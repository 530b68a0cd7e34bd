import { uiThread } from './mocks';
import { HOME, setUp } from '../../support/phones';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { format } from 'node:util';
import { AppState, Dimensions, LogBox, Platform } from 'react-native';
import { usePermission } from '@/state/permission';
import { setPreference } from '@/state/preferences';
import { refreshRegion } from '@/state/region';
import { blursResize, pressesLostToScene, sceneMoves, strandedIn } from './costs';
import { createContext } from './fakeGl';
import { glViewIn, nativeViews } from './views';

// The first render loads much of React Native, which is slow on a busy machine.
jest.setTimeout(240_000);

const FRAME_MS = 17;
/** The size that the safe area's mock reports. */
const SCREEN = { x: 0, y: 0, width: 320, height: 640 };
const CARD_HEIGHT = 400;

const window = { ...SCREEN, scale: 3, fontScale: 1 };
Dimensions.set({ window, screen: window });
AppState.currentState = 'active';

const ignoreLogs = jest.spyOn(LogBox, 'ignoreLogs');
const App = require('@/app/App').default;
/** The app silences these itself, and says why. */
const SILENCED = ignoreLogs.mock.calls.flat(2);

/** Callbacks for the next frame. The presets run them on timers, which would let two frames fall into one. */
const frameRequests = new Map();
let lastRequest = 0;
globalThis.requestAnimationFrame = (callback) => (frameRequests.set(++lastRequest, callback), lastRequest);
globalThis.cancelAnimationFrame = (request) => frameRequests.delete(request);

function runFrameRequests() {
    for (const [request, callback] of [...frameRequests])
        if (frameRequests.delete(request)) callback(performance.now());
}

const isOnCard = (node) => !!node && (node.props.testID === 'event-card' || isOnCard(node.parent));

/**
 * Mounts the app over the fake calendar of this run's phone, at 09:00 on 9 June 2027, and plays the native side: it
 * lays views out, hands over GL contexts and runs frames. `faults` collects what would cost on a phone.
 */
export async function launch({ permission = 'granted', settings, complaintAbout = () => null } = {}) {
    const calendar = setUp(Platform.OS === 'ios' ? 'iOS' : 'Android, synced');
    refreshRegion();
    jest.setSystemTime(calendar.time('06-09 09:00'));
    await calendar.create('06-09 10:00', { title: 'Review', calendarId: HOME });
    await calendar.create('06-09 13:00', { title: 'Lunch', calendarId: HOME });
    calendar.phone.permission = permission;
    usePermission.setState(usePermission.getInitialState());
    for (const [name, value] of Object.entries({
        displayMode: 'richVisuals',
        reduceMotion: false,
        ...settings,
    }))
        setPreference(name, value);

    const [contexts, logged, faults] = [[], [], new Set()];
    for (const level of ['warn', 'error']) {
        jest.spyOn(console, level).mockImplementation((...parts) => {
            const text = format(...parts);
            if (!SILENCED.some((known) => text.includes(known))) logged.push(text);
        });
    }

    const checks = [
        sceneMoves(),
        blursResize(),
        ...(Platform.OS === 'android' ? [pressesLostToScene] : []),
        () => uiThread.worklets.splice(0).flatMap((each) => strandedIn(each)),
    ];
    let size = SCREEN;
    let laidOut = new WeakSet();

    function layOut(views) {
        for (const view of views.filter((view) => view.props.onLayout && !laidOut.has(view))) {
            laidOut.add(view);
            const layout = isOnCard(view) ? { ...size, height: CARD_HEIGHT } : size;
            view.props.onLayout({ nativeEvent: { layout }, persist() {} });
        }
    }

    function serveGl(views) {
        const [view, last] = [glViewIn(views), contexts.at(-1)];
        if (view === last?.view) return;
        if (last) last.dead = true;
        if (!view) return;
        const context = Object.assign(createContext(complaintAbout), {
            view,
            samples: view.props.msaaSamples,
        });
        const exglCtxId = contexts.push(context);
        globalThis.__EXGLContexts = { [exglCtxId]: context.gl };
        view.props.onSurfaceCreate({ nativeEvent: { exglCtxId } });
    }

    /** Runs one frame, and returns the shared values that it wrote. */
    async function frame(input = () => {}) {
        uiThread.writes.length = 0;
        const views = nativeViews();
        checks.flatMap((check) => check(views)).forEach((fault) => faults.add(fault));
        await act(async () => {
            layOut(views);
            serveGl(views);
            input();
            await jest.advanceTimersByTimeAsync(FRAME_MS);
            runFrameRequests();
        });
        if (new Set(uiThread.writes).size < uiThread.writes.length)
            faults.add('a shared value was written twice in a frame');
        return [...uiThread.writes];
    }

    async function wait(ms) {
        for (let passed = 0; passed < ms; passed += FRAME_MS) await frame();
    }

    render(<App />);
    await wait(400);
    return {
        ...{ calendar, contexts, logged, faults, frame, wait },
        async press(name, { role = 'button', ms = 400 } = {}) {
            await act(async () => fireEvent.press(screen.getByRole(role, { name })));
            await wait(ms);
        },
        rotate() {
            size = { ...size, width: size.height, height: size.width };
            laidOut = new WeakSet();
        },
    };
}
