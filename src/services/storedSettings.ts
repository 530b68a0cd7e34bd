import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { editorLimits } from '@/Limits';
import type { Settings } from '@/types/Settings';

const KEY = 'settings';
const FORMAT_VERSION = 1;

/** Only what the user has set. A missing field follows its default. */
export type StoredSettings = Partial<Settings & { powerSaverSuggested: boolean }>;

const droppedIfBad = <Schema extends v.GenericSchema>(schema: Schema) =>
    v.fallback(v.optional(schema), undefined);

const wholeNumberUpTo = (max: number) => v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(max));

const record = v.object({
    displayMode: droppedIfBad(v.picklist(['powerSaver', 'richVisuals'])),
    hiddenCalendarIds: droppedIfBad(v.array(v.string())),
    weekStart: droppedIfBad(wholeNumberUpTo(6)),
    defaultReminderMinutes: droppedIfBad(v.nullable(wholeNumberUpTo(editorLimits.maxReminderMinutes))),
    reduceMotion: droppedIfBad(v.boolean()),
    powerSaverSuggested: droppedIfBad(v.boolean()),
});

export async function readSettings(): Promise<StoredSettings> {
    try {
        return v.parse(record, JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}'));
    } catch {
        return {};
    }
}

export const writeSettings = (settings: StoredSettings): Promise<void> =>
    AsyncStorage.setItem(KEY, JSON.stringify({ version: FORMAT_VERSION, ...settings }));
