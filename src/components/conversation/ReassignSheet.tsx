import type { Conversation } from '../../domain/conversation';
import { useColleagues } from '../../hooks/useColleagues';
import { useChangeConversation } from '../../hooks/useConversation';
import { Sheet, Tag } from '../../ui';
import { ColleagueItem } from '../ColleagueItem';

export function ReassignSheet({ conversation, onClose }: { conversation: Conversation; onClose(): void }) {
  const change = useChangeConversation(conversation);

  function reassign(assigneeId: string) {
    onClose();
    void change({ type: 'reassign', assigneeId });
  }

  return (
    <Sheet title="Reassign" onClose={onClose}>
      {useColleagues().map((colleague) => (
        <ColleagueItem
          key={colleague.id}
          colleague={colleague}
          trailing={colleague.id === conversation.assigneeId && <Tag label="Assignee" tone="accent" />}
          onPress={() => reassign(colleague.id)}
        />
      ))}
    </Sheet>
  );
}
