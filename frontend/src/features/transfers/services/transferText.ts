import type { Transfer } from '@tankside/domain/model';
import type { TransferLineErrorCode } from '@tankside/domain/transfers';

import type { ErrorMessages } from '@/components/form';
import type { PillProps } from '@/components/ui';

export const DIRECTIONS = {
  import: {
    label: 'Import',
    icon: 'arrow-down',
    tone: 'success',
    institutionLabel: 'Sending institution',
    dateLabel: 'Arrival date',
    completedLabel: 'Received',
    completeLabel: 'Mark as received',
    completeRoute: 'ReceiveImport',
  },
  export: {
    label: 'Export',
    icon: 'arrow-up',
    tone: 'info',
    institutionLabel: 'Receiving institution',
    dateLabel: 'Shipping date',
    completedLabel: 'Shipped',
    completeLabel: 'Mark as shipped',
    completeRoute: 'ShipExport',
  },
} as const;

export const STATE_PILLS: Record<Transfer['state'], Required<PillProps>> = {
  pending: { label: 'Pending', tone: 'warning', icon: 'time' },
  completed: { label: 'Completed', tone: 'success', icon: 'checkmark-circle' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close-circle' },
};

export const LINE_ERROR_MESSAGES: ErrorMessages<TransferLineErrorCode> = {
  linesIncomplete: { message: 'This transfer does not list its stocks. Edit it first.' },
  stockListedTwice: { message: 'One stock is listed twice.' },
  countExceedsStock: {
    message: 'A stock has fewer fish than this export lists. Edit the export first.',
  },
};
