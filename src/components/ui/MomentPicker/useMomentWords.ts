import { dateWords } from '@/events/words/phrases';
import { useMinute } from '@/state/minute';
import { useRegion } from '@/state/region';
import type { MomentPickerProps } from './pickerProps';

export function useMomentWords({ mode, value }: MomentPickerProps): string {
    const region = useRegion();
    const now = useMinute(false);
    return mode === 'date' ? dateWords(value.date, { ...region, now }) : region.formats.clock(value.minutes);
}
