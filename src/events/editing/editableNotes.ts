import { editorLimits } from '@/Limits';
import type { Run } from '@/types/Invitation';
import { isHtml, readHtml } from '../notes/html';
import { shortened } from '../words/text';

const LOCKED_PREVIEW_LENGTH = 1000;

/** Such notes are never read whole, and are saved and copied as they are stored. */
export const areNotesLocked = (stored: string): boolean => stored.length > editorLimits.maxNotesLength;

const hidesAddress = ({ text, href }: Run) =>
    href !== null && !text.includes(href.replace(/^\w+:(\/\/)?|\/$/g, ''));

/** HTML notes as plain text. A link's address is written out, so that saving the text does not lose it. */
function plainTextOf(stored: string): string {
    if (!isHtml(stored)) return stored;
    const runs: Run[] = [];
    readHtml(stored, { characters: Infinity, tags: Infinity }, (line) => {
        if (runs.length > 0) runs.push({ text: '\n', bold: false, href: null });
        for (const run of line) runs.push(run);
        return true;
    });
    // A link that changes style is several runs, with the spaces between them in runs of their own.
    const endsLink = (run: Run, index: number) =>
        runs[index + (runs[index + 1]?.text.trim() === '' ? 2 : 1)]?.href !== run.href;
    return runs
        .map((run, index) =>
            hidesAddress(run) && endsLink(run, index) ? `${run.text} (${run.href})` : run.text,
        )
        .join('');
}

export const editableNotes = (stored: string): string =>
    plainTextOf(areNotesLocked(stored) ? shortened(stored, LOCKED_PREVIEW_LENGTH) : stored);
