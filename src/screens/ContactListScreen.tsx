import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ContactRow } from '../components/contact/ContactRow';
import { OfflineBanner } from '../components/OfflineBanner';
import { NO_MATCHES, PagedList } from '../components/PagedList';
import type { Contact } from '../domain/contact';
import { useContacts, useContactSearch } from '../hooks/useContacts';
import { IconButton, Page, PlusIcon, Row, SearchBox, UserPlusIcon } from '../ui';

const renderItem = ({ item }: { item: Contact }) => <ContactRow contact={item} />;

export function ContactListScreen() {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const contacts = useContacts();
  const search = useContactSearch(query);
  const add = () => navigation.navigate('Contact', {});
  const empty = {
    icon: UserPlusIcon,
    title: 'Add your first contact',
    hint: 'Customers who write in are added here by themselves.',
    action: { label: 'New contact', onPress: add },
  };

  return (
    <Page
      title="Contacts"
      ground="surface"
      actions={<IconButton icon={PlusIcon} label="Add contact" ink="onFill" ground="accentFill" onPress={add} />}
      tools={
        <Row>
          <SearchBox label="Search contacts" value={query} onChange={setQuery} />
        </Row>
      }
    >
      <OfflineBanner />
      <PagedList
        key={search ? 'search' : 'all'}
        listing={search ?? contacts}
        empty={search ? NO_MATCHES : empty}
        renderItem={renderItem}
      />
    </Page>
  );
}
