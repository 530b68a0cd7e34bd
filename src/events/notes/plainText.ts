import type { Run } from '@/types/Invitation';
import { safeLink } from '../invitation/links';
import { throughWeb } from '../invitation/wrappers';
import { withoutEntities } from './entities';

/** Some servers escape text that has no tags. A lone "&" shows that this text was not. */
export const unescaped = (text: string): string =>
    text.includes(' & ') || text.endsWith(' &') ? text : withoutEntities(text);

const LABEL_REACH = 60;
const LABEL = /(?:^|[|:!?•] |[.,] )\s*((?:(?![|:!?•.,] ).)+)$/;

/** Plain text does not say where a label starts: it is the last phrase, or the last word of a long one. */
function labelStart(before: string): number {
    const near = before.slice(-LABEL_REACH);
    const phrase = LABEL.exec(near)?.[1];
    const isWhole = phrase && (phrase.length < near.trimStart().length || near.length === before.length);
    return isWhole ? before.length - phrase.length : before.lastIndexOf(' ') + 1;
}

const plain = (text: string): Run => ({ text, bold: false, href: null });

/** A line of plain text, in which Outlook writes a link as `label<address>`. */
export function runsOfPlainLine(line: string): Run[] {
    const runs: Run[] = [];
    let done = 0;
    for (let open = line.indexOf('<'), close; open >= 0; open = line.indexOf('<', close)) {
        if ((close = line.indexOf('>', open)) < 0) break;
        open = line.lastIndexOf('<', close);
        const href = safeLink(throughWeb(line.slice(open + 1, close)));
        const before = line.slice(done, open).trimEnd();
        if (!href || !/[^\s:|>]$/.test(before.slice(-1))) continue;
        const start = labelStart(before);
        if (start > 0) runs.push(plain(before.slice(0, start)));
        runs.push({ text: before.slice(start), bold: false, href });
        done = close + 1;
    }
    return done < line.length ? [...runs, plain(line.slice(done))] : runs;
}
