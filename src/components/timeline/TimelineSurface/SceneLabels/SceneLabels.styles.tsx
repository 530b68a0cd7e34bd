import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { DOT_SIZE, LABEL_LINE, TITLE_GAP, TITLE_PADDING } from '@/timeline/labels/label';
import { OVERFLOW_COLOR, palettes, radii, typefaces, typeSizes } from '@/Tokens';

export const useStyles = themed((palette) => {
    const fine = { fontSize: typeSizes.fine, lineHeight: LABEL_LINE, fontFamily: typefaces.semibold };
    const pill = { borderRadius: radii.pill, justifyContent: 'center' } as const;
    return StyleSheet.create({
        layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none', overflow: 'hidden' },
        pooled: { position: 'absolute', left: 0, top: 0 },
        frame: { flexDirection: 'row' },
        mark: { alignItems: 'center' },
        nowPill: { ...pill, backgroundColor: palette.accent },
        datePill: { ...pill, backgroundColor: palette.sceneChip },
        countPill: { ...pill, backgroundColor: OVERFLOW_COLOR },
        time: { ...fine, color: palette.rulerText },
        date: { ...fine, fontFamily: typefaces.bold, color: palette.sceneText },
        now: { ...fine, fontFamily: typefaces.bold, color: palette.onAccent },
        count: { ...fine, fontFamily: typefaces.bold, color: palettes.light.sceneText },

        title: { flexShrink: 1 },
        stacked: { justifyContent: 'center' },
        backed: { borderRadius: 12, backgroundColor: palette.sceneChip },
        // Only the backing grows, as the text has no width to spare.
        padded: { paddingHorizontal: 4, marginHorizontal: -4 },
        allDay: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: TITLE_PADDING },
        running: { paddingHorizontal: TITLE_PADDING, backgroundColor: palette.sceneText },
        next: { paddingHorizontal: TITLE_PADDING - 1, borderWidth: 1, borderColor: palette.accent },
        line: { flexDirection: 'row', alignItems: 'center', gap: TITLE_GAP },
        dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
        name: { ...fine, fontSize: typeSizes.caption, flexShrink: 1, color: palette.sceneText },
        when: { ...fine, flexShrink: 0, color: palette.rulerText },
        soon: { ...fine, flexShrink: 0, fontFamily: typefaces.bold, color: palette.accentText },
        onRunning: { color: palette.isDark ? palettes.light.sceneText : palettes.dark.sceneText },
        light: { fontFamily: typefaces.regular },
        faint: { color: palette.rulerText, opacity: 0.85 },
        struck: { textDecorationLine: 'line-through' },
    });
});
