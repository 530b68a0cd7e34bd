import { requireOptionalNativeModule } from 'expo';

export interface Bridge {
    addListener(event: 'onChange', listener: () => void): { remove(): void };
}

/** Requests and answers are JSON. */
export interface AndroidBridge extends Bridge {
    query(request: string): Promise<string>;
    applyBatch(operations: string): Promise<string>;
    view(request: string): Promise<void>;
}

export interface IosBridge extends Bridge {
    /** By id. An id that is not found is left out, and so is what an event does not have. */
    describe(ids: string[]): Promise<Record<string, { zone?: string; url?: string; weekStart?: string }>>;
}

/** The local module in modules/calendar-bridge. Each phone has only its own part. */
export const bridge = requireOptionalNativeModule<AndroidBridge & IosBridge>('CalendarBridge');
