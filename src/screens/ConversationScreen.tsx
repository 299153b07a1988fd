import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Composer } from '../components/composer/Composer';
import { ConversationMenu } from '../components/conversation/ConversationMenu';
import { ConversationTitle } from '../components/conversation/ConversationTitle';
import { LostDraft } from '../components/conversation/LostDraft';
import { StandingBanner } from '../components/conversation/StandingBanner';
import { Thread } from '../components/conversation/Thread';
import { UnsentBanner } from '../components/inbox/UnsentBanner';
import { ListState } from '../components/ListState';
import { OfflineBanner } from '../components/OfflineBanner';
import type { Conversation } from '../domain/conversation';
import { useCallActions } from '../hooks/useCalls';
import { useConversation, useCustomer, useReading } from '../hooks/useConversation';
import type { RouteProps } from '../navigation/routes';
import { ArrowLeftRightIcon, Column, IconButton, Page, PhoneIcon } from '../ui';

function OpenConversation({ conversation, onBack }: { conversation: Conversation; onBack(): void }) {
  const { bottom } = useSafeAreaInsets();
  const { dial } = useCallActions();
  const customer = useCustomer(conversation);
  const { number } = customer;
  useReading(conversation);

  return (
    <Page
      onBack={onBack}
      title={<ConversationTitle conversation={conversation} number={number} />}
      actions={
        <>
          {number && <IconButton icon={PhoneIcon} label="Call contact" ink="accent" onPress={() => dial(number)} />}
          <ConversationMenu conversation={conversation} />
        </>
      }
    >
      <OfflineBanner />
      <StandingBanner conversation={conversation} />
      {/* The keyboard covers the home bar, so that inset is given back while it is up. */}
      <KeyboardAvoidingView automaticOffset behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
        <Column grow style={{ paddingBottom: bottom }}>
          <Thread id={conversation.id} contactId={conversation.contactId} number={number} />
          <Composer conversation={conversation} customer={customer} />
        </Column>
      </KeyboardAvoidingView>
    </Page>
  );
}

export function ConversationScreen({ route, navigation }: RouteProps<'Conversation'>) {
  const { conversation, status, retry } = useConversation(route.params.id);
  if (conversation) return <OpenConversation conversation={conversation} onBack={navigation.goBack} />;

  const gone = {
    icon: ArrowLeftRightIcon,
    title: 'This conversation has moved',
    hint: 'It was taken by or reassigned to a colleague, or it was deleted.',
    action: { label: 'Back to the inbox', onPress: () => navigation.popTo('Tabs', { screen: 'Inbox' }) },
  };
  return (
    <Page title="Conversation" onBack={navigation.goBack}>
      <UnsentBanner />
      <ListState status={status === 'denied' ? 'ready' : status} retry={retry} empty={gone} />
      {status === 'denied' && <LostDraft conversationId={route.params.id} />}
    </Page>
  );
}
