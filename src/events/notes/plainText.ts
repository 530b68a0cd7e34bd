import { Parser } from 'htmlparser2';
import type { Run } from '@/types/Invitation';
import { safeLink } from '../invitation/links';
import { throughWeb } from '../invitation/wrappers';

const ENTITY = /&(?:#\d{1,7}|#x[\da-f]{1,6}|[a-z][a-z\d]{1,10});/gi;

function decoded(entity: string): string {
    let text = '';
    new Parser({ ontext: (part) => (text += part) }).end(entity);
    // The parser would also read the "&not" of "&nothing;".
    return text.length <= 2 ? text : entity;
}

/** Some servers escape text that has no tags. A lone "&" shows that this text was not. */
export function withoutEntities(text: string): string {
    if (!text.includes('&') || text.includes(' & ') || text.endsWith(' &')) return text;
    const known = new Map<string, string>();
    return text.replace(ENTITY, (entity) => {
        if (!known.has(entity)) known.set(entity, decoded(entity));
        return known.get(entity)!;
    });
}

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
