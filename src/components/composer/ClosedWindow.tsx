import { useState } from 'react';
import type { MessageContent } from '../../domain/message';
import { useTeam } from '../../hooks/useAccount';
import { useCallActions } from '../../hooks/useCalls';
import type { Customer } from '../../hooks/useConversation';
import { Button, PhoneIcon } from '../../ui';
import { ChannelSheet } from '../contact/ChannelSheet';
import { Obstacle } from './Obstacle';
import { TemplateSheet } from './TemplateSheet';

type Props = { customer: Customer; onSend(content: MessageContent): void; onNote(): void };

export function ClosedWindow({ customer: { contact, number }, onSend, onNote }: Props) {
  const { templates } = useTeam();
  const { dial } = useCallActions();
  const [sheet, setSheet] = useState<'templates' | 'channels' | null>(null);
  const close = () => setSheet(null);
  const hasTemplates = templates.length > 0;
  const advice = hasTemplates ? 'Only an approved template can be sent.' : 'Reach the customer another way.';

  return (
    <Obstacle text={`WhatsApp’s 24-hour window is closed. ${advice}`} onNote={onNote}>
      {hasTemplates && <Button label="Choose a template" onPress={() => setSheet('templates')} />}
      {!hasTemplates && number && <Button label="Call" icon={PhoneIcon} onPress={() => dial(number)} />}
      {!hasTemplates && contact && (
        <Button label="Other channels" variant="tinted" onPress={() => setSheet('channels')} />
      )}
      {sheet === 'templates' && <TemplateSheet templates={templates} onSend={onSend} onClose={close} />}
      {sheet === 'channels' && contact && <ChannelSheet contact={contact} except="whatsapp" onClose={close} />}
    </Obstacle>
  );
}
