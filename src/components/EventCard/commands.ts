import { closeReveal, revealEvent } from '@/runtime/reveal';
import { openInMaps, openLink } from '@/services/links';
import { showNotice } from '@/state/notice';
import { eventOf, pickFromOverflow, useSelection } from '@/state/selection';
import type { EventRecord } from '@/types/Calendar';
import type { CardCommand } from './cardContext';

type EventHandlers = Record<'edit' | 'copy' | 'delete', (event: EventRecord) => void>;

export function runCommand(command: CardCommand, handlers: EventHandlers): void {
    switch (command.kind) {
        case 'close':
            return closeReveal();
        case 'reveal':
            return revealEvent(command.event);
        case 'pick':
            return pickFromOverflow(command.event);
        case 'link':
            return void openLink(command.href).catch(() => showNotice('No app here can open that link'));
        case 'maps':
            return void openInMaps(command.place).catch(() =>
                showNotice('No maps app could open that place'),
            );
        default: {
            const event = eventOf(useSelection.getState().subject);
            if (event) handlers[command.kind](event);
        }
    }
}
