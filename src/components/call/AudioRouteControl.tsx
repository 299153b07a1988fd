import { useState } from 'react';
import type { AudioRoute } from '../../domain/audioRoute';
import { useAudioRoute } from '../../hooks/useCalls';
import { BluetoothIcon, ChoiceItem, Column, HeadphonesIcon, Sheet, SmartphoneIcon, Volume2Icon } from '../../ui';
import { RoundControl } from './RoundControl';

const ROUTES = {
  earpiece: { title: 'Earpiece', icon: SmartphoneIcon },
  speaker: { title: 'Speaker', icon: Volume2Icon },
  headset: { title: 'Headset', icon: HeadphonesIcon },
  bluetooth: { title: 'Bluetooth', icon: BluetoothIcon },
};

/** A speaker switch, which becomes a picker while a headset is connected. */
export function AudioRouteControl() {
  const { available, route, choose } = useAudioRoute();
  const [isPicking, setPicking] = useState(false);

  if (!available.includes('headset') && !available.includes('bluetooth')) {
    const on = route === 'speaker';
    return (
      <RoundControl
        role="switch"
        aria-checked={on}
        icon={Volume2Icon}
        label="Speaker"
        on={on}
        onPress={() => choose(on ? 'earpiece' : 'speaker')}
      />
    );
  }

  function pick(chosen: AudioRoute) {
    setPicking(false);
    choose(chosen);
  }

  const { title, icon } = ROUTES[route];
  return (
    <>
      <RoundControl
        on
        aria-label={`Audio output: ${title}`}
        icon={icon}
        label={title}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <Sheet title="Audio output" onClose={() => setPicking(false)}>
          <Column role="radiogroup">
            {available.map((option) => (
              <ChoiceItem key={option} {...ROUTES[option]} on={option === route} onPress={() => pick(option)} />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
