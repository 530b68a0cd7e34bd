import { requireOptionalNativeModule } from 'expo';

/** The local module in modules/calendar-bridge. On iOS it has only the listener. */
export interface Bridge {
    addListener(event: 'onChange', listener: () => void): { remove(): void };
    query(request: string): Promise<string>;
    applyBatch(operations: string): Promise<string>;
}

export const bridge = requireOptionalNativeModule<Bridge>('CalendarBridge');
