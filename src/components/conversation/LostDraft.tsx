import { useDraft } from '../../hooks/useComposer';
import { Button, Card, PageScroll, Row, Text } from '../../ui';
import { copyText } from '../copyText';

/** What the agent was typing when the conversation was taken from them. */
export function LostDraft({ conversationId }: { conversationId: string }) {
  const [{ text }, changeDraft] = useDraft(conversationId);
  if (!text) return null;
  return (
    <PageScroll>
      <Card title="Your draft">
        <Text selectable>{text}</Text>
        <Row gap="sm">
          <Button label="Copy" variant="tinted" onPress={() => copyText(text)} />
          <Button label="Discard" variant="tinted" tone="danger" onPress={() => changeDraft({ text: '' })} />
        </Row>
      </Card>
    </PageScroll>
  );
}
