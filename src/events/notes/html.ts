import { Parser, type Handler } from 'htmlparser2';
import type { Run } from '@/types/Invitation';
import { safeLink } from '../invitation/links';
import { throughWeb } from '../invitation/wrappers';
import { withoutEntities } from './entities';

// A lone "<b>" or "a<b and c>d" is somebody's plain text. These are not.
const MARKUP =
    /<\/(?:a|b|i|u|p|em|strong|div|span|font|li|ul|ol|td|table|h[1-6]|pre|style|script|body|html)>|<(?:br|hr) ?\/?>|<(?:p|li)>|<(?:html|!doctype|!--\[if)[\s>]|<(?:a|img|p|div|span|br|meta)\s+[a-z-]{1,20}=/iy;
const HIDDEN = /display: ?none/i;
const TAGS_TRIED = 500;

export function isHtml(source: string): boolean {
    for (let at = -1, tried = 0; tried < TAGS_TRIED && (at = source.indexOf('<', at + 1)) >= 0; tried++) {
        MARKUP.lastIndex = at;
        if (MARKUP.test(source)) return true;
    }
    return false;
}

const PARTS_DROPPED = 200;

function without(source: string, open: string, close: string): string {
    let kept = '';
    let done = 0;
    for (let count = 0, start; count < PARTS_DROPPED && (start = source.indexOf(open, done)) >= 0; count++) {
        const end = source.indexOf(close, start + open.length);
        if (end < 0) break;
        kept += source.slice(done, start);
        done = end + close.length;
    }
    return kept + source.slice(done);
}

/** Most of a mail program's HTML is styling and pictures, which must not use up what is read of it. */
export function withoutBulk(source: string): string {
    if (!source.includes('<')) return source;
    let bare = source;
    for (const tag of ['style', 'STYLE', 'script']) bare = without(bare, `<${tag}`, `</${tag}>`);
    return isHtml(bare) ? without(without(bare, '<!--', '-->'), ' src="', '"') : bare;
}

// Mail programs write <https://…> and <name@host> beside real tags, and the parser would swallow them.
const BRACKETED_ADDRESS = /<(?=https?:|mailto:|tel:|[\w.+-]{1,64}@)/gi;

const tags = (names: string) => new Set(names.split(' '));
const UNSEEN = tags('style script title template svg xml');
const BOLD = tags('b strong th h1 h2 h3 h4 h5 h6');
const PARAGRAPHS = tags('p hr blockquote pre h1 h2 h3 h4 h5 h6');
const BLOCKS = new Set([...PARAGRAPHS, ...tags('html body div section table tr ul ol li dl dt dd')]);
const MAX_INDENT = 3;
const ODD_SPACE = /\s{2,}|[^\S ]/g;

interface Context {
    unseen: boolean;
    bold: boolean;
    href: string | null;
    /** Google mixes tags with real line ends, which count until a block lays the text out. */
    keepsLineEnds: boolean;
    list: { depth: number; next: number | null } | null;
}

const hides = (style = '') => style.includes('none') && HIDDEN.test(style);

function enter(outer: Context, tag: string, attributes: Record<string, string>): Context {
    const isList = tag === 'ul' || tag === 'ol';
    const first = tag === 'ol' ? Number.parseInt(attributes.start, 10) || 1 : null;
    return {
        unseen: outer.unseen || UNSEEN.has(tag) || hides(attributes.style),
        bold: outer.bold || BOLD.has(tag),
        href: tag === 'a' ? safeLink(throughWeb(withoutEntities(attributes.href ?? ''))) : outer.href,
        keepsLineEnds: tag === 'pre' || (outer.keepsLineEnds && !BLOCKS.has(tag)),
        list: isList ? { depth: (outer.list?.depth ?? -1) + 1, next: first } : outer.list,
    };
}

function markerOf({ list }: Context): string {
    const indent = '\u2003'.repeat(Math.min(list?.depth ?? 0, MAX_INDENT));
    return list?.next ? `${indent}${list.next++}.\u00a0` : `${indent}•\u00a0\u00a0`;
}

/** The parser's time goes by its brackets, whether they open a tag, close one or do nothing. */
function firstTags(source: string, count: number): string {
    let at = source.indexOf('<');
    for (let seen = 0; seen < count && at >= 0; seen++) at = source.indexOf('<', at + 1);
    return at < 0 ? source : source.slice(0, at);
}

/**
 * Hands each line of HTML to `take`, until that refuses one or the reach is used up. Says whether all of it was
 * taken.
 */
export function readHtml(
    source: string,
    reach: { characters: number; tags: number },
    take: (line: Run[]) => boolean,
): boolean {
    const contexts: Context[] = [{ unseen: false, bold: false, href: null, keepsLineEnds: true, list: null }];
    const context = () => contexts[contexts.length - 1];
    let runs: Run[] = [];
    let length = 0;
    let finished = true;
    // Owed to the next visible text, so that none of them doubles up or trails.
    let lineEnds = 0;
    let space = false;
    let marker = '';

    const stop = () => {
        finished = false;
        parser.pause();
    };
    const append = (text: string, bold: boolean, href: string | null) => {
        const last = runs.at(-1);
        if (last?.bold === bold && last.href === href) last.text += text;
        else runs.push({ text, bold, href });
        length += text.length;
    };
    const write = (text: string) => {
        const words = text.trim();
        space ||= text !== text.trimStart();
        if (!words || !finished) return;
        if (length && lineEnds) {
            const isTaken = take(runs) && (lineEnds < 2 || take([]));
            runs = [];
            if (!isTaken) return stop();
        }
        const { bold, href } = context();
        const last = runs.at(-1);
        const continues = last?.href === href && last.bold === bold && !marker;
        if (marker || (space && last)) append(marker || ' ', continues && bold, continues ? href : null);
        const room = reach.characters - length;
        append(words.slice(0, Math.max(room, 0)).replace(ODD_SPACE, ' '), bold, href);
        if (words.length > room) stop();
        lineEnds = 0;
        marker = '';
        space = text !== text.trimEnd();
    };
    const passEdge = (tag: string) => {
        if (BLOCKS.has(tag)) lineEnds = Math.max(lineEnds, PARAGRAPHS.has(tag) && !context().list ? 2 : 1);
        space ||= tag === 'td' || tag === 'th';
    };

    const handlers: Partial<Handler> = {
        onopentag(tag, attributes) {
            contexts.push(enter(context(), tag, attributes));
            passEdge(tag);
            if (tag === 'br') lineEnds++;
            // A list belongs to the line that introduces it.
            if (tag === 'ul' || tag === 'ol') lineEnds = 1;
            if (tag === 'li') marker = markerOf(context());
        },
        onclosetag(tag) {
            passEdge(tag);
            if (tag === 'li') marker = '';
            if (contexts.length > 1) contexts.pop();
        },
        ontext(escaped) {
            if (context().unseen) return;
            const text = withoutEntities(escaped);
            if (!context().keepsLineEnds || !text.includes('\n')) return write(text);
            text.split('\n').forEach((line, index) => {
                // The line end that only follows a tag's own is not a second one.
                const repeatsTag = index === 1 && lineEnds > 0 && /^\r?\n/.test(text);
                if (index > 0 && !repeatsTag) lineEnds++;
                write(line);
            });
        },
    };
    // Left to find entities itself, the parser walks text and attributes letter by letter instead of skipping them.
    const parser = new Parser(handlers, { decodeEntities: false });
    const head = firstTags(source, reach.tags);
    parser.end(head.replace(BRACKETED_ADDRESS, '&lt;'));
    return (runs.length === 0 || take(runs)) && finished && head.length === source.length;
}
