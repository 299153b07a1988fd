import { useState } from 'react';
import type { Attachment, useComposer } from '../../hooks/useComposer';
import { FileTextIcon, IconButton, ImageIcon, ListItem, MicIcon, PaperclipIcon, Sheet } from '../../ui';
import { AttachmentPreview } from './AttachmentPreview';

type Props = { composer: ReturnType<typeof useComposer>; onRecord(): void };

export function AttachButton({ composer, onRecord }: Props) {
  const [isOpen, setOpen] = useState(false);
  const [picked, setPicked] = useState<Attachment | null>(null);

  async function attach(source: 'photo' | 'file') {
    setOpen(false);
    setPicked((await composer.pick(source)) ?? null);
  }

  function finish({ content, bytes, discard }: Attachment, isWanted: boolean) {
    if (isWanted) void composer.send(content, bytes);
    setPicked(null);
    discard();
  }

  function record() {
    setOpen(false);
    onRecord();
  }

  return (
    <>
      <IconButton icon={PaperclipIcon} label="Attach" onPress={() => setOpen(true)} />
      {picked && (
        <AttachmentPreview
          attachment={picked}
          onSend={() => finish(picked, true)}
          onClose={() => finish(picked, false)}
        />
      )}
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
