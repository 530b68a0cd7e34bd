import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

// A phone that cannot vibrate rejects, and the user loses nothing by it.
const impact = (style: ImpactFeedbackStyle) => void impactAsync(style).catch(() => {});

export const firmHaptic = (): void => impact(ImpactFeedbackStyle.Heavy);

export const lightHaptic = (): void => impact(ImpactFeedbackStyle.Light);
