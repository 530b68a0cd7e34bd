import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { DETAIL_LINE, LABEL_LINE } from '@/timeline/labels/label';
import { palettes, radii, typefaces, typeSizes } from '@/Tokens';

export const useStyles = themed((palette) => {
    const caption = { fontSize: typeSizes.caption, lineHeight: LABEL_LINE, fontFamily: typefaces.semibold };
    const fine = { fontSize: typeSizes.fine, lineHeight: DETAIL_LINE, fontFamily: typefaces.semibold };
    // A soft patch that keeps a title readable over the ribs behind it.
    const halo = {
        maxWidth: '100%',
        borderRadius: 4,
        backgroundColor: palette.sceneHaze,
        boxShadow: `0 0 5px 3px ${palette.sceneHaze}`,
    } as const;
    return StyleSheet.create({
        layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none', overflow: 'hidden' },
        pooled: { position: 'absolute', left: 0, top: 0 },
        label: { justifyContent: 'center' },
        left: { alignSelf: 'flex-start' },
        center: { alignSelf: 'center' },
        right: { alignSelf: 'flex-end' },
        nowPill: { borderRadius: radii.pill, backgroundColor: palette.accent },
        datePill: { borderRadius: radii.pill, backgroundColor: palette.sceneChip },
        time: { ...caption, fontFamily: typefaces.regular, color: palette.rulerText },
        date: { ...caption, fontFamily: typefaces.bold, color: palette.sceneText },
        now: { ...caption, color: palette.onAccent },
        count: { ...fine, fontFamily: typefaces.bold, color: palettes.light.sceneText },
        title: { ...caption, ...halo, color: palette.sceneText },
        struck: { textDecorationLine: 'line-through', opacity: 0.8 },
        detail: { ...fine, ...halo, color: palette.rulerText },
        leader: { position: 'absolute', backgroundColor: palette.sceneText, opacity: 0.7 },
        // A leader may cross other capsules, so a dot says on which one it ends.
        pin: {
            position: 'absolute',
            width: 5,
            height: 5,
            borderRadius: 2.5,
            backgroundColor: palette.sceneText,
        },
        pinAtStart: { left: -2, top: -2 },
        pinAtEnd: { right: -2, bottom: -2 },
    });
});
