import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAgent } from '../../hooks/useAccount';
import { useCallActions } from '../../hooks/useCalls';
import { useColleagues } from '../../hooks/useColleagues';
import { space } from '../../theme';
import { Button, Field, ListItem, PhoneForwardedIcon, PhoneIcon, Sheet } from '../../ui';
import { ColleagueItem } from '../ColleagueItem';

type Target = { number: string; name: string };

function Targets({ onPick }: { onPick(target: Target): void }) {
  const agent = useAgent();
  const colleagues = useColleagues().filter(({ id }) => id !== agent.id);
  const [typed, setTyped] = useState('');
  const pickTyped = () => onPick({ number: typed, name: typed });
  return (
    <>
      <View style={styles.number}>
        <Field
          label="Number or extension"
          inputMode="tel"
          value={typed}
          onChangeText={setTyped}
          trailing={<Button label="Next" variant="plain" disabled={!typed.trim()} onPress={pickTyped} />}
        />
      </View>
      {colleagues.map((colleague) => (
        <ColleagueItem
          key={colleague.id}
          colleague={colleague}
          detail={`Extension ${colleague.extension}`}
          onPress={() => onPick({ number: colleague.extension, name: colleague.displayName })}
        />
      ))}
    </>
  );
}

type Props = { callId: string; mayConsult: boolean; onClose(): void };

export function TransferSheet({ callId, mayConsult, onClose }: Props) {
  const { transfer, dial } = useCallActions();
  const [target, setTarget] = useState<Target>();
  const closeAnd = (run: () => unknown) => () => {
    onClose();
    run();
  };

  return (
    <Sheet title={target ? `Transfer to ${target.name}` : 'Transfer to'} onClose={onClose}>
      {target ? (
        <>
          <ListItem
            icon={PhoneForwardedIcon}
            title="Transfer now"
            detail="The caller comes back to you if nobody answers"
            onPress={closeAnd(() => transfer(callId, target.number))}
          />
          <ListItem
            icon={PhoneIcon}
            title="Ask first"
            detail="The caller waits on hold while you talk"
            disabled={!mayConsult}
            onPress={closeAnd(() => dial(target.number, callId))}
          />
        </>
      ) : (
        <Targets onPick={setTarget} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  number: { paddingBottom: space.sm, paddingHorizontal: space.lg },
});
