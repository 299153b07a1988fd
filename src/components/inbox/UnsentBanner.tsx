import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useUnsent } from '../../hooks/useUnsent';
import { counted } from '../../lib/format';
import { Banner, Button, Card, CircleAlertIcon, Column, Row, Sheet, Text } from '../../ui';
import { copyText } from '../copyText';

export function UnsentBanner() {
  const navigation = useNavigation();
  const items = useUnsent();
  const [isOpen, setOpen] = useState(false);
  if (items.length === 0) {
    if (isOpen) setOpen(false);
    return null;
  }

  function open(id: string) {
    setOpen(false);
    navigation.navigate('Conversation', { id });
  }

  return (
    <>
      <Banner
        icon={CircleAlertIcon}
        tone="danger"
        text={`${counted(items.length, 'item')} did not go through`}
        actions={[{ label: 'Review', onPress: () => setOpen(true) }]}
      />
      {isOpen && (
        <Sheet padded title="Did not go through" onClose={() => setOpen(false)}>
          {items.map(({ id, title, reason, text, conversationId, discard }) => (
            <Card key={id}>
              <Column gap="xs">
                <Text variant="strong">{title}</Text>
                <Text variant="caption" ink="danger">
                  {reason}
                </Text>
                {text ? <Text selectable>{text}</Text> : null}
              </Column>
              <Row gap="sm" style={{ flexWrap: 'wrap' }}>
                {conversationId && <Button label="Open" variant="tinted" onPress={() => open(conversationId)} />}
                {text ? <Button label="Copy" variant="tinted" onPress={() => copyText(text)} /> : null}
                <Button label="Discard" variant="tinted" tone="danger" onPress={discard} />
              </Row>
            </Card>
          ))}
        </Sheet>
      )}
    </>
  );
}
