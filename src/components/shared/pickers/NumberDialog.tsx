import type { ReactNode } from 'react';

import { useViewport } from '@/hooks/shared/useViewport';

import { COLUMNS } from '../grid/gridShapes';
import { HundredGrid } from '../grid/HundredGrid';
import { PictureCard } from '../layout/Card';
import { Dialog } from '../layout/Dialog';
import { Slot } from '../layout/Slot';

interface NumberDialogProps {
  title: string;
  current: number;
  allowed: readonly number[];
  onChoose: (n: number) => void;
  onClose: () => void;
}

export function NumberDialog({
  title,
  current,
  allowed,
  onChoose,
  onClose,
}: NumberDialogProps): ReactNode {
  const { columnWidth, height, target } = useViewport();
  const side = Math.min(columnWidth, height);
  return (
    <Dialog title={title} onClose={onClose} fill={{ width: side, height: side + target }}>
      <PictureCard testID="picker">
        <Slot>
          {(size) => (
            <HundredGrid
              pitch={Math.min(size.width, size.height) / COLUMNS}
              idPrefix="choose"
              filled={[current]}
              tone="accent"
              enabled={allowed}
              labelOf={(n) => (n === current ? `${n}, chosen` : `${n}`)}
              onPress={onChoose}
            />
          )}
        </Slot>
      </PictureCard>
    </Dialog>
  );
}
