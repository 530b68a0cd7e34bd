import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import EventForm from '@/components/editor/EventForm/EventForm';
import { useGranted } from '@/state/permission';
import { useEditor } from '../flows/useEditor';
import type { StackRoutes } from '../routes';
import GateScreen from './GateScreen';

/** If access is withdrawn, the gate takes the form's place and the draft waits behind it. */
export default function EditorScreen({ route }: NativeStackScreenProps<StackRoutes, 'Editor'>) {
    const editor = useEditor(route.params);
    return useGranted() ? <EventForm {...editor} /> : <GateScreen />;
}
