import { useWindowDimensions } from 'react-native';

/** The phone's text size. Text that is `large` leaves no room for things side by side. */
export function useTextScale(): { scale: number; large: boolean } {
    const { fontScale } = useWindowDimensions();
    return { scale: fontScale, large: fontScale > 1.3 };
}

/** Of a line in a long list, which holds a name over a caption. All are alike, so that none has to be measured. */
export const lineHeightAt = (scale: number): number => Math.max(48, Math.ceil(37 * scale) + 12);
