import { useColorScheme } from 'react-native';
import { palettes, type Palette } from '@/Tokens';

export const usePalette = (): Palette => (useColorScheme() === 'dark' ? palettes.dark : palettes.light);

/** Builds a style sheet once for each palette, and returns the hook that picks between them. */
export function themed<Styles>(build: (palette: Palette) => Styles): () => Styles {
    const dark = build(palettes.dark);
    const light = build(palettes.light);
    return function useThemedStyles() {
        return usePalette().isDark ? dark : light;
    };
}
