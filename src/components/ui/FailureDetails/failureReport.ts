import type { EventFields } from '@/types/Calendar';

const MAX_LENGTH = 4000;
/** Engines and libraries quote the value that they choke on. A bare name in single quotes is code. */
const QUOTED = /"[^"]*"|“[^”]*”|'(?![\w$.]+')[^'\n]*'/g;
const SHORTEST_TEXT = 3;

/** An error with its stack, less anything in it that may come from an event. */
export function failureReport(error: unknown, events: EventFields[]): string {
    const { name, message, stack = '' } = error instanceof Error ? error : new Error(String(error));
    const said = events
        .flatMap(({ title, location, notes }) => [notes ?? '', location ?? '', title])
        .filter((text) => text.length >= SHORTEST_TEXT)
        .reduce((rest, text) => rest.replaceAll(text, '…'), message)
        .slice(0, MAX_LENGTH)
        .replace(QUOTED, '…');
    const frames = stack
        .replace(message, '')
        .split('\n')
        .filter((line) => line.trimStart().startsWith('at '));
    return [`${name}: ${said}`, ...frames].join('\n').slice(0, MAX_LENGTH);
}
