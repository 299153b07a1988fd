import { MINUTE } from '../domain/limits';
import { useNow } from '../hooks/useNow';
import { shortTime } from '../lib/format';
import { Text } from '../ui';

export function When({ at, isNew }: { at: number; isNew?: boolean }) {
  return (
    <Text variant={isNew ? 'label' : 'small'} ink={isNew ? 'accent' : 'secondary'}>
      {shortTime(at, useNow(MINUTE))}
    </Text>
  );
}
