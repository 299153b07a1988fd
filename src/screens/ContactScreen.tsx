import { ChannelMark } from '../components/ChannelMark';
import { ContactEditor } from '../components/contact/ContactEditor';
import { ContactHistory } from '../components/contact/ContactHistory';
import { ReachButtons } from '../components/contact/ReachButtons';
import { ListState } from '../components/ListState';
import { OfflineBanner } from '../components/OfflineBanner';
import { CHANNEL_NAMES } from '../domain/channel';
import { mayEditContact, type Contact } from '../domain/contact';
import { useAgent } from '../hooks/useAccount';
import { useContact, useContactActions } from '../hooks/useContacts';
import type { RouteProps } from '../navigation/routes';
import { Button, Card, ListItem, Page, PageScroll, Trash2Icon, useConfirm, UserIcon } from '../ui';

const DELETED = { icon: UserIcon, title: 'This contact was deleted', hint: 'Its conversations and calls are kept.' };

export function ContactScreen({ route: { params }, navigation }: RouteProps<'Contact'>) {
  const { contact, status, retry } = useContact(params.id);
  const agent = useAgent();
  const actions = useContactActions();
  const confirm = useConfirm();

  async function remove(unwanted: Contact) {
    const agreed = await confirm({
      title: 'Delete this contact?',
      body: `Conversations and calls with ${unwanted.name} are kept, and will show the number or handle instead.`,
      yes: 'Delete',
    });
    if (agreed && (await actions.remove(unwanted)) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Page
      title={contact?.name ?? (params.id ? 'Contact' : 'New contact')}
      onBack={navigation.goBack}
      actions={contact && <ReachButtons contact={contact} />}
    >
      <OfflineBanner />
      {params.id && !contact ? (
        <ListState status={status} retry={retry} empty={DELETED} />
      ) : (
        <PageScroll>
          <ContactEditor contact={contact} number={params.number} />
          {contact && contact.handles.length > 0 && (
            <Card list title="Handles">
              {contact.handles.map(({ channel, address }) => (
                <ListItem
                  key={channel + address}
                  title={CHANNEL_NAMES[channel]}
                  detail={address}
                  leading={<ChannelMark channel={channel} size={40} />}
                />
              ))}
            </Card>
          )}
          {contact && <ContactHistory contactId={contact.id} />}
          {contact && mayEditContact(contact, agent) && (
            <Button
              label="Delete contact"
              icon={Trash2Icon}
              variant="tinted"
              tone="danger"
              onPress={() => remove(contact)}
            />
          )}
        </PageScroll>
      )}
    </Page>
  );
}
