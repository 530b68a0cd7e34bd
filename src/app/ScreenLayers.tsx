import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import NoticeBar from '@/components/shell/NoticeBar/NoticeBar';
import QuestionDialog from '@/components/shell/QuestionDialog/QuestionDialog';
import TapShield from '@/components/shell/TapShield/TapShield';
import Coverable from '@/components/ui/Coverable/Coverable';
import { useShieldOnChange } from '@/state/doubleTap';
import { usePermission } from '@/state/permission';
import { useQuestion } from '@/state/question';

interface ScreenLayersProps {
    children: ReactNode;
}

/** The dialog and the toast are drawn by the topmost screen, because iOS shows a modal above the app's root view. */
export default function ScreenLayers({ children }: ScreenLayersProps) {
    const focused = useIsFocused();
    const question = useQuestion((state) => state.question);
    useShieldOnChange(focused && question);
    useShieldOnChange(usePermission(({ permission }) => permission));
    return (
        <TapShield>
            <Coverable covered={!focused || question !== null}>{children}</Coverable>
            {focused && question && <QuestionDialog question={question} />}
            {focused && <NoticeBar />}
        </TapShield>
    );
}
