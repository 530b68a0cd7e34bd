import { anyIdIn, followsId, holdsCredential } from '../invitation/credentials';
import { isSameCall, type Call } from '../invitation/services';
import { INVITING, JOINING, SERVICE_NAME, STOCK_SENTENCE } from '../invitation/vocabulary';
import type { Line } from './lines';

/**
 * `link` is a call's or a notice's. `code` is an id, a passcode or an address for room systems. A person might
 * write the next two as well: `contact` is a phone number after a name, and `number` any other. The rest is `text`.
 */
type Kind = 'link' | 'code' | 'contact' | 'number' | 'text';

interface Row {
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
const LABELLED_NUMBER = /^[^:]{2,40}: ?\+\d[\d ().-]{6,20}(?:$|(?:,|[a-z]{1,4}) \+\d)/;
const LIST_ITEM = /^(?:\d{1,2}[.)]|[•*-]) /;
const SENTENCE = /[.!?。！？]$|[,;] /;
const LABEL_AND_VALUE = /^[^:：]{2,30}[:：] ?\S/;
const SECOND_SENTENCE = /[.!] ./;
// Webex, Chime and FaceTime put a titled rule above their text.
const FRAME = /^(?:-- .*[.。] ?--|[-=]{8,}[^-=].*[-=]{8}|~=+ .* =+~|-+\( .* \)-+)$/;
const CALENDLY_TITLE = 'Event Name';
const CALENDLY_SIGNATURE = /^Powered by Calendly(?:\.com)?$/;

const isMark = ({ kind }: Row) => kind === 'link' || kind === 'code';
const wordCount = (words: string) => words.split(' ').length;

const endsInColon = ({ words }: Line) => words.endsWith(':') || words.endsWith('：');
/** How many words a line has beside its figures and what is in brackets. */
const remarkIn = (words: string) =>
    words
        .replace(/\(.*\)/, '')
        .split(' ')
        .filter((word) => /^\D+$/.test(word)).length;

/** Whether the words beside a call's link only say what it is. */
function onlyLabelsLink({ words, runs }: Line): boolean {
    if (wordCount(words) <= 2 && words.length <= 20) return true;
    if (words.length > HEADING_LENGTH || SENTENCE.test(words)) return false;
    if (runs.every(({ href, text }) => href || !text.trim())) return true;
    return wordCount(words) <= 8 && (JOINING.test(words) || SERVICE_NAME.test(words));
}

/** A mail program may have run a person's words and a provider's into one line. */
const onlyLabelsNotice = ({ words, calls }: Line) =>
    words.length <= HEADING_LENGTH * (calls.length > 0 ? 1 : 2) && !SECOND_SENTENCE.test(words);

function kindOf(line: Line, above: Line | undefined, call: Call | null): Kind {
    const { words } = line;
    if (line.hasNotice) return onlyLabelsNotice(line) ? 'link' : 'text';
    if (line.hasOtherLink) return 'text';
    if (line.calls.length > 0) return onlyLabelsLink(line) ? 'link' : 'text';
    if (line.isNumber) return words.includes(',,') || words.includes('PIN') ? 'code' : 'number';
    if (words.length > HEADING_LENGTH * 1.5 || !/[\d:：@]/.test(words)) return 'text';
    const isCode = holdsCredential(words) || DIALLED_CODE.test(words) || ROOM_SYSTEM.test(words);
    if (isCode) return remarkIn(words) <= 6 ? 'code' : 'text';
    if (above && endsInColon(above) && holdsCredential(`${above.words} ${words}`)) return 'code';
    if (LABELLED_NUMBER.test(words)) return 'contact';
    const id = anyIdIn(words);
    if (id) return id === call?.id ? 'code' : 'number';
    return IP_ADDRESS.test(words) || (above && followsId(words, above.words)) ? 'number' : 'text';
}

function rowsOf(lines: Line[], call: Call | null): Row[] {
    const rows: Row[] = [];
    lines.forEach((line, index) => {
        if (line.isBlank || line.isRule) return;
        const next = lines[index + 1];
        const kind = kindOf(line, rows[rows.length - 1]?.line, call);
        rows.push({ line, kind, touchesNext: !!next && !next.isBlank && !next.isRule });
    });
    return rows;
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
const isOneSentence = ({ words, hasOtherLink }: Line) =>
    words.length <= HEADING_LENGTH * 1.5 &&
    !hasOtherLink &&
    !SECOND_SENTENCE.test(words.replace('conference. ', ''));
const isStock = (line: Line) => isOneSentence(line) && STOCK_SENTENCE.test(line.words);

/** As the service writes it, so that "both teams" does not name one. */
const namesService = ({ words }: Line, call: Call | null) =>
    !!call && words.includes(call.service.replace(/^(?:Microsoft|Google|Amazon) | .*/g, ''));

/** Between two of a provider's lines, a heading needs no known word. */
function isInnerHeading({ line, touchesNext }: Row): boolean {
    if (!isShort(line)) return isStock(line);
    if (!SENTENCE.test(line.words)) return touchesNext || endsInColon(line) || JOINING.test(line.words);
    return isStock(line) || (touchesNext && JOINING.test(line.words) && /video|\bsip\b/i.test(line.words));
}

/** Above a block, a line is the person's unless it shows otherwise. */
function isOpening({ line, touchesNext }: Row, below: Row, call: Call | null, isProviders: boolean): boolean {
    const { words } = line;
    if (line.hasOtherLink || LIST_ITEM.test(words)) return false;
    if (
        below.line.hasNotice &&
        touchesNext &&
        (below.line.words ? words.endsWith('?') : SERVICE_NAME.test(words))
    )
        return true;
    const isNamed = namesService(line, call);
    if (isStock(line) || (isNamed && isOneSentence(line) && INVITING.test(words))) return true;
    if (!isShort(line) || SENTENCE.test(words)) return false;
    const leadsOn = touchesNext || endsInColon(line);
    if (JOINING.test(words))
        return wordCount(words) <= (isProviders ? 9 : 4) && (isNamed || (leadsOn && below.kind !== 'text'));
    return isNamed && leadsOn && wordCount(words) <= (isProviders ? 4 : 2);
}

/** The titled rule that opens a block, if only words about the call come between them. */
function frameAbove(rows: Row[], start: number, call: Call | null): number | null {
    for (let at = start - 1; at >= Math.max(0, start - LINES_ABOVE_LINK); at--) {
        const { line } = rows[at];
        if (FRAME.test(line.words)) return at;
        if (!namesService(line, call) && !JOINING.test(line.words)) break;
    }
    return null;
}

/** Zoom repeats the topic and time between its greeting and its link. */
function greetingAbove(rows: Row[], start: number): number {
    let top = start - 1;
    while (top > 0 && rows[top - 1].touchesNext && !INVITING.test(rows[top - 1].line.words)) top--;
    const [greeting, topic, time] = [top - 1, top, top + 1].map((at) => rows[at]?.line.words ?? '');
    const isRepeat = top + 1 < start && LABEL_AND_VALUE.test(topic) && LABEL_AND_VALUE.test(time);
    return isRepeat && INVITING.test(greeting) && SERVICE_NAME.test(greeting) ? top - 1 : start;
}

/** Where a block that starts here ends. In a frame, whatever lies between a provider's lines is the provider's. */
function blockEnd(rows: Row[], start: number, isFramed: boolean): number {
    let end = start + 1;
    for (let at = end, headings = 0, isListed = false; at < rows.length; at++) {
        const { kind, line } = rows[at];
        const above = rows[at - 1];
        if (kind === 'text') {
            if (at === end && CALENDLY_SIGNATURE.test(line.words)) return at + 1;
            if (++headings > MAX_HEADINGS || !(isFramed || isInnerHeading(rows[at]))) break;
            isListed = JOINING.test(line.words);
            continue;
        }
        // Numbers at the end count only as a list under a heading about joining, or as the block's next line.
        const isInList = isListed && (above.touchesNext || above.kind === 'text');
        const continues = kind === 'number' && at === end && above.touchesNext;
        if (isMark(rows[at]) || isInList || continues) end = at + 1;
        if (kind === 'link') isListed = false;
        headings = 0;
    }
    return end;
}

/** Calendly repeats the title first, on one line or two, and the host's own words may follow it. */
function calendlyTitle(rows: Row[]): Line[] {
    const [first, second] = rows;
    if (first?.line.words === CALENDLY_TITLE && first.touchesNext) return [first.line, second.line];
    return first?.line.words.startsWith(`${CALENDLY_TITLE}: `) ? [first.line] : [];
}

/**
 * The lines that a provider added. A block grows from lines that no person would write, over the headings
 * between them, and must hold a provider's link. Whatever is in doubt stays out.
 */
export function providerLines(lines: Line[], call: Call | null): Line[] {
    if (!call && !lines.some(({ hasNotice }) => hasNotice)) return [];
    const fenced = new Set(fencedLines(lines));
    const rows = rowsOf(
        lines.filter((line) => !fenced.has(line) || line.isRule),
        call,
    );
    const folded = [...fenced];
    const isChosen = ({ line }: Row) => line.calls.some((one) => call && isSameCall(one, call));

    for (let at = 0, done = 0; at < rows.length;) {
        if (!isMark(rows[at])) {
            at++;
            continue;
        }
        const frame = frameAbove(rows, at, call);
        const end = blockEnd(rows, at, frame !== null);
        const marks = rows.slice(at, end).filter(({ kind }) => kind !== 'text');
        const hasNotice = marks.some(({ kind, line }) => kind === 'link' && line.hasNotice);
        const isProviders = hasNotice || (marks.length > 1 && marks.some(({ kind }) => kind === 'link'));
        if (isProviders || marks.some(isChosen)) {
            let start = frame ?? at;
            while (start > done && isOpening(rows[start - 1], rows[start], call, isProviders)) start--;
            start = Math.max(done, greetingAbove(rows, start));
            folded.push(...rows.slice(start, end).map(({ line }) => line));
            done = end;
        }
        at = end;
    }
    return folded.length > 0 ? [...folded, ...calendlyTitle(rows)] : folded;
}
