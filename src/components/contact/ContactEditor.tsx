import { useMemo } from 'react';
import { contactForm, mayEditContact, type Contact } from '../../domain/contact';
import { MAX_PHONES } from '../../domain/limits';
import { memberName } from '../../domain/workspace';
import { useAgent, useTeam, useWorkspace } from '../../hooks/useAccount';
import { useContactActions } from '../../hooks/useContacts';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { Button, Card, Field, IconButton, PlusIcon, Text } from '../../ui';

type Props = { contact?: Contact; number?: string };

export function ContactEditor({ contact, number = '' }: Props) {
  const agent = useAgent();
  const team = useTeam();
  const { defaultCountry } = useWorkspace();
  const actions = useContactActions();
  const form = useForm(
    useMemo(() => contactForm(defaultCountry), [defaultCountry]),
    {
      name: contact?.name ?? '',
      phones: contact?.phones.length ? contact.phones : [number],
      email: contact?.email ?? '',
      notes: contact?.notes ?? '',
    },
  );
  const { phones } = form.values;
  const readOnly = contact !== undefined && !mayEditContact(contact, agent);

  const { isSaving, saveAndLeave } = useLeaveGuard(form.isDirty);

  function save() {
    const draft = form.submit();
    if (draft) void saveAndLeave(() => actions.save(contact, draft));
  }

  const addNumber = !readOnly && phones.length < MAX_PHONES && (
    <IconButton
      icon={PlusIcon}
      label="Add another number"
      ink="accent"
      onPress={() => form.change({ phones: [...phones, ''] })}
    />
  );

  return (
    <Card>
      <Field label="Name" readOnly={readOnly} autoCapitalize="words" {...form.field('name')} />
      {phones.map((phone, index) => (
        <Field
          key={index}
          label={index === 0 ? 'Phone' : `Phone ${index + 1}`}
          inputMode="tel"
          readOnly={readOnly}
          value={phone}
          error={form.errorAt(`phones.${index}`)}
          onChangeText={(typed) => form.change({ phones: phones.map((old, at) => (at === index ? typed : old)) })}
          trailing={index === phones.length - 1 && addNumber}
        />
      ))}
      <Field
        label="E-mail"
        inputMode="email"
        readOnly={readOnly}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('email')}
      />
      <Field label="Notes" multiline readOnly={readOnly} {...form.field('notes')} />
      {readOnly ? (
        <Text variant="caption" ink="secondary">
          Only {memberName(team, contact.createdBy)} or a supervisor can change this contact.
        </Text>
      ) : (
        <Button large label="Save" busy={isSaving} disabled={contact && !form.isDirty} onPress={save} />
      )}
    </Card>
  );
}
