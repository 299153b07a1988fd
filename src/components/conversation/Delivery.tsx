import { StyleSheet, View } from 'react-native';
import type { Message } from '../../domain/message';
import { useFailedMessage } from '../../hooks/useThread';
import { usePalette } from '../../theme';
import { CheckCheckIcon, CheckIcon, ClockIcon, IconButton, RotateCcwIcon, Row, Text, Trash2Icon } from '../../ui';

const MARKS = {
  pending: { label: 'Sending', Icon: ClockIcon },
  sent: { label: 'Sent', Icon: CheckIcon },
  delivered: { label: 'Delivered', Icon: CheckCheckIcon },
  read: { label: 'Read', Icon: CheckCheckIcon },
};

export function DeliveryMark({ delivery }: { delivery: keyof typeof MARKS }) {
  const { label, Icon } = MARKS[delivery];
  return (
    <>
      <Icon color={usePalette().onFill} size={14} />
      <Text variant={delivery === 'read' ? 'label' : 'small'} ink="onFill">
        {label}
      </Text>
    </>
  );
}

type Props = { message: Message; isLocal: boolean; mayRetry: boolean };

export function FailureLine({ message, isLocal, mayRetry }: Props) {
  const { retry, discard } = useFailedMessage(message, isLocal);
  return (
    <Row gap="xs" style={styles.failure}>
      <View style={styles.reason}>
        <Text variant="label" ink="danger">
          Failed
        </Text>
        <Text variant="small" ink="danger" style={styles.reasonText}>
          {message.failureReason}
        </Text>
      </View>
      {mayRetry && <IconButton icon={RotateCcwIcon} label="Retry" ink="danger" ground="dangerTint" onPress={retry} />}
      {discard && <IconButton icon={Trash2Icon} label="Discard message" onPress={discard} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  failure: { maxWidth: '100%', paddingTop: 4 },
  reason: { alignItems: 'flex-end', flexShrink: 1, paddingRight: 4 },
  reasonText: { textAlign: 'right' },
});
