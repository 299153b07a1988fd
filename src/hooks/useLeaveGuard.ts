import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useConfirm } from '../ui';

/** For a form screen: asks before typed text is left behind, and leaves once a save stands. */
export function useLeaveGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [isSaving, setSaving] = useState(false);

  usePreventRemove(isDirty && !isSaving, async ({ data }) => {
    const question = { title: 'Discard your changes?', body: 'They have not been saved.', yes: 'Discard' };
    if (await confirm(question)) navigation.dispatch(data.action);
  });

  async function saveAndLeave(save: () => Promise<boolean>) {
    setSaving(true);
    if (!(await save())) setSaving(false);
    else if (navigation.isFocused()) navigation.goBack();
  }
  return { isSaving, saveAndLeave };
}
