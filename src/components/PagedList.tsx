import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { Listing } from '../hooks/useLive';
import { SearchIcon, type NoticeProps } from '../ui';
import { ListState } from './ListState';

export const NO_MATCHES: NoticeProps = {
  icon: SearchIcon,
  title: 'No matches',
  hint: 'Try the start of a name, or at least three digits of a number.',
};

// New rows belong in view at the top. Holding the position would hide them above it.
const FROM_THE_TOP = { disabled: true };
const keyOf = ({ id }: { id: string }) => id;

type Props<T> = Pick<FlashListProps<T>, 'renderItem' | 'ListHeaderComponent'> & {
  listing: Listing<T>;
  empty: NoticeProps;
};

export function PagedList<T extends { id: string }>({ listing, empty, ...list }: Props<T>) {
  return (
    <FlashList
      {...list}
      data={listing.rows}
      keyExtractor={keyOf}
      onEndReached={listing.more}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
      ListEmptyComponent={<ListState status={listing.status} retry={listing.retry} empty={empty} />}
    />
  );
}
