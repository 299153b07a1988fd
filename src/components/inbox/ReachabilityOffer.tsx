import { useNavigation } from '@react-navigation/native';
import { useReachabilityOffer } from '../../hooks/useReachability';
import { Banner, RadioTowerIcon } from '../../ui';

export function ReachabilityOffer() {
  const navigation = useNavigation();
  const { isDue, dismiss } = useReachabilityOffer();
  if (!isDue) return null;

  function check() {
    dismiss();
    navigation.navigate('Reachability');
  }

  const actions = [
    { label: 'Check', onPress: check },
    { label: 'Later', onPress: dismiss },
  ];
  return <Banner icon={RadioTowerIcon} tone="accent" text="Can I be reached?" actions={actions} />;
}
