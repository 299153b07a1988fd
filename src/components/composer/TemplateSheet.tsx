import { useState } from 'react';
import { countBlanks, fillBlanks, templateForm } from '../../domain/channel';
import type { MessageContent } from '../../domain/message';
import type { Template } from '../../domain/workspace';
import { useForm } from '../../hooks/useForm';
import { Button, Card, Field, LayoutTemplateIcon, ListItem, Sheet, Text } from '../../ui';

type Send = (content: MessageContent) => void;

const titleOf = ({ name, language }: Template) =>
  `${name.replaceAll('_', ' ').replace(/^./, (first) => first.toUpperCase())} (${language})`;

function Blanks({ template: { name, language, text }, onSend }: { template: Template; onSend: Send }) {
  const form = useForm(templateForm, { parameters: new Array<string>(countBlanks(text)).fill('') });
  const typed = form.values.parameters;

  function send() {
    const parameters = form.submit()?.parameters;
    if (parameters)
      onSend({ kind: 'template', text: fillBlanks(text, parameters), template: { name, language, parameters } });
  }

  return (
    <>
      <Card>
        <Text>{fillBlanks(text, typed)}</Text>
      </Card>
      {typed.map((value, index) => (
        <Field
          key={index}
          label={`Blank ${index + 1}`}
          value={value}
          error={form.errorAt(`parameters.${index}`)}
          onChangeText={(next) => form.change({ parameters: typed.map((old, at) => (at === index ? next : old)) })}
        />
      ))}
      <Button large label="Send template" onPress={send} />
    </>
  );
}

export function TemplateSheet({
  templates,
  onSend,
  onClose,
}: {
  templates: Template[];
  onSend: Send;
  onClose(): void;
}) {
  const [chosen, setChosen] = useState<Template>();

  function send(content: MessageContent) {
    onClose();
    onSend(content);
  }

  return (
    <Sheet title={chosen ? titleOf(chosen) : 'Approved templates'} padded={Boolean(chosen)} onClose={onClose}>
      {chosen ? (
        <Blanks template={chosen} onSend={send} />
      ) : (
        templates.map((template) => (
          <ListItem
            key={titleOf(template)}
            icon={LayoutTemplateIcon}
            title={titleOf(template)}
            detail={template.text}
            onPress={() => setChosen(template)}
          />
        ))
      )}
    </Sheet>
  );
}
