import { create } from 'zustand';
import { onSystemMotionChange, systemReducesMotion } from '@/services/accessibility';
import { onLowPower } from '@/services/power';
import { readSettings, writeSettings, type StoredSettings } from '@/services/storedSettings';
import type { Settings } from '@/types/Settings';
import { showNotice } from './notice';
import { useRegion } from './region';

const NONE_HIDDEN: string[] = [];

let stored: StoredSettings = {};
let reducedBySystem = false;

const inEffect = (): Settings => ({
    displayMode: stored.displayMode ?? 'richVisuals',
    hiddenCalendarIds: stored.hiddenCalendarIds ?? NONE_HIDDEN,
    weekStart: stored.weekStart ?? useRegion.getState().locale.weekStart,
    defaultReminderMinutes: stored.defaultReminderMinutes ?? null,
    reduceMotion: stored.reduceMotion ?? reducedBySystem,
});

export const usePreferences = create<Settings>(inEffect);

const publish = () => usePreferences.setState(inEffect());

function store(change: StoredSettings): Promise<void> {
    stored = { ...stored, ...change };
    publish();
    return writeSettings(stored);
}

export async function loadPreferences(): Promise<void> {
    [stored, reducedBySystem] = await Promise.all([readSettings(), systemReducesMotion()]);
    publish();
}

export function setPreference<Name extends keyof Settings>(name: Name, value: Settings[Name]): void {
    store({ [name]: value }).catch(() =>
        showNotice('This setting could not be saved. It lasts until you close the app.'),
    );
}

export function setCalendarShown(id: string, shown: boolean): void {
    const hidden = usePreferences.getState().hiddenCalendarIds;
    if (hidden.includes(id) !== shown) return;
    setPreference('hiddenCalendarIds', shown ? hidden.filter((other) => other !== id) : [...hidden, id]);
}

/** Keeps the settings that the user has not set in step with the phone. Returns the way to stop. */
export function followSystemPreferences(): () => void {
    const stopRegion = useRegion.subscribe(publish);
    const stopMotion = onSystemMotionChange((reduced) => {
        reducedBySystem = reduced;
        publish();
    });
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
        store({ powerSaverSuggested: true }).catch(() => {});
    });
