import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { changesOf, draftOf, type Draft } from '@/events/editing/draft';
import { onBackPress } from '@/services/backPress';
import { useEditorPresence } from '@/state/editorPresence';
import { clearNotice, showFailure } from '@/state/notice';
import { ask } from '@/state/question';
import { useRegion } from '@/state/region';
import type { EditorTask } from '@/types/EditorTask';
import { saveEvent } from './eventWrites';

const confirmDiscard = () =>
    ask({
        title: 'Discard your changes?',
        choices: [{ label: 'Discard', value: true, destructive: true }],
        dismissLabel: 'Keep editing',
    });

/** The editor's form, and the two ways out of it. */
export function useEditor(openedWith: EditorTask) {
    const navigation = useNavigation();
    const zone = useRegion((region) => region.zone);
    // Held from the first render: a second tap that opens the editor must not swap the event under the form.
    const [{ task, opened }] = useState(() => ({ task: openedWith, opened: draftOf(openedWith.fields) }));
    const [draft, setDraft] = useState(opened);
    const [saving, setSaving] = useState(false);
    // A ref as well, because the second tap of a double tap can come before the next render.
    const write = useRef<'none' | 'running' | 'done'>('none');
    const editing = useMemo(() => ({ task, opened, draft, zone }), [task, opened, draft, zone]);
    const changes = changesOf(editing);

    useEffect(() => {
        useEditorPresence.setState({ open: true });
        return () => {
            Keyboard.dismiss();
            useEditorPresence.setState({ open: false });
        };
    }, []);
    // Only while it is on top, or a second Cancel would go back from the timeline too.
    const leave = useCallback(() => void (navigation.isFocused() && navigation.goBack()), [navigation]);
    useEffect(() => onBackPress(leave), [leave]);

    usePreventRemove(saving || Object.keys(changes).length > 0, async ({ data }) => {
        if (write.current === 'running') return;
        if (write.current === 'done' || (await confirmDiscard())) navigation.dispatch(data.action);
    });

    async function onSave() {
        if (write.current !== 'none') return;
        write.current = 'running';
        setSaving(true);
        Keyboard.dismiss();
        clearNotice();
        try {
            await saveEvent(task, changes);
        } catch (error) {
            write.current = 'none';
            setSaving(false);
            return showFailure(error);
        }
        write.current = 'done';
        leave();
    }

    const onChange = useCallback((change: Partial<Draft>) => {
        if (write.current === 'none') setDraft((current) => ({ ...current, ...change }));
    }, []);

    return { editing, saving, onSave, onChange, onCancel: leave };
}
