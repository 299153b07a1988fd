import type { LoadStatus } from '../hooks/useLive';
import { CircleAlertIcon, Notice, SkeletonRows, WifiOffIcon, type NoticeProps } from '../ui';

type Props = { status: LoadStatus; retry(): void; empty: NoticeProps };

/** What a screen shows in place of data that it does not have. */
export function ListState({ status, retry, empty }: Props) {
  if (status === 'ready') return <Notice {...empty} />;
  if (status === 'loading') return <SkeletonRows />;
  if (status === 'offline') {
    return (
      <Notice
        icon={WifiOffIcon}
        tone="secondary"
        title="Nothing saved here"
        hint="It will load when you are back online."
      />
    );
  }
  return (
    <Notice
      icon={CircleAlertIcon}
      tone="danger"
      title="This could not be loaded"
      hint="Try again. If it keeps failing, tell your administrator."
      action={{ label: 'Try again', onPress: retry }}
    />
  );
}
