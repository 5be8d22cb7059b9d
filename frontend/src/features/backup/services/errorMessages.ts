import { MAX_BACKUP_MEGABYTES, type RestorePreviewErrorCode } from '@/store';

export const REFUSAL_MESSAGES: Record<RestorePreviewErrorCode, { title: string; message: string }> =
  {
    notBackup: {
      title: 'This file is not a Tankside backup.',
      message: 'Choose a file made with “Save backup”.',
    },
    damaged: {
      title: 'This backup is damaged or incomplete.',
      message: 'Copy it to the device again, or choose another one.',
    },
    tooLarge: {
      title: 'This file is too large.',
      message: `A backup holds up to ${MAX_BACKUP_MEGABYTES} MB.`,
    },
    newerFormat: {
      title: 'This backup is from a newer version of Tankside.',
      message: 'Update the app, then try again.',
    },
    unreadable: {
      title: 'The file could not be read.',
      message: 'Check that it is on this device, then try again.',
    },
  };
