import { Keyboard, StyleSheet } from 'react-native';
import { corner, space, usePalette } from '../theme';
import { Button } from './Button';
import { Scrim, useOverlayHost } from './overlay';
import { Column } from './Stack';
import { Text } from './Text';

type Question = { title: string; body: string; yes: string };

function Dialog({ title, body, yes, onAnswer }: Question & { onAnswer(agreed: boolean): void }) {
  const backgroundColor = usePalette().surface;
  return (
    <Scrim label={title} place="centre" onClose={() => onAnswer(false)}>
      <Column gap="sm" style={[styles.dialog, { backgroundColor }]}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text ink="secondary" style={styles.body}>
          {body}
        </Text>
        <Button label={yes} tone="danger" onPress={() => onAnswer(true)} />
        <Button label="Cancel" variant="tinted" onPress={() => onAnswer(false)} />
      </Column>
    </Scrim>
  );
}

/** Asks before something that cannot be undone, and resolves to whether the agent agreed. */
export function useConfirm() {
  const host = useOverlayHost();
  return (question: Question) =>
    new Promise<boolean>((resolve) => {
      const answer = (agreed: boolean) => {
        host.hide('confirm');
        resolve(agreed);
      };
      Keyboard.dismiss();
      host.show('confirm', <Dialog {...question} onAnswer={answer} />);
    });
}

const styles = StyleSheet.create({
  body: { marginBottom: space.sm },
  dialog: { borderRadius: corner.sheet, margin: space.xl, padding: space.xl },
});
