import { useNavigation } from '@react-navigation/native';
import { isEngaged } from '../calls/call';
import { StatusDot, STATUSES } from '../components/StatusDot';
import { CHOSEN_STATUSES, type ChosenStatus } from '../domain/agent';
import { useAccount, useAgent, useChosenStatus, usePreferences, useWorkspace } from '../hooks/useAccount';
import { useCalls } from '../hooks/useCalls';
import { usePermissions } from '../hooks/useDevice';
import { useReachability } from '../hooks/useReachability';
import { useCountUnsent } from '../hooks/useUnsent';
import { counted } from '../lib/format';
import {
  Avatar,
  Banner,
  BellIcon,
  Button,
  Card,
  Chevron,
  ChoiceItem,
  Column,
  EyeIcon,
  ListItem,
  LogOutIcon,
  MessageSquareIcon,
  Page,
  PageScroll,
  PhoneMissedIcon,
  RadioTowerIcon,
  Segments,
  SwitchItem,
  useConfirm,
  ZapIcon,
} from '../ui';

const STATUS_EFFECTS: Record<ChosenStatus, string> = {
  available: 'All calls, and alerts for new customers',
  busy: 'Only calls to your extension',
  away: 'All calls. Overdue chats go back to the team.',
  offline: 'Only calls to your extension. Overdue chats go back to the team.',
};

const OUTPUTS = [
  { value: 'earpiece' as const, label: 'Earpiece' },
  { value: 'speaker' as const, label: 'Speaker' },
];

export function ProfileScreen() {
  const navigation = useNavigation();
  const { displayName, extension, isSupervisor } = useAgent();
  const workspace = useWorkspace();
  const [chosen, choose] = useChosenStatus();
  const [preferences, change] = usePreferences();
  const { notifications, fix } = usePermissions();
  const isOnCall = useCalls().some(isEngaged);
  const problems = useReachability().filter(({ isOk }) => !isOk).length;
  const account = useAccount();
  const countUnsent = useCountUnsent();
  const confirm = useConfirm();

  async function signOut() {
    const unsent = await countUnsent();
    const losses = [
      isOnCall && 'Your call will end.',
      unsent > 0 && `${counted(unsent, 'unsent item')} will be deleted from this phone.`,
    ];
    const body = losses.filter(Boolean).join(' ');
    if (!body || (await confirm({ title: 'Sign out?', body, yes: 'Sign out anyway' }))) await account.signOut();
  }

  const toggle = (name: 'messageAlerts' | 'missedCallAlerts' | 'showPreviews') => ({
    on: preferences[name],
    onPress: () => change({ [name]: !preferences[name] }),
  });

  return (
    <Page title="Profile">
      {notifications && notifications !== 'granted' && (
        <Banner
          icon={BellIcon}
          text="You may miss calls"
          actions={[{ label: 'Allow notifications', onPress: () => fix('notifications') }]}
        />
      )}
      <PageScroll>
        <Card list>
          <ListItem
            title={displayName}
            detail={`${isSupervisor ? 'Supervisor' : 'Agent'} at ${workspace.name} · Extension ${extension}`}
            leading={
              <Avatar name={displayName} size={40} badge={<StatusDot status={isOnCall ? 'onCall' : chosen} />} />
            }
          />
          <ListItem
            icon={RadioTowerIcon}
            tone={problems > 0 ? 'warning' : 'success'}
            title="Can I be reached?"
            detail={problems > 0 ? `${counted(problems, 'thing')} to fix` : 'Yes, everything is ready'}
            trailing={<Chevron />}
            onPress={() => navigation.navigate('Reachability')}
          />
          <ListItem
            icon={ZapIcon}
            title="Quick replies"
            trailing={<Chevron />}
            onPress={() => navigation.navigate('QuickReplies')}
          />
        </Card>

        <Card list title={isOnCall ? 'Status after this call' : 'Status'}>
          <Column role="radiogroup" aria-label="Status">
            {CHOSEN_STATUSES.map((status) => (
              <ChoiceItem
                key={status}
                title={STATUSES[status].label}
                detail={STATUS_EFFECTS[status]}
                leading={<StatusDot status={status} />}
                on={status === chosen}
                onPress={() => choose(status)}
              />
            ))}
          </Column>
        </Card>

        <Card list title="Notifications">
          <SwitchItem icon={MessageSquareIcon} title="New messages" {...toggle('messageAlerts')} />
          <SwitchItem icon={PhoneMissedIcon} title="Missed calls" {...toggle('missedCallAlerts')} />
          <SwitchItem
            icon={EyeIcon}
            title="Show message text"
            detail="Also on the lock screen"
            {...toggle('showPreviews')}
          />
        </Card>

        <Card title="Default audio output">
          <Segments
            label="Default audio output"
            options={OUTPUTS}
            value={preferences.audioOutput}
            onChange={(audioOutput) => change({ audioOutput })}
          />
        </Card>

        <Button label="Sign out" icon={LogOutIcon} variant="tinted" tone="danger" onPress={signOut} />
      </PageScroll>
    </Page>
  );
}
