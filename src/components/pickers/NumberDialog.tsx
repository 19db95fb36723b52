import { type ReactNode, useMemo } from 'react';

import { useViewport } from '@/hooks/useViewport';

import { PICTURE_INSET, PictureCard } from '../Card';
import { Dialog, dialogRoom } from '../Dialog';
import { COLUMNS } from '../grid/gridShapes';
import { HundredGrid } from '../grid/HundredGrid';

interface NumberDialogProps {
  title: string;
  current: number;
  allowed: readonly number[];
  onChoose: (n: number) => void;
  onClose: () => void;
}

export function NumberDialog(props: NumberDialogProps): ReactNode {
  const { title, current, allowed, onChoose, onClose } = props;
  const { width } = dialogRoom(useViewport());
  const filled = useMemo(() => [current], [current]);
  return (
    <Dialog title={title} onClose={onClose}>
      <PictureCard>
        <HundredGrid
          pitch={(width - 2 * PICTURE_INSET) / COLUMNS}
          idPrefix="choose"
          filled={filled}
          tone="accent"
          enabled={allowed}
          labelOf={(n) => (n === current ? `${n}, chosen` : `${n}`)}
          onPress={(n) => {
            onClose();
            onChoose(n);
          }}
        />
      </PictureCard>
    </Dialog>
  );
}
