import { quickReplyForm } from '../domain/quickReply';
import { useForm } from '../hooks/useForm';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useQuickReplies } from '../hooks/useQuickReplies';
import type { RouteProps } from '../navigation/routes';
import { Button, Card, Field, Page, PageScroll, Text, Trash2Icon, useConfirm } from '../ui';

export function QuickReplyScreen({ route, navigation }: RouteProps<'QuickReply'>) {
  const { reply } = route.params;
  const quickReplies = useQuickReplies();
  const confirm = useConfirm();
  const form = useForm(quickReplyForm, { shortcut: reply?.shortcut ?? '', text: reply?.text ?? '' });
  const { isSaving, saveAndLeave } = useLeaveGuard(form.isDirty);

  function save() {
    const draft = form.submit();
    if (draft) void saveAndLeave(() => quickReplies.save(draft, reply?.id));
  }

  async function remove(id: string) {
    const question = {
      title: 'Delete this quick reply?',
      body: 'Your team will no longer be able to use it.',
      yes: 'Delete',
    };
    if (await confirm(question)) await saveAndLeave(() => quickReplies.remove(id));
  }

  return (
    <Page title={reply ? 'Edit quick reply' : 'New quick reply'} onBack={navigation.goBack}>
      <PageScroll>
        <Card>
          <Field
            label="Shortcut"
            placeholder="thanks"
            autoCapitalize="none"
            autoCorrect={false}
            {...form.field('shortcut')}
          />
          <Field label="Reply text" multiline {...form.field('text')} />
          <Text variant="caption" ink="secondary">
            {'Write {name} where the customer’s first name should go.'}
          </Text>
          <Button large label="Save" busy={isSaving} onPress={save} />
        </Card>
        {reply && (
          <Button
            label="Delete quick reply"
            icon={Trash2Icon}
            variant="tinted"
            tone="danger"
            onPress={() => remove(reply.id)}
          />
        )}
      </PageScroll>
    </Page>
  );
}
