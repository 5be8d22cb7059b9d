import type { ErrorMessages } from '@/components/form';

export const LAB_ERROR_MESSAGES: ErrorMessages<'unknownTimeZone'> = {
  unknownTimeZone: { message: 'This device does not know that time zone. Choose a nearby one.' },
};
