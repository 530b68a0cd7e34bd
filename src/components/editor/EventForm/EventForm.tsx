import { memo, useMemo, useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import FormPage from '@/components/ui/FormPage/FormPage';
import PillButton from '@/components/ui/PillButton/PillButton';
import { problemsOf, type Problems } from '@/events/editing/problems';
import { announce } from '@/services/accessibility';
import DetailsSection from './DetailsSection';
import { styles } from './EventForm.styles';
import RemindersSection from './RemindersSection';
import RepeatSection from './RepeatSection';
import { SavingContext } from './savingContext';
import type { SectionProps } from './sectionProps';
import TimesSection from './TimesSection';
import TitleSection from './TitleSection';

interface EventFormProps extends Omit<SectionProps, 'problems'> {
    saving: boolean;
    /** Called only when no field is at fault. */
    onSave: () => void;
    onCancel: () => void;
}

const SECTIONS = [
    { Section: memo(TitleSection), fields: ['title'] },
    { Section: memo(TimesSection), fields: ['end'] },
    { Section: memo(RepeatSection), fields: ['interval', 'weekdays', 'repeatEnd', 'count'] },
    { Section: memo(RemindersSection), fields: ['reminders'] },
    { Section: memo(DetailsSection), fields: ['location', 'notes'] },
] as const;

const INVITATION_SECTIONS = SECTIONS.filter(
    ({ fields }) => fields[0] === 'title' || fields[0] === 'reminders',
);

export default function EventForm({ editing, saving, onChange, onSave, onCancel }: EventFormProps) {
    const scroller = useRef<ScrollView>(null);
    const [triedToSave, setTriedToSave] = useState(false);
    const sectionViews = useRef<(View | null)[]>([]);
    const sections = editing.task.target?.refusals.onlyReminders ? INVITATION_SECTIONS : SECTIONS;
    const shown = useMemo((): Problems => {
        const problems = problemsOf(editing);
        // A field that is being typed in is often empty for a moment, so those messages wait for Save.
        const { end, weekdays, repeatEnd } = problems;
        return triedToSave ? problems : { end, weekdays, repeatEnd };
    }, [editing, triedToSave]);

    function trySave() {
        const problems = problemsOf(editing);
        const atFault = sections.findIndex(({ fields }) => fields.some((field) => problems[field]));
        if (atFault < 0) return onSave();
        setTriedToSave(true);
        announce(Object.values(problems)[0]);
        sectionViews.current[atFault]?.measure((_, y) =>
            scroller.current?.scrollTo({ y: y - 8, animated: false }),
        );
    }

    return (
        <FormPage
            title={saving ? 'Saving…' : editing.task.target ? 'Edit event' : 'New event'}
            scrollRef={scroller}
            actions={
                <>
                    <PillButton label="Cancel" disabled={saving} onPress={onCancel} />
                    <PillButton accent label="Save" busy={saving} disabled={saving} onPress={trySave} />
                </>
            }
        >
            <SavingContext value={saving}>
                {sections.map(({ Section }, index) => (
                    <View
                        key={index}
                        collapsable={false}
                        {...{ inert: saving }}
                        style={saving && styles.locked}
                        ref={(view) => void (sectionViews.current[index] = view)}
                    >
                        <Section editing={editing} problems={shown} onChange={onChange} />
                    </View>
                ))}
            </SavingContext>
        </FormPage>
    );
}
