import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { showNumber } from '../../domain/phoneNumber';
import { useCallActions } from '../../hooks/useCalls';
import { useContactSearch } from '../../hooks/useContacts';
import { usePalette } from '../../theme';
import { Avatar, Column, ListItem } from '../../ui';

const MOST_SUGGESTED = 10;

type Props = { typed: string; onDialled(): void; otherwise: ReactNode };

/** Contacts that match what is being dialled, over whatever the screen otherwise shows. */
export function DialSuggestions({ typed, onDialled, otherwise }: Props) {
  const { dial } = useCallActions();
  const backgroundColor = usePalette().surface;
  const contacts = useContactSearch(typed.length >= 3 ? typed : '')?.rows.slice(0, MOST_SUGGESTED) ?? [];
  const suggestions = contacts.flatMap(({ name, phones }) => phones.map((number) => ({ name, number })));
  return (
    <>
      <Column grow aria-hidden={suggestions.length > 0}>
        {otherwise}
      </Column>
      {suggestions.length > 0 && (
        <ScrollView keyboardShouldPersistTaps="handled" style={[StyleSheet.absoluteFill, { backgroundColor }]}>
          {suggestions.map(({ name, number }) => (
            <ListItem
              key={number}
              oneLine
              title={name}
              detail={showNumber(number)}
              leading={<Avatar name={name} size={40} />}
              onPress={async () => (await dial(number)) && onDialled()}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}
