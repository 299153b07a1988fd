import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSession } from '../providers/services';
import { useObservable } from './useObservable';

/** Follows a tapped notification. After a cold start the tap waits here until there is a navigator. */
export function useNotificationTaps(): void {
  const { destination } = useSession().alerts;
  const navigation = useNavigation();
  const tapped = useObservable(destination);

  useEffect(() => {
    if (!tapped) return;
    destination.set(null);
    if (tapped.conversationId) navigation.navigate('Conversation', { id: tapped.conversationId });
    else navigation.navigate('Tabs', { screen: 'Phone' }, { pop: true });
  }, [tapped, destination, navigation]);
}
