import { memo } from 'react';
import { Platform, View } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { openCapsule } from '@/runtime/breakOpen/openEvent';
import { world } from '@/runtime/view/world';
import { styles } from './CapsuleButtons.styles';
import { capsuleViews } from './useFocusReturn';

interface CapsuleButtonProps {
    capsuleKey: string;
    name: string;
    hint?: string;
    x: number;
    y: number;
}

/** VoiceOver would list it as an action of its own, and has onAccessibilityTap instead. */
const ACTIONS = Platform.OS === 'android' ? [{ name: 'activate' }] : undefined;

function CapsuleButton({ capsuleKey, name, hint, x, y }: CapsuleButtonProps) {
    const open = () => {
        const capsule = world.layout.byKey.get(capsuleKey);
        if (capsule) openCapsule(capsule);
    };
    const register = (view: View | null) => {
        if (view) capsuleViews.set(capsuleKey, view);
        else capsuleViews.delete(capsuleKey);
    };
    return (
        <View
            ref={register}
            accessible
            role="button"
            aria-label={name}
            accessibilityHint={hint}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={open}
            onAccessibilityTap={open}
            {...{ onClick: open }}
            style={[styles.button, { left: x - MIN_TOUCH_TARGET / 2, top: y - MIN_TOUCH_TARGET / 2 }]}
        />
    );
}

export default memo(CapsuleButton);
