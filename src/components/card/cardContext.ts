import { createContext, use, type RefObject } from 'react';
import type { View } from 'react-native';
import type { CardCommand } from './EventCard/commands';
import type { CardScroll } from './motion/cardGestures';
import type { CardMotionValues } from './motion/useCardMotion';

/** What every part of the card may need. It stays the same from one event to the next. */
export interface CardServices {
    motion: CardMotionValues;
    scroll: CardScroll;
    width: number;
    titleRef: RefObject<View | null>;
    run(command: CardCommand): void;
}

export const CardContext = createContext<CardServices | null>(null);

export function useCard(): CardServices {
    const services = use(CardContext);
    if (!services) throw new Error('This component belongs inside EventCard');
    return services;
}
