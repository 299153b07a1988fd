import { useEffect, useState } from 'react';
import { CHANNEL_NAMES, type Channel } from '../../src/domain/channel';
import { mediaKind } from '../../src/domain/media';
import { PANEL_URL } from '../addresses';
import demo from '../demo.json';
import type { CustomerLine, CustomerView } from '../server/customerRoutes';
import { Check } from './HandsetPanel';

const ADDRESSES: Record<Channel, string> = {
  whatsapp: '+14155550199',
  sms: '+14155550199',
  webchat: 'visitor-sam',
  email: 'sam.porter@example.com',
  social: '@samporter',
};

function toMedia(file: File) {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => {
      const base64 = String(reader.result).split(',').at(-1);
      resolve({ mimeType: file.type || 'application/octet-stream', fileName: file.name, base64 });
    };
    reader.readAsDataURL(file);
  });
}

function Line({ line: { text, media, isReply, channel, address } }: { line: CustomerLine }) {
  const source = media ? `data:${media.mimeType};base64,${media.base64}` : undefined;
  const kind = media && mediaKind(media.mimeType);
  return (
    <div className={isReply ? 'line reply' : 'line'}>
      <small>
        {CHANNEL_NAMES[channel]} {isReply ? 'to' : 'from'} {address}
      </small>
      {kind === 'audio' && <audio controls src={source} />}
      {kind === 'image' && <img alt="" src={source} />}
      {kind === 'file' && (
        <a download={media?.fileName} href={source}>
          {media?.fileName}
        </a>
      )}
      {text}
    </div>
  );
}

export function CustomerPanel() {
  const [view, setView] = useState<CustomerView>();
  const [workspace, setWorkspace] = useState(demo.workspaces[0]);
  const [channel, setChannel] = useState<Channel>('whatsapp');
  const [problem, setProblem] = useState('');
  const [from, setFrom] = useState({ name: 'Sam Porter', address: ADDRESSES.whatsapp });
  const [call, setCall] = useState({ from: ADDRESSES.sms, to: 'queue' });

  useEffect(() => {
    const stream = new EventSource(`${PANEL_URL}/customer`);
    stream.onmessage = ({ data }) => setView(JSON.parse(data));
    return () => stream.close();
  }, []);

  async function post(path: string, fields: object) {
    const body = JSON.stringify({ workspaceId: workspace?.id, ...fields });
    const response = await fetch(`${PANEL_URL}/customer/${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body,
    });
    setProblem(response.ok ? '' : await response.text());
  }

  async function write(form: HTMLFormElement) {
    const file = form.attachment.files[0];
    const text = form.message.value;
    form.reset();
    await post('write', { channel, from, text, media: file && (await toMedia(file)) });
  }

  function switchChannel(next: Channel) {
    setChannel(next);
    setFrom({ ...from, address: ADDRESSES[next] });
  }

  return (
    <section>
      <h2>Play the customer</h2>
      <div className="row">
        <select aria-label="Company" onChange={({ target }) => setWorkspace(demo.workspaces[target.selectedIndex])}>
          {demo.workspaces.map(({ id, name }) => (
            <option key={id}>{name}</option>
          ))}
        </select>
        <select aria-label="Channel" value={channel} onChange={({ target }) => switchChannel(target.value as Channel)}>
          {Object.entries(CHANNEL_NAMES).map(([value, name]) => (
            <option key={value} value={value}>
              {name}
            </option>
          ))}
        </select>
      </div>
      <div className="row">
        <input
          aria-label="Customer"
          value={from.name}
          onChange={({ target }) => setFrom({ ...from, name: target.value })}
        />
        <input
          aria-label="Handle"
          value={from.address}
          onChange={({ target }) => setFrom({ ...from, address: target.value })}
        />
      </div>
      <div className="lines" role="log">
        {view?.lines
          .map((line, index) => line.workspaceId === workspace?.id && <Line key={index} line={line} />)
          .reverse()}
      </div>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          void write(event.currentTarget);
        }}
      >
        <div className="row">
          <input name="message" aria-label="Customer's text" placeholder="Write to the company" autoComplete="off" />
          <button className="main">Write</button>
        </div>
        <input name="attachment" aria-label="Customer's attachment" type="file" />
      </form>
      {problem && <p role="alert">{problem}</p>}

      <h3>Their phone · {view?.phone ?? 'needs the SIP programs'}</h3>
      <div className="row">
        <input
          aria-label="Caller ID"
          placeholder="Withheld"
          value={call.from}
          onChange={({ target }) => setCall({ ...call, from: target.value })}
        />
        <select
          aria-label="Whom to ring"
          value={call.to}
          onChange={({ target }) => setCall({ ...call, to: target.value })}
        >
          <option value="queue">The queue</option>
          {workspace?.agents.map(({ extension, name }) => (
            <option key={extension} value={extension}>
              {extension} {name}
            </option>
          ))}
        </select>
      </div>
      <div className="row">
        <button
          className="go"
          disabled={view?.phone !== 'idle'}
          onClick={() => post('phone', { action: 'call', ...call })}
        >
          Call in
        </button>
        <button disabled={view?.phone !== 'ringing'} onClick={() => post('phone', { action: 'answer' })}>
          Pick up
        </button>
        <button
          className="stop"
          disabled={!view?.phone || view.phone === 'idle'}
          onClick={() => post('phone', { action: 'hangUp' })}
        >
          Put down
        </button>
      </div>
      <Check
        label="Picks up after two seconds, and hums a tone"
        on={view?.picksUp ?? true}
        onChange={() => post('phone', { action: 'picksUp', picksUp: !view?.picksUp })}
      />
    </section>
  );
}
