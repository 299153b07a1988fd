import type { Colleague } from '../hooks/useColleagues';
import { Avatar, ListItem, type ListItemProps } from '../ui';
import { StatusDot, STATUSES } from './StatusDot';

type Props = Partial<ListItemProps> & { colleague: Colleague };

export function ColleagueItem({ colleague: { displayName, status }, detail, ...item }: Props) {
  return (
    <ListItem
      {...item}
      oneLine
      title={displayName}
      detail={[status && STATUSES[status].label, detail].filter(Boolean).join(' · ')}
      leading={<Avatar name={displayName} size={40} badge={status && <StatusDot status={status} />} />}
    />
  );
}
