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

/** Gives the fields to set, from the settings as they stand. */
export type SettingsChange = (settings: StoredSettings) => StoredSettings;

/** Rejects if the storage fails. Text that is no record has nothing to keep, and counts as an empty one. */
async function readRecord(): Promise<object> {
    const text = await AsyncStorage.getItem(KEY);
    const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.unknown())), text);
    return parsed.success ? parsed.output : {};
}

/**
 * Applies the changes to the record as it is stored now, and returns the settings that result. Fields that this
 * release does not understand are kept, and nothing is written unless the record could be read.
 */
export async function syncSettings(changes: SettingsChange[]): Promise<StoredSettings> {
    const changed = changes.reduce(
        (fields, change) => ({ ...fields, ...change(v.parse(record, fields)) }),
        await readRecord(),
    );
    if (changes.length > 0)
        await AsyncStorage.setItem(KEY, JSON.stringify({ version: FORMAT_VERSION, ...changed }));
    return v.parse(record, changed);
}
