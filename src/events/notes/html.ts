import { Parser } from 'htmlparser2';
import type { Run } from '@/types/Invitation';
import { safeLink } from '../invitation/links';
import { throughWeb } from '../invitation/wrappers';

// A lone "<b>" or "a<b and c>d" is somebody's plain text. These are not.
const MARKUP =
    /<\/(?:a|b|i|u|p|em|strong|div|span|font|li|ul|ol|td|table|h[1-6]|pre|style|script|body|html)>|<(?:br|hr) ?\/?>|<(?:p|li)>|<(?:html|!doctype)[\s>]|<(?:a|img|p|div|span|br|meta)\s+[a-z-]{1,20}=/iy;
const HIDDEN = /display: ?none/i;
const TAGS_TRIED = 500;

export function isHtml(source: string): boolean {
    for (let at = -1, tried = 0; tried < TAGS_TRIED && (at = source.indexOf('<', at + 1)) >= 0; tried++) {
        MARKUP.lastIndex = at;
        if (MARKUP.test(source)) return true;
    }
    return false;
}

const STYLES_DROPPED = 1000;

function without(source: string, open: string, close: string, isNeeded?: (part: string) => boolean): string {
    let kept = '';
    let done = 0;
    for (let from = 0, count = 0, start; count < STYLES_DROPPED; count++) {
        if ((start = source.indexOf(open, from)) < 0) break;
        const end = source.indexOf(close, start + open.length);
        if (end < 0) break;
        from = end + close.length;
        if (isNeeded?.(source.slice(start, from))) continue;
        kept += source.slice(done, start);
        done = from;
    }
    return kept + source.slice(done);
}

/** Most of a mail program's HTML is styling and pictures, which the parser would walk letter by letter. */
export function withoutStyles(source: string): string {
    const bare = without(without(source, '<style', '</style>'), '<STYLE', '</STYLE>');
    if (!isHtml(bare)) return bare;
    const hides = (style: string) => style.includes('display') && HIDDEN.test(style);
    return without(without(without(bare, '<!--', '-->'), ' src="', '"'), ' style="', '"', hides);
}

// Mail programs write <https://…> and <name@host> beside real tags, and the parser would swallow them.
const BRACKETED_ADDRESS = /<(?=https?:|mailto:|tel:|[\w.+-]{1,64}@)/gi;

const tags = (names: string) => new Set(names.split(' '));
const UNSEEN = tags('style script title template svg xml');
const BOLD = tags('b strong th h1 h2 h3 h4 h5 h6');
const PARAGRAPHS = tags('p hr blockquote pre h1 h2 h3 h4 h5 h6');
const BLOCKS = new Set([...PARAGRAPHS, ...tags('html body div section table tr ul ol li dl dt dd')]);
const CHUNK = 1024;
const MAX_INDENT = 3;

interface Context {
    unseen: boolean;
    bold: boolean;
    href: string | null;
    /** Google mixes tags with real line ends, which count until a block lays the text out. */
    keepsLineEnds: boolean;
    list: { depth: number; next: number | null } | null;
}

function enter(outer: Context, tag: string, attributes: Record<string, string>): Context {
    const isList = tag === 'ul' || tag === 'ol';
    const first = tag === 'ol' ? Number.parseInt(attributes.start, 10) || 1 : null;
    return {
        unseen: outer.unseen || UNSEEN.has(tag) || (!!attributes.style && HIDDEN.test(attributes.style)),
        bold: outer.bold || BOLD.has(tag),
        href: tag === 'a' ? safeLink(throughWeb(attributes.href ?? '')) : outer.href,
        keepsLineEnds: tag === 'pre' || (outer.keepsLineEnds && !BLOCKS.has(tag)),
        list: isList ? { depth: (outer.list?.depth ?? -1) + 1, next: first } : outer.list,
    };
}

function markerOf({ list }: Context): string {
    const indent = '\u2003'.repeat(Math.min(list?.depth ?? 0, MAX_INDENT));
    return list?.next ? `${indent}${list.next++}.\u00a0` : `${indent}•\u00a0\u00a0`;
}

/** Turns HTML into runs, and stops reading soon after it has the wanted number of characters. */
export function readHtml(source: string, wanted: number): { runs: Run[]; finished: boolean } {
    const runs: Run[] = [];
    const contexts: Context[] = [{ unseen: false, bold: false, href: null, keepsLineEnds: true, list: null }];
    const context = () => contexts[contexts.length - 1];
    let length = 0;
    // Owed to the next visible text, so that none of them doubles up or trails.
    let lineEnds = 0;
    let space = false;
    let marker = '';

    const append = (text: string, bold: boolean, href: string | null) => {
        const last = runs.at(-1);
        if (last?.bold === bold && last.href === href) last.text += text;
        else if (text) runs.push({ text, bold, href });
        length += text.length;
    };
    const write = (text: string) => {
        const words = text.trim();
        space ||= text !== text.trimStart();
        if (!words) return;
        const { bold, href } = context();
        const gap = length ? '\n'.repeat(Math.min(lineEnds, 2)) || (space ? ' ' : '') : '';
        const continues = runs.at(-1)?.href === href && runs.at(-1)?.bold === bold && !marker;
        if (gap || marker) append(gap + marker, continues && bold, continues ? href : null);
        append(words.replace(/\s+/g, ' '), bold, href);
        [lineEnds, marker, space] = [0, '', text !== text.trimEnd()];
    };
    const passEdge = (tag: string) => {
        const isParagraph = PARAGRAPHS.has(tag) && !context().list;
        if (BLOCKS.has(tag)) lineEnds = Math.max(lineEnds, isParagraph ? 2 : 1);
        space ||= tag === 'td' || tag === 'th';
    };

    const parser = new Parser({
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
        ontext(text) {
            if (context().unseen) return;
            if (!context().keepsLineEnds) return write(text);
            text.split('\n').forEach((line, index) => {
                // The line end that only follows a tag's own is not a second one.
                const repeatsTag = index === 1 && lineEnds > 0 && /^\r?\n/.test(text);
                if (index > 0 && !repeatsTag) lineEnds++;
                write(line);
            });
        },
    });

    const html = source.replace(BRACKETED_ADDRESS, '&lt;');
    let read = 0;
    while (read < html.length && length <= wanted) parser.write(html.slice(read, (read += CHUNK)));
    parser.end();
    return { runs, finished: read >= html.length };
}
