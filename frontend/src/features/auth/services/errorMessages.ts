import { REQUEST_ERROR_MESSAGES, type ErrorMessages } from '@/components/form';
import type { SignInErrorCode } from '@/store';

export const SIGN_IN_ERROR_MESSAGES: ErrorMessages<SignInErrorCode> = {
  ...REQUEST_ERROR_MESSAGES,
  notFound: { field: 'serverAddress', message: 'There is no lab server at this address' },
  invalidServerAddress: {
    field: 'serverAddress',
    message: 'Enter an address such as fish.example.edu',
  },
  insecureServerAddress: { field: 'serverAddress', message: 'Use an https:// address' },
};
