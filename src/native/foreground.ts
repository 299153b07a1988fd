import { AppState } from 'react-native';
import { createStore, type Observable } from '../lib/store';

export function watchForeground(): Observable<boolean> {
  const foreground = createStore(AppState.currentState === 'active');
  AppState.addEventListener('change', (state) => foreground.set(state === 'active'));
  return foreground;
}
