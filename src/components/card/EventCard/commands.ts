import { closeBreakOpen, pickEvent, stepTo } from '@/runtime/breakOpen/openEvent';
import { openInMaps, openLink } from '@/services/otherApps';
import { eventOf, useBreakOpen } from '@/state/breakOpen';
import { showNotice } from '@/state/notice';
import type { EventRecord } from '@/types/Calendar';

export type CardCommand =
    | { kind: 'edit' | 'copy' | 'delete' | 'close' }
    | { kind: 'step'; event: EventRecord }
    | { kind: 'pick'; event: EventRecord | null }
    | { kind: 'link'; href: string }
    | { kind: 'maps'; place: string };

type EventHandlers = Record<'edit' | 'copy' | 'delete', (event: EventRecord) => void>;

export function runCommand(command: CardCommand, handlers: EventHandlers): void {
    switch (command.kind) {
        case 'close':
            return closeBreakOpen();
        case 'step':
            return stepTo(command.event);
        case 'pick':
            return pickEvent(command.event);
        case 'link':
            return void openLink(command.href).catch(() => showNotice('No app here can open that link'));
        case 'maps':
            return void openInMaps(command.place).catch(() =>
                showNotice('No maps app could open that place'),
            );
        default: {
            const event = eventOf(useBreakOpen.getState().subject);
            if (event) handlers[command.kind](event);
        }
    }
}
