import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { wasMissedByAgent, type CallRecord } from '../../domain/callRecord';
import { isOutsideNumber, showNumber } from '../../domain/phoneNumber';
import { memberAt } from '../../domain/workspace';
import { useTeam } from '../../hooks/useAccount';
import { useCallActions } from '../../hooks/useCalls';
import { IconButton, InfoIcon, ListItem, UserPlusIcon } from '../../ui';
import { When } from '../When';
import { describeCall } from './describeCall';

export const RecentCallRow = memo(function RecentCallRow({ record }: { record: CallRecord }) {
  const { number, contactId, contactName, startedAt } = record;
  const navigation = useNavigation();
  const { dial } = useCallActions();
  const colleague = memberAt(useTeam(), number);
  const { label, icon, tone } = describeCall(record);
  const name = contactName ?? colleague?.displayName ?? showNumber(number);

  const action = contactId ? (
    <IconButton
      icon={InfoIcon}
      label="View contact"
      onPress={() => navigation.navigate('Contact', { id: contactId })}
    />
  ) : (
    isOutsideNumber(number) && (
      <IconButton
        icon={UserPlusIcon}
        label="Save as contact"
        ink="accent"
        onPress={() => navigation.navigate('Contact', { number })}
      />
    )
  );

  return (
    <ListItem
      oneLine
      icon={icon}
      tone={tone}
      title={name}
      ink={wasMissedByAgent(record) ? 'danger' : 'text'}
      detail={label}
      trailing={<When at={startedAt} />}
      actions={action}
      onPress={number ? () => dial(number) : undefined}
    />
  );
});
