import { useObservable } from '../../src/hooks/useObservable';
import { handset } from '../standIns/handset';
import { NotificationList } from './SystemScreen';

const toggled = <T,>(list: T[], item: T) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

export function Check({ label, on, onChange }: { label: string; on: boolean; onChange(): void }) {
  return (
    <label className="check">
      <input type="checkbox" checked={on} onChange={onChange} /> {label}
    </label>
  );
}

const ACCESSORIES = [
  ['bluetooth', 'Bluetooth headset'],
  ['headset', 'Wired headset'],
] as const;

const PERMISSIONS = [
  ['microphone', 'Refuse the microphone'],
  ['notifications', 'Refuse notifications'],
  ['callingAccount', 'Turn off the calling account'],
] as const;

export function HandsetPanel() {
  const { screen, accessories, atEar, refused, route, tone, opened } = useObservable(handset);
  return (
    <section>
      <h2>The agent’s phone</h2>
      <div className="row">
        <button onClick={() => handset.set({ screen: 'locked' })}>Lock the phone</button>
        <button onClick={() => handset.set({ screen: 'home' })}>Send to the background</button>
      </div>
      {ACCESSORIES.map(([kind, label]) => (
        <Check
          key={kind}
          label={label}
          on={accessories.includes(kind)}
          onChange={() => handset.set({ accessories: toggled(accessories, kind) })}
        />
      ))}
      <Check label="Held to the ear" on={atEar} onChange={() => handset.set({ atEar: !atEar })} />
      {PERMISSIONS.map(([kind, label]) => (
        <Check
          key={kind}
          label={label}
          on={refused.includes(kind)}
          onChange={() => handset.set({ refused: toggled(refused, kind) })}
        />
      ))}
      <small>
        Sound goes to: {route ?? 'no call'} · Tone: {tone ?? 'none'} · Last opened: {opened || 'nothing'}
      </small>
      {screen === 'app' && <NotificationList />}
    </section>
  );
}
