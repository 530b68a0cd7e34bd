import { Parser } from 'htmlparser2';

const ENTITY = /&(?:(?:#\d{1,7}|#x[\da-f]{1,6}|[a-z][a-z\d]{1,30});|(?:nbsp|amp|lt|gt|quot)(?![\w=]))/gi;
const REMEMBERED = 256;
const known = new Map<string, string>();

function decoded(entity: string): string {
    let text = known.get(entity) ?? '';
    if (text) return text;
    new Parser({ ontext: (part) => (text += part) }).end(entity);
    // The parser would also read the "&not" of "&nothing;".
    if (text.length > 2) text = entity;
    if (known.size >= REMEMBERED) known.clear();
    known.set(entity, text);
    return text;
}

export const withoutEntities = (text: string): string =>
    text.includes('&') ? text.replace(ENTITY, decoded) : text;
