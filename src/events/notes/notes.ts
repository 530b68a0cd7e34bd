import { cardLimits } from '@/Limits';
import type { Notes, Passage, Run } from '@/types/Invitation';
import { findLinks } from '../invitation/links';
import { firstCharacters, isRightToLeft } from '../words/text';
import { withHonestLabels, type LabelledRun } from './labels';
import { textOfRuns, type Line } from './lines';

interface Budget {
    characters: number;
    lines: number;
}

// The longest phone number with its code, which unlike other links may hold spaces.
const LOOK_AHEAD = 60;
const WORD_REACH = 24;
const RULE_LENGTH = 24;

/** Splits a run at its links. It is read a little past `shown`, so that no link is made from half an address. */
function withLinks({ isInert, ...run }: LabelledRun, shown: number): Run[] {
    if (run.href || isInert) return [run];
    const rest = run.text.slice(shown + LOOK_AHEAD, shown + LOOK_AHEAD + cardLimits.linkLength);
    const wordEnd = rest.search(/[^!-~\u00c0-\u1fff]|$/);
    const pieces: Run[] = [];
    let done = 0;
    for (const { start, end, href } of findLinks(run.text.slice(0, shown + LOOK_AHEAD + wordEnd))) {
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

/** Past the limit of styled runs, the text goes on plain. */
function takeRuns(runs: LabelledRun[], length: number): Run[] {
    const taken: Run[] = [];
    let left = length;
    for (const run of runs) {
        if (left <= 0) break;
        for (const piece of taken.length < cardLimits.styledRuns ? withLinks(run, left) : [run]) {
            if (left <= 0) break;
            const text = piece.text.slice(0, left);
            const { bold, href } = taken.length < cardLimits.styledRuns ? piece : { bold: false, href: null };
            const last = taken.at(-1);
            if (last?.bold === bold && !last.href && !href) last.text += text;
            else taken.push({ text, bold, href });
            left -= text.length;
        }
    }
    return taken;
}

function passagesOf(runs: Run[]): Passage[] {
    const directions = textOfRuns(runs).split('\n').map(isRightToLeft);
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

/** The lines as runs, until there is more than the budget takes. Each gap becomes one blank line. */
function joined(lines: Line[], leftOut: Set<Line> | null, budget: Budget): LabelledRun[] {
    const runs: LabelledRun[] = [];
    let length = 0;
    let gap = '';
    for (const line of lines) {
        // The rules that services draw with punctuation wrap into a mess on a phone.
        const isDrawn = line.isRule && (!!leftOut?.size || line.words.length >= RULE_LENGTH);
        if (line.isBlank || isDrawn || leftOut?.has(line)) {
            gap &&= '\n\n';
            continue;
        }
        if (gap) runs.push({ text: gap, bold: false, href: null });
        for (const run of withHonestLabels(line.runs.slice(0, budget.characters))) {
            runs.push(run);
            length += run.text.length;
        }
        if (length > budget.characters) break;
        gap = '\n';
    }
    return runs;
}

/** All of the runs if they fit `whole`, and otherwise as much as fits `part`. */
function fitted(runs: LabelledRun[], finished: boolean, whole: Budget, part: Budget): Omit<Notes, 'folded'> {
    const text = textOfRuns(runs).slice(0, whole.characters + 1);
    const fits = finished && fittingLength(text, whole) === text.length;
    const shown = takeRuns(
        runs,
        fits ? text.length : text.slice(0, fittingLength(text, part)).trimEnd().length,
    );
    return { passages: shown.length ? passagesOf(shown) : [], cut: !fits };
}

const limits = cardLimits.notes;

/** The start of what a person wrote. */
export const leadOf = (lines: Line[], folded: Set<Line>, finished: boolean): Notes => ({
    ...fitted(joined(lines, folded, limits.unfolded), finished, limits.unfolded, limits.folded),
    folded: folded.size > 0,
});

export const wholeOf = (lines: Line[], finished: boolean): Notes => ({
    ...fitted(joined(lines, null, limits.expanded), finished, limits.expanded, limits.expanded),
    folded: false,
});
