import { BackHandler } from 'react-native';

/** Takes over Android's Back, or Escape in a browser. The latest listener wins. Returns the way to stop. */
export function onBackPress(listener: () => void): () => void {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
    });
    return () => subscription.remove();
}
