import { useTabBarHeight } from '@/components/FloatingTabs/useTabBarHeight';
import FormPage from '@/components/FormPage/FormPage';
import CalendarsGroup from '@/components/PreferenceGroups/CalendarsGroup';
import DisplayGroup from '@/components/PreferenceGroups/DisplayGroup';
import PlanningGroup from '@/components/PreferenceGroups/PlanningGroup';

export default function PreferencesScreen() {
    return (
        <FormPage title="Settings" bottomInset={useTabBarHeight()}>
            <DisplayGroup />
            <PlanningGroup />
            <CalendarsGroup />
        </FormPage>
    );
}
