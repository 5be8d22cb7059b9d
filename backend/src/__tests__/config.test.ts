import { parseConfig } from '../config';

const DATABASE_URL = 'postgres://localhost/tankside';

it('has no default database', () => {
  expect(() => parseConfig({})).toThrow('DATABASE_URL');
});

it('listens on loopback by default', () => {
  expect(parseConfig({ DATABASE_URL }).HOST).toBe('127.0.0.1');
});

it('treats an empty variable as unset', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '' }).PORT).toBe(3000);
});

it('requires a sender with an SMTP server', () => {
  expect(() => parseConfig({ DATABASE_URL, SMTP_URL: 'smtp://localhost' })).toThrow('MAIL_FROM');
});

it('does not repeat an invalid value, which can hold a password', () => {
  const parseInvalidConfig = () =>
    parseConfig({ DATABASE_URL: 'mysql://user:s3cret@localhost/db' });

  expect(parseInvalidConfig).toThrow('DATABASE_URL');
  expect(parseInvalidConfig).not.toThrow('s3cret');
});
