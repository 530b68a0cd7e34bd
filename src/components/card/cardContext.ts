import { createContext, use, type RefObject } from 'react';
import type { View } from 'react-native';
import type { Direction } from '@/timeline/breakOpen/steps';
import type { CardGestures } from './EventCard/cardGestures';
import type { CardCommand } from './EventCard/commands';

/** What every part of the card may need. It stays the same from one event to the next. */
export interface CardServices {
    scroll: CardGestures['scroll'];
    width: number;
    titleRef: RefObject<View | null>;
    run(command: CardCommand): void;
    step(direction: Direction): void;
}

export const CardContext = createContext<CardServices | null>(null);

export function useCard(): CardServices {
    const services = use(CardContext);
    if (!services) throw new Error('This component belongs inside EventCard');
    return services;
}
