import type { TimeRange } from '@/types/Calendar';
import type { AndroidBridge } from '../system/bridge';
import { mapInSlices, ROWS_IN_SLICE } from '../system/slices';

/** The provider converts text to each column's own type. */
export type Values = Record<string, string | null>;
export type Row<Column extends string> = Record<Column, string | null>;

export interface Operation {
    kind: 'insert' | 'update' | 'delete';
    path: string;
    values?: Values;
    where?: string;
    args?: string[];
    /** Fills a column with the id that an earlier operation of the batch inserted. */
    valueFrom?: { column: string; operation: number };
    /** The same, for the first of the args. */
    firstArgFrom?: number;
    /** The whole batch is undone unless this many rows match. */
    expectedCount?: number;
}

/** Android's calendar provider, by way of the bridge. Paths and columns are those of CalendarContract. */
export interface Provider {
    query<Column extends string>(
        path: string,
        columns: readonly Column[],
        where: string,
        args?: string[],
    ): Promise<Row<Column>[]>;
    /** All or nothing. Gives the id that each operation inserted, if it did. */
    apply(operations: Operation[]): Promise<(string | null)[]>;
    /** Opens the calendar app on one occurrence of a row. */
    view(rowId: string, occurrence: TimeRange): Promise<void>;
}

const CHARACTERS_IN_PART = 50_000;

/** Parses a JSON list of rows a part at a time, as the whole of a long one would hold up a frame. */
function* rowsIn(answer: string): Generator<(string | null)[]> {
    for (let from = 1, reach = CHARACTERS_IN_PART; from < answer.length;) {
        const gap = answer.indexOf('],[', from + reach);
        const to = gap < 0 ? answer.length - 1 : gap + 1;
        try {
            yield* JSON.parse(`[${answer.slice(from, to)}]`);
            [from, reach] = [to + 1, CHARACTERS_IN_PART];
        } catch (error) {
            if (gap < 0) throw error;
            // Those characters were inside a text, which the cut left unclosed.
            reach = 2 * (to - from);
        }
    }
}

export function providerOver(bridge: AndroidBridge): Provider {
    return {
        async query(path, columns, where, args = []) {
            const answer = await bridge.query(JSON.stringify({ path, columns, where, args }));
            return mapInSlices(rowsIn(answer), ROWS_IN_SLICE, (cells) => {
                const row = {} as Row<(typeof columns)[number]>;
                columns.forEach((column, index) => (row[column] = cells[index]));
                return row;
            });
        },
        apply: async (operations) => JSON.parse(await bridge.applyBatch(JSON.stringify(operations))),
        view: (rowId, { start, end }) =>
            bridge.view(JSON.stringify({ path: `events/${rowId}`, begin: start, end })),
    };
}

/** Ids go in the text, because older versions of SQLite take only 999 arguments. */
export const oneOf = (column: string, ids: string[]): string => `${column} IN (${ids.map(Number).join(',')})`;
