import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import EventForm from '@/components/editor/EventForm/EventForm';
import { useEditor } from '../flows/useEditor';
import type { StackRoutes } from '../routes';

export default function EditorScreen({ route }: NativeStackScreenProps<StackRoutes, 'Editor'>) {
    return <EventForm {...useEditor(route.params)} />;
}
