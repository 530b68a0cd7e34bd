import { followsId, holdsCredential } from '../invitation/credentials';
import { isSameCall, type Call } from '../invitation/services';
import { INVITING, JOINING, SERVICE_NAME } from '../invitation/vocabulary';
import type { Line } from './lines';

/**
 * `link` is a call's or a notice's. `code` is an id, a passcode or an address for room systems, and `number`
 * a phone or IP address, which a person might write too. The rest is `text`.
 */
type Kind = 'link' | 'code' | 'number' | 'text';

interface Entry {
    line: Line;
    kind: Kind;
    /** No blank line or rule parts it from the next. */
    touchesNext: boolean;
}

const GOOGLE_FENCE = '-::~:~::~';
const FENCE_LENGTH = 40;
const FENCED_SERVICES = ['Microsoft Teams', 'Skype for Business'];
const LINES_ABOVE_LINK = 3;
const HEADING_LENGTH = 80;
const MAX_HEADINGS = 3;

const ROOM_SYSTEM =
    /(?:^|[\s:])(?:\d{6,}[\w.]*@[\w.-]+|[\w.-]+@[\w.-]*(?:webex\.com|zoomcrc\.com|\.vc))(?:\s|$)/;
const IP_ADDRESS = /(?:^|\s)\d{1,3}(?:\.\d{1,3}){3}(?:[\s.]|$)/;
const DIALLED_CODE = /\+\d[\d ().-]{6,20}(?:,,|.{0,3}PIN)/;
const LABELLED_NUMBER = /^[^:]{2,30}: ?\+\d[\d ().-]{6,20}$/;
const LIST_ITEM = /^(?:\d{1,2}[.)]|[•*-]) /;
const SENTENCE = /[.!?。！？]$|[,;] /;
const LABEL_AND_VALUE = /^[^:：]{2,30}[:：] ?\S/;
// Webex, FaceTime and Calendly frame or sign their text with these.
const FRAME = /^(?:--+ ?[^-].* ?--+|~?=+ .* =+~?|Powered by Calendly(?:\.com)?|Event Name(?:: .*)?)$/;

const wordCount = (words: string) => words.split(' ').length;

/** Whether the words beside a call's link only say what it is. */
function onlyLabelsLink({ words, runs }: Line): boolean {
    if (wordCount(words) <= 2 && words.length <= 20) return true;
    if (words.length > HEADING_LENGTH || SENTENCE.test(words)) return false;
    if (runs.every(({ href, text }) => href || !text.trim())) return true;
    return wordCount(words) <= 8 && (JOINING.test(words) || SERVICE_NAME.test(words));
}

function kindOf(line: Line, above: Line | undefined): Kind {
    const { words } = line;
    if (line.hasNotice) return 'link';
    if (line.hasOtherLink) return 'text';
    if (line.calls.length > 0) return onlyLabelsLink(line) ? 'link' : 'text';
    if (line.isNumber) return words.includes(',,') || words.includes('PIN') ? 'code' : 'number';
    if (words.length > HEADING_LENGTH * 1.5 || !/[\d:：@]/.test(words)) return 'text';
    // What remains is a remark, unless it is in brackets.
    const isBare =
        wordCount(
            words
                .replace(/\(.*\)|\S*\d\S*/g, '')
                .replace(/ +/g, ' ')
                .trim(),
        ) <= 6;
    if (isBare && (holdsCredential(words) || DIALLED_CODE.test(words) || ROOM_SYSTEM.test(words)))
        return 'code';
    if (above && followsId(words, above.words)) return 'code';
    const isValue = above && /[:：]$/.test(above.words) && holdsCredential(`${above.words} ${words}`);
    if (isValue) return 'code';
    return IP_ADDRESS.test(words) || LABELLED_NUMBER.test(words) ? 'number' : 'text';
}

function entriesOf(lines: Line[]): Entry[] {
    const entries: Entry[] = [];
    lines.forEach((line, index) => {
        if (line.isBlank || line.isRule) return;
        const next = lines[index + 1];
        const kind = kindOf(line, entries[entries.length - 1]?.line);
        entries.push({ line, kind, touchesNext: !!next && !next.isBlank && !next.isRule });
    });
    return entries;
}

/** Google and Microsoft put their block between two equal rules, and all that is there is theirs. */
function fencedLines(lines: Line[]): Line[] {
    const fenced: Line[] = [];
    const opened = new Map<string, number>();
    lines.forEach(({ isRule, words }, index) => {
        if (!isRule || words.length < FENCE_LENGTH) return;
        const inside = lines.slice(opened.get(words) ?? index, index);
        const top = inside
            .filter(({ isBlank, isRule }) => !isBlank && !isRule)
            .slice(0, LINES_ABOVE_LINK + 1);
        const isBlock = words.startsWith(GOOGLE_FENCE)
            ? inside.length > 0
            : top.some(({ calls }) => calls.some(({ service }) => FENCED_SERVICES.includes(service)));
        if (isBlock) {
            fenced.push(...inside);
            opened.clear();
        } else opened.set(words, index);
    });
    return fenced;
}

const isShort = ({ words, hasOtherLink }: Line) =>
    words.length <= HEADING_LENGTH && !hasOtherLink && !LIST_ITEM.test(words);
const speaksOfJoining = ({ words }: Line) =>
    JOINING.test(words) && (SERVICE_NAME.test(words) || !SENTENCE.test(words));

/** Between two of a provider's lines, a heading needs no known word. */
const isInnerHeading = ({ line, touchesNext }: Entry) =>
    (isShort(line) && !SENTENCE.test(line.words) && (touchesNext || /[:：]$/.test(line.words))) ||
    (!line.hasOtherLink && speaksOfJoining(line));

/** Above a block, a line is the person's unless it shows otherwise. */
function isOpening({ line, touchesNext }: Entry, below: Entry, isProviders: boolean): boolean {
    const { words } = line;
    if (FRAME.test(words)) return true;
    if (line.hasOtherLink || LIST_ITEM.test(words)) return false;
    const namesService = SERVICE_NAME.test(words);
    if (below.line.hasNotice && touchesNext && (below.line.words ? words.endsWith('?') : namesService))
        return true;
    if (namesService && isProviders && (INVITING.test(words) || JOINING.test(words)))
        return words.length <= HEADING_LENGTH * 1.5 && !/[.!?] ./.test(words.replace(/conference\. /, ''));
    if (!isShort(line) || SENTENCE.test(words)) return false;
    if (JOINING.test(words)) return wordCount(words) <= (isProviders ? 9 : 4);
    return namesService && isProviders && wordCount(words) <= 4;
}

/** Zoom repeats the topic and time between its greeting and its link. */
function greetingAbove(entries: Entry[], start: number): number {
    let top = start - 1;
    while (top > 0 && entries[top - 1].touchesNext && !INVITING.test(entries[top - 1].line.words)) top--;
    const [greeting, topic, time] = [top - 1, top, top + 1].map((at) => entries[at]?.line.words ?? '');
    const isRepeat = top + 1 < start && LABEL_AND_VALUE.test(topic) && LABEL_AND_VALUE.test(time);
    return isRepeat && INVITING.test(greeting) && SERVICE_NAME.test(greeting) ? top - 1 : start;
}

/** Where a block that starts here ends. Numbers at its end count only under a heading about joining. */
function blockEnd(entries: Entry[], start: number): number {
    let end = start + 1;
    for (let at = end, headings = 0, isListed = false; at < entries.length; at++) {
        const entry = entries[at];
        if (entry.kind === 'text') {
            if (FRAME.test(entry.line.words) && at === end) end = at + 1;
            else if (++headings > MAX_HEADINGS || !isInnerHeading(entry)) break;
            isListed = JOINING.test(entry.line.words);
            continue;
        }
        const continues = at === end && entries[at - 1].touchesNext;
        if (entry.kind !== 'number' || isListed || continues) end = at + 1;
        headings = 0;
    }
    return end;
}

/**
 * The lines that a provider added. A block grows from lines that no person would write, over the headings
 * between them, and must hold a provider's link. Whatever is in doubt stays out.
 */
export function providerLines(lines: Line[], call: Call | null): Line[] {
    if (!call && !lines.some(({ hasNotice }) => hasNotice)) return [];
    const fenced = new Set(fencedLines(lines));
    const entries = entriesOf(lines.filter((line) => !fenced.has(line) || line.isRule));
    const folded = [...fenced];
    const isChosen = ({ line }: Entry) => line.calls.some((one) => call && isSameCall(one, call));

    for (let at = 0, done = 0; at < entries.length;) {
        if (entries[at].kind === 'text' || entries[at].kind === 'number') {
            at++;
            continue;
        }
        const end = blockEnd(entries, at);
        const marks = entries.slice(at, end).filter(({ kind }) => kind !== 'text');
        const hasNotice = marks.some(({ line }) => line.hasNotice);
        const isProviders = hasNotice || (marks.length > 1 && marks.some(({ kind }) => kind === 'link'));
        if (isProviders || marks.some(isChosen)) {
            let start = at;
            const isKnown = isProviders || entries[at].line.calls.some(({ isIndirect }) => isIndirect);
            while (start > done && isOpening(entries[start - 1], entries[start], isKnown)) start--;
            start = Math.max(done, greetingAbove(entries, start));
            folded.push(...entries.slice(start, end).map(({ line }) => line));
            done = end;
        }
        at = end;
    }
    if (folded.length > 0) folded.push(...lines.filter(({ words }) => words.startsWith('Event Name: ')));
    return folded;
}
