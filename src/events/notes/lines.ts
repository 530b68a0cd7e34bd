import { cardLimits } from '@/Limits';
import type { Run } from '@/types/Invitation';
import { scanAddresses } from '../invitation/links';
import { callAt, isNotice, type Call } from '../invitation/services';
import { isHtml, readHtml, withoutBulk } from './html';
import { withoutUnseen } from './labels';
import { runsOfPlainLine, unescaped } from './plainText';

/** A line of notes, with what every reader of it needs to know. */
export interface Line {
    runs: Run[];
    /** The start of its text without addresses and unseen marks: all that patterns are run on. */
    words: string;
    isBlank: boolean;
    /** Drawn with punctuation. */
    isRule: boolean;
    /** It starts with a phone number, as in a list of them. */
    isNumber: boolean;
    calls: Call[];
    /** It links to a page that only a provider would. */
    hasNotice: boolean;
    /** It links to anything else. */
    hasOtherLink: boolean;
}

interface Reach {
    characters: number;
    lines: number;
    /** How many lines in a row may hold nothing of a provider's. */
    quietLines: number;
    markup: number;
    tags: number;
    links: number;
}

const WORDS_READ = 240;
const RULE = /^(?:[-_=~:.*─━—]{10,}|-{3}|={5,}|-+={3}-+)$/;
const NUMBER_FIRST = /^(?:[•*-] ?)?(?:\([A-Z]{2}\) ?)?(?:\+\d|1[ -]8\d\d[ -]|\(\d{3}\) )[\d ().-]{6}/;
const NEEDS_CLEANING = /[^!-~ ]| {2}/;
// An override would show an address backwards.
const DIRECTION_OVERRIDE = /[\u202d\u202e]/g;

export const textOfRuns = (runs: Run[]): string =>
    runs.length === 1 ? runs[0].text : runs.map(({ text }) => text).join('');

function lineOf(runs: Run[], budget: { links: number }): Line {
    const text = textOfRuns(runs);
    const written = text.includes('/') ? scanAddresses(text, budget.links) : [];
    let words = text;
    for (let index = written.length; index-- > 0;)
        words = words.slice(0, written[index].start) + words.slice(written[index].end);
    words = words.slice(0, WORDS_READ).trim();
    if (NEEDS_CLEANING.test(words)) words = withoutUnseen(words).replace(/\s+/g, ' ').trim();

    const line: Line = {
        runs,
        words,
        isBlank: !words && !text.trim(),
        isRule: written.length === 0 && RULE.test(words),
        isNumber: NUMBER_FIRST.test(words),
        calls: [],
        hasNotice: false,
        hasOtherLink: false,
    };
    for (const { href } of written.length > 0 ? [...runs, ...written] : runs) {
        if (!href || href.startsWith('tel:') || href.startsWith('mailto:')) continue;
        const isRead = budget.links-- > 0;
        const call = isRead && callAt(href);
        if (call) line.calls.push(call);
        else if (isRead && isNotice(href)) line.hasNotice = true;
        else line.hasOtherLink = true;
    }
    return line;
}

/** Ends on a space where there is one, which leaves no half address to be taken for a link. */
function headOf(text: string, length: number): string {
    if (text.length <= length) return text;
    const head = text.slice(0, length + cardLimits.linkLength + 1);
    const ends = [head.indexOf(' ', length), head.indexOf('\n', length)].filter((at) => at >= 0);
    return head.slice(0, Math.min(head.length, ...ends));
}

const withoutOverrides = (text: string) =>
    text.includes('\u202e') || text.includes('\u202d') ? text.replace(DIRECTION_OVERRIDE, '') : text;

/** Hands each line to `take` until it refuses one, and says whether all of the source was taken. */
function readRuns(source: string, reach: Reach, take: (line: Run[]) => boolean): boolean {
    const stored = headOf(source, cardLimits.meetingSearchLength);
    const markup = withoutBulk(stored);
    const head = headOf(markup, reach.markup);
    if (markup.length < stored.length || isHtml(head)) {
        const characters = reach.characters + cardLimits.linkLength;
        const finished = readHtml(head, { characters, tags: reach.tags }, (runs) =>
            take(runs.map((run) => ({ ...run, text: withoutOverrides(run.text) }))),
        );
        return finished && head.length === markup.length && stored.length === source.length;
    }
    const start = stored.trimStart();
    const text = headOf(start, reach.characters);
    const lines = withoutOverrides(unescaped(text)).split(text.includes('\n') ? '\n' : '\r', reach.lines + 1);
    const finished = lines.every((line) => take(runsOfPlainLine(line.trimEnd())));
    return finished && text.length === start.length && stored.length === source.length;
}

/** Notes or a location, HTML or plain, as lines. The work is bounded by the reach, whatever is stored. */
export function readLines(
    source: string,
    reach: Reach,
): { lines: Line[]; finished: boolean; hasUnreadLinks: boolean } {
    const lines: Line[] = [];
    const budget = { links: reach.links };
    let quiet = 0;
    const finished = readRuns(source, reach, (runs) => {
        if (lines.length >= reach.lines || quiet >= reach.quietLines) return false;
        const line = lineOf(runs, budget);
        if (line.calls.length > 0 || line.hasNotice || line.isNumber || line.words.includes(': +')) quiet = 0;
        else if (!line.isBlank) quiet++;
        lines.push(line);
        return true;
    });
    return { lines, finished, hasUnreadLinks: budget.links <= 0 };
}
