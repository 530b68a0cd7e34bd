import { closeBreakOpen, pickEvent, stepTo } from '@/runtime/breakOpen/openEvent';
import { calendarStore } from '@/services/calendar/calendarStore';
import { copyText } from '@/services/clipboard';
import { openDirections, openInMaps, openLink } from '@/services/otherApps';
import { eventOf, useBreakOpen } from '@/state/breakOpen';
import { showFailure, showNotice } from '@/state/notice';
import type { EventRecord } from '@/types/Calendar';

export type CardCommand =
    | { kind: 'edit' | 'copy' | 'delete' | 'handOff' | 'close' }
    | { kind: 'step'; event: EventRecord }
    | { kind: 'pick'; event: EventRecord | null }
    | { kind: 'link'; href: string }
    | { kind: 'maps' | 'directions'; address: string }
    | { kind: 'clipboard'; text: string; onCopied: () => void };

type EventHandlers = Record<'edit' | 'copy' | 'delete', (event: EventRecord) => void>;

const noMaps = () => showNotice('No maps app could open that place');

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
            return void openInMaps(command.address).catch(noMaps);
        case 'directions':
            return void openDirections(command.address).catch(noMaps);
        case 'clipboard':
            return void copyText(command.text).then(command.onCopied, showFailure);
        default: {
            const event = eventOf(useBreakOpen.getState().subject);
            if (!event) return;
            if (command.kind === 'handOff') calendarStore.openInSystemCalendar(event).catch(showFailure);
            else handlers[command.kind](event);
        }
    }
}
