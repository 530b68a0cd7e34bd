import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { onSystemMotionChange, systemReducesMotion } from '@/services/accessibility';
import { onLowPower } from '@/services/power';
import { syncSettings, type SettingsChange, type StoredSettings } from '@/services/storedSettings';
import type { Settings } from '@/types/Settings';
import { showNotice } from './notice';
import { useRegion } from './region';

/** As last read or written, with the unsaved changes on top. */
let stored: StoredSettings = {};
/** Kept as changes, so that they can go on top of a record that could not be read at first. */
const unsaved: SettingsChange[] = [];
let lastSync: Promise<unknown> = Promise.resolve();
let reducedBySystem = false;

const inEffect = (): Settings => ({
    displayMode: stored.displayMode ?? 'richVisuals',
    hiddenCalendarIds: stored.hiddenCalendarIds ?? [],
    weekStart: stored.weekStart ?? useRegion.getState().locale.weekStart,
    defaultReminderMinutes: stored.defaultReminderMinutes ?? null,
    reduceMotion: stored.reduceMotion ?? reducedBySystem,
});

export const usePreferences = create<Settings>(inEffect);

function publish() {
    const next = inEffect();
    const { hiddenCalendarIds } = usePreferences.getState();
    // A new list refetches the events.
    if (shallow(next.hiddenCalendarIds, hiddenCalendarIds)) next.hiddenCalendarIds = hiddenCalendarIds;
    if (!shallow(next, usePreferences.getState())) usePreferences.setState(next);
}

const applied = (settings: StoredSettings, change: SettingsChange) => ({ ...settings, ...change(settings) });

function sync(): Promise<void> {
    const turn = lastSync.then(async () => {
        const changes = [...unsaved];
        const saved = await syncSettings(changes);
        unsaved.splice(0, changes.length);
        stored = unsaved.reduce(applied, saved);
        publish();
    });
    lastSync = turn.catch(() => {});
    return turn;
}

function store(change: SettingsChange): Promise<void> {
    unsaved.push(change);
    stored = applied(stored, change);
    publish();
    return sync();
}

function takeSystemMotion(reduced: boolean) {
    reducedBySystem = reduced;
    publish();
}

/** What cannot be read keeps its default. */
export async function loadPreferences(): Promise<void> {
    await Promise.allSettled([sync(), systemReducesMotion().then(takeSystemMotion)]);
}

const sayNotSaved = () => showNotice('This setting could not be saved. It lasts until you close the app.');

export function setPreference<Name extends keyof Settings>(name: Name, value: Settings[Name]): void {
    store(() => ({ [name]: value })).catch(sayNotSaved);
}

export function setCalendarShown(id: string, shown: boolean): void {
    if (usePreferences.getState().hiddenCalendarIds.includes(id) !== shown) return;
    store(({ hiddenCalendarIds = [] }) => ({
        hiddenCalendarIds: hiddenCalendarIds.filter((other) => other !== id).concat(shown ? [] : id),
    })).catch(sayNotSaved);
}

/** Keeps the settings that the user has not set in step with the phone. Returns the way to stop. */
export function followSystemPreferences(): () => void {
    const stopRegion = useRegion.subscribe(publish);
    const stopMotion = onSystemMotionChange(takeSystemMotion);
    return () => {
        stopRegion();
        stopMotion();
    };
}

/** Suggests Power Saver once, and never switches to it. Returns the way to stop. */
export const suggestPowerSaverOnLowPower = (): (() => void) =>
    onLowPower(() => {
        if (stored.powerSaverSuggested || stored.displayMode === 'powerSaver') return;
        showNotice('Your phone is saving power. Power Saver, in Settings, uses less battery.');
        // If this fails, the only cost is one more suggestion after a restart.
        store(() => ({ powerSaverSuggested: true })).catch(() => {});
    });
