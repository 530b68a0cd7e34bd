import CalendarsGroup from '@/components/settings/CalendarsGroup/CalendarsGroup';
import DisplayGroup from '@/components/settings/DisplayGroup/DisplayGroup';
import PlanningGroup from '@/components/settings/PlanningGroup/PlanningGroup';
import { useTabBarHeight } from '@/components/shell/FloatingTabs/useTabBarHeight';
import FormPage from '@/components/ui/FormPage/FormPage';

export default function PreferencesScreen() {
    return (
        <FormPage title="Settings" bottomInset={useTabBarHeight()}>
            <DisplayGroup />
            <PlanningGroup />
            <CalendarsGroup />
        </FormPage>
    );
}
