import { StyleSheet } from 'react-native';
import { ROW_INDENT } from '../DetailRow/DetailRow.styles';

export const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingLeft: ROW_INDENT, paddingBottom: 5 },
    fullWidth: { paddingLeft: 0 },
});
