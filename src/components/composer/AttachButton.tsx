import { useState } from 'react';
import type { useComposer } from '../../hooks/useComposer';
import { FileTextIcon, IconButton, ImageIcon, ListItem, MicIcon, PaperclipIcon, Sheet } from '../../ui';

type Props = { composer: ReturnType<typeof useComposer>; onRecord(): void };

export function AttachButton({ composer, onRecord }: Props) {
  const [isOpen, setOpen] = useState(false);

  async function attach(source: 'photo' | 'file') {
    setOpen(false);
    const picked = await composer.pick(source);
    if (picked) await composer.send(picked.content, picked.bytes);
  }

  function record() {
    setOpen(false);
    onRecord();
  }

  return (
    <>
      <IconButton icon={PaperclipIcon} label="Attach" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Send" onClose={() => setOpen(false)}>
          <ListItem icon={ImageIcon} title="Photo" detail="Up to 5 MB" onPress={() => attach('photo')} />
          <ListItem icon={FileTextIcon} title="File" detail="Up to 5 MB" onPress={() => attach('file')} />
          <ListItem icon={MicIcon} title="Voice message" detail="Record without holding" onPress={record} />
        </Sheet>
      )}
    </>
  );
}
