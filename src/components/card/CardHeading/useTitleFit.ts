import { textWidth } from '@/events/words/textWidth';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { typeSizes } from '@/Tokens';
import { useCard } from '../cardContext';
import { useTextScale } from '../textScale';
import { HEADING_INSET } from './CardHeading.styles';

export interface TitleFit {
    size: 'heading' | 'body';
    lines: number;
    mayBeCut: boolean;
    paddingRight: number;
}

/** How much of a line is filled, on average, before a word has to wrap. */
const FILL = 0.85;

/** The heading never scrolls, so it takes few lines: a long title is set smaller, and then cut. */
export function useTitleFit(title: string, buttons: number): TitleFit {
    const { scale, large } = useTextScale();
    const paddingRight = buttons * (MIN_TOUCH_TARGET + 2) + HEADING_INSET;
    const room = ((useCard().width - HEADING_INSET - paddingRight) * FILL) / scale;
    const fits = (size: TitleFit['size'], lines: number) =>
        textWidth(title, typeSizes[size], lines * room) < lines * room;
    if (fits('heading', 2)) return { size: 'heading', lines: 3, mayBeCut: false, paddingRight };
    const lines = large ? 2 : 3;
    return { size: 'body', lines, mayBeCut: !fits('body', lines) || title.includes('\n'), paddingRight };
}
