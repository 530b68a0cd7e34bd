const dark = {
    isDark: true,
    page: '#121212',
    card: '#1E1E1E',
    panel: '#252525',
    control: '#363636',
    text: '#F5F5F7',
    mutedText: '#A9A9B0',
    accent: '#FF5A1F',
    onAccent: '#121212',
    /** The accent, where it is text on a card, panel or control. */
    accentText: '#FF8A5C',
    danger: '#FF8A80',
    success: '#63DC9C',
    warning: '#FFC252',
    /** The warning, where it is a shape and not text. */
    warningFill: '#FFC252',
    ripple: 'rgba(255, 255, 255, 0.16)',
    scrim: 'rgba(4, 4, 20, 0.6)',
    sky: '#171A6B',
    sceneText: '#FFFFFF',
    rulerText: '#C4C8F7',
    sceneChip: 'rgba(9, 11, 48, 0.82)',
    sceneHaze: 'rgba(13, 14, 66, 0.5)',
    sceneControl: 'rgba(255, 255, 255, 0.16)',
};

export type Palette = typeof dark;

const light: Palette = {
    isDark: false,
    page: '#F4F4F6',
    card: '#FFFFFF',
    panel: '#F4F4F6',
    control: '#E6E6EB',
    text: '#1E1E1E',
    mutedText: '#5F5F68',
    accent: '#FF5A1F',
    onAccent: '#121212',
    accentText: '#B03500',
    danger: '#B3261E',
    success: '#0B6E40',
    warning: '#855200',
    warningFill: '#E08A00',
    ripple: 'rgba(0, 0, 0, 0.12)',
    scrim: 'rgba(26, 21, 80, 0.45)',
    sky: '#999CFC',
    sceneText: '#1A1550',
    rulerText: '#221C66',
    sceneChip: 'rgba(255, 255, 255, 0.85)',
    sceneHaze: 'rgba(236, 234, 255, 0.22)',
    sceneControl: 'rgba(255, 255, 255, 0.66)',
};

export const palettes = { dark, light };

/** The break-open's heat, which is the same for every calendar. */
export const heatColors = { ember: '#FF5C29', gold: '#FFC252', white: '#FFFAEB' } as const;

export const OVERFLOW_COLOR = '#CFC9FF';
/** For a calendar that reports no usable colour. */
export const UNSET_CALENDAR_COLOR = '#8E8CFF';

export const radii = { card: 15, pill: 22, field: 7 } as const;

export const typeSizes = { heading: 20, body: 15, caption: 13, fine: 11 } as const;

export const typefaces = {
    regular: 'Inter_400Regular',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
} as const;

export const sizes = { topBar: 55, tabBar: 70, roundButton: 40, gutter: 16, maxContentWidth: 520 } as const;

/** Too faint to see. On Android, Gesture Handler looks through a view that has no background. */
export const TOUCH_STOP_COLOR = '#80808001';
