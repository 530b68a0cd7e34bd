import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import EventForm from '@/components/EventForm/EventForm';
import type { StackRoutes } from './routes';
import { useEditor } from './useEditor';

export default function EditorScreen({ route }: NativeStackScreenProps<StackRoutes, 'Editor'>) {
    return <EventForm {...useEditor(route.params)} />;
}
