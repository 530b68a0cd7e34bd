import { cardLimits } from '@/Limits';
import { findLinks } from '../invitation/links';
import { firstCharacters, isRightToLeft } from '../words/text';
import { isHtml, readHtml, type Run } from './html';

/** Lines that are read in one direction. */
export interface Passage {
    rightToLeft: boolean;
    runs: Run[];
}

export interface Notes {
    passages: Passage[];
    /** Whether the stored notes go on. */
    cut: boolean;
}

interface Budget {
    characters: number;
    lines: number;
    markup: number;
}

// The longest phone number, which unlike other links may hold spaces.
const LOOK_AHEAD = 100;
const WORD_REACH = 24;
// The rules that meeting services draw with punctuation wrap into a mess on a phone.
const DRAWN_RULE = /^[-_=~:─]{24,}$/gm;

const tidy = (text: string) =>
    text
        .replace(/\r\n?/g, '\n')
        .replace(DRAWN_RULE, '')
        .replace(/\n{3,}/g, '\n\n');

function readSource(source: string, budget: Budget): { runs: Run[]; finished: boolean } {
    const head = source.slice(0, budget.markup + cardLimits.linkLength);
    const whole = head.length === source.length;
    const wanted = budget.characters + cardLimits.linkLength;
    if (isHtml(head)) {
        // Ending on a space leaves no half address to be taken for a link.
        const end = whole ? head.length : Math.max(head.lastIndexOf(' '), budget.markup);
        const { runs, finished } = readHtml(head.slice(0, end), wanted);
        return { runs, finished: finished && whole };
    }
    const text = head.trim();
    return {
        runs: [{ text: text.slice(0, wanted + 1), bold: false, href: null }],
        finished: whole && text.length <= wanted,
    };
}

/** Splits a run at its links. It is read a little past `shown`, so that no link is made from half an address. */
function withLinks(run: Run, shown: number): Run[] {
    if (run.href) return [run];
    const wordEnd = run.text.slice(shown + LOOK_AHEAD).search(/\s/);
    const searched = wordEnd < 0 ? run.text : run.text.slice(0, shown + LOOK_AHEAD + wordEnd);
    const pieces: Run[] = [];
    let done = 0;
    for (const { start, end, href } of findLinks(searched)) {
        pieces.push({ ...run, text: run.text.slice(done, start) });
        pieces.push({ ...run, text: run.text.slice(start, (done = end)), href });
    }
    return [...pieces, { ...run, text: run.text.slice(done) }].filter(({ text }) => text);
}

/** How much of the text fits the budget, ending on a word where one is near. */
function fittingLength(text: string, budget: Budget): number {
    // Blank lines go with the line after them, and are not counted.
    const lines = text.split(/(?<!\n)\n/, budget.lines).join('\n').length;
    if (lines <= budget.characters) return lines;
    const head = firstCharacters(text, budget.characters);
    const wordEnd = Math.max(head.lastIndexOf(' '), head.lastIndexOf('\n'));
    return wordEnd > head.length - WORD_REACH ? wordEnd : head.length;
}

function takeRuns(runs: Run[], length: number): Run[] {
    const taken: Run[] = [];
    let left = length;
    for (const run of runs) {
        if (left <= 0) break;
        for (const piece of withLinks(run, left)) {
            if (left <= 0 || taken.length === cardLimits.styledRuns) return taken;
            taken.push({ ...piece, text: piece.text.slice(0, left) });
            left -= piece.text.length;
        }
    }
    return taken;
}

const textOf = (runs: Run[]) => runs.map(({ text }) => text).join('');

function passagesOf(runs: Run[]): Passage[] {
    const directions = textOf(runs).split('\n').map(isRightToLeft);
    const passages: Passage[] = [{ rightToLeft: directions.find((one) => one !== null) ?? false, runs: [] }];
    let line = 0;
    for (const run of runs) {
        run.text.split('\n').forEach((text, index) => {
            const passage = passages[passages.length - 1];
            if (index === 0) passage.runs.push({ ...run, text });
            else if (directions[++line] === !passage.rightToLeft)
                passages.push({ rightToLeft: !passage.rightToLeft, runs: [{ ...run, text }] });
            else passage.runs[passage.runs.length - 1].text += `\n${text}`;
        });
    }
    return passages;
}

function readWithin(source: string, whole: Budget, part: Budget): Notes {
    const read = readSource(source, whole);
    const runs = read.runs.map((run) => ({ ...run, text: tidy(run.text) }));
    if (runs.length) runs[0].text = runs[0].text.trimStart();
    const text = textOf(runs).trimEnd();
    const fitsWhole = read.finished && fittingLength(text, whole) === text.length;
    const length = fitsWhole ? text.length : text.slice(0, fittingLength(text, part)).trimEnd().length;
    const shown = takeRuns(runs, length);
    const cut = !fitsWhole || textOf(shown).length < length;
    return { passages: shown.length ? passagesOf(shown) : [], cut };
}

/** Notes as the card shows them. The work depends on how much is shown, never on how much is stored. */
export function readNotes(source: string, expanded: boolean): Notes {
    const limits = cardLimits.notes;
    return expanded
        ? readWithin(source, limits.expanded, limits.expanded)
        : readWithin(source, limits.unfolded, limits.folded);
}
