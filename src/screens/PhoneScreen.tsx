import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList } from '../components/PagedList';
import { CallBacks } from '../components/phone/CallBacks';
import { DialPanel } from '../components/phone/DialPanel';
import { DialSuggestions } from '../components/phone/DialSuggestions';
import { LineBanner } from '../components/phone/LineBanner';
import { RecentCallRow } from '../components/phone/RecentCallRow';
import type { CallRecord } from '../domain/callRecord';
import { useAgent } from '../hooks/useAccount';
import { useRecentCalls, useSeeingMissedCalls } from '../hooks/useCallHistory';
import { useLine } from '../hooks/useCalls';
import { useOnline } from '../hooks/useDevice';
import { space } from '../theme';
import { Button, Column, Grid3x3Icon, Page, PhoneIcon, Tag } from '../ui';

const EMPTY = { icon: PhoneIcon, title: 'No calls yet', hint: 'Dial a number, or call from a contact.' };

const renderItem = ({ item }: { item: CallRecord }) => <RecentCallRow record={item} />;

function LineTag() {
  const { state } = useLine();
  const { extension } = useAgent();
  const isOnline = useOnline();
  if (isOnline && state === 'ready') return <Tag tone="success" label={`Ready on ${extension}`} />;
  return <Tag label={isOnline && state === 'connecting' ? 'Connecting…' : 'No line'} />;
}

function RecentCalls() {
  useSeeingMissedCalls();
  return <PagedList listing={useRecentCalls()} empty={EMPTY} renderItem={renderItem} ListHeaderComponent={CallBacks} />;
}

// One element, so that typing a number does not render the list again.
const recentCalls = <RecentCalls />;

export function PhoneScreen() {
  const [typed, setTyped] = useState('');
  const [showsDialpad, setShowsDialpad] = useState(true);
  return (
    <Page title="Phone" ground="surface" actions={<LineTag />}>
      <LineBanner />
      <Column grow>
        <DialSuggestions typed={showsDialpad ? typed : ''} onDialled={() => setTyped('')} otherwise={recentCalls} />
      </Column>
      {showsDialpad ? (
        <DialPanel typed={typed} setTyped={setTyped} onHide={() => setShowsDialpad(false)} />
      ) : (
        <Button
          label="Dialpad"
          icon={Grid3x3Icon}
          variant="tinted"
          onPress={() => setShowsDialpad(true)}
          style={styles.show}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  show: { marginHorizontal: space.lg, marginVertical: space.sm },
});
