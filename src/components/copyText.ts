import { setStringAsync } from 'expo-clipboard';
import { toast, toastError } from '../ui';

export function copyText(text: string): void {
  setStringAsync(text).then(() => toast('Copied', 'success'), toastError);
}
