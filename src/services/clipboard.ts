import { setStringAsync } from 'expo-clipboard';
import { UserError } from '@/events/UserError';

/** Rejects with a message for the user. A browser that refuses answers false instead of throwing. */
export async function copyText(text: string): Promise<void> {
    if (!(await setStringAsync(text).catch(() => false))) throw new UserError('It could not be copied.');
}
