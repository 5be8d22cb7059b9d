import { MoveFishSheet, MoveTankSheet, RelabelSheet } from '@/features/tanks';

import type { SheetFix } from '../services/itemDescription';
import { ExcessRemovalSheet } from './ExcessRemovalSheet';

export function FixSheet({ fix, onClose }: { fix: SheetFix; onClose: () => void }) {
  switch (fix.sheet) {
    case 'excessRemoval':
      return <ExcessRemovalSheet location={fix.location} onClose={onClose} />;
    case 'moveFish':
      return <MoveFishSheet location={fix.location} onClose={onClose} />;
    case 'moveTank':
      return <MoveTankSheet tank={fix.tank} onClose={onClose} />;
    case 'relabel':
      return <RelabelSheet tank={fix.tank} onClose={onClose} />;
  }
}
