import { parseConfig } from './config';

const environment = {
  SMTP_URL: 'smtps://relay:secret@mail.fairtide.test',
  MAIL_FROM: 'relay@fairtide.test',
  MAIL_TO: 'team@fairtide.test',
  PORT: '8080',
};

it('reads the required variables and trusts no proxy', () => {
  expect(parseConfig(environment)).toEqual({
    smtpUrl: 'smtps://relay:secret@mail.fairtide.test',
    sender: 'relay@fairtide.test',
    recipient: 'team@fairtide.test',
    port: 8080,
    trustedProxyCount: 0,
  });
});

it('names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(
    'SMTP_URL is not set; MAIL_FROM is not set; MAIL_TO is not set; PORT is not set.',
  );
});

it('treats a blank variable as missing', () => {
  expect(() => parseConfig({ ...environment, PORT: ' ' })).toThrow('PORT is not set');
});

it.each([
  ['SMTP_URL', 'https://mail.fairtide.test', 'must be an smtp:// or smtps:// URL'],
  ['MAIL_TO', 'team', 'must be an email address'],
  ['PORT', '70000', 'must be an integer from 0 to 65535'],
  ['TRUSTED_PROXY_COUNT', 'true', 'must be an integer from 0 to 10'],
])('refuses %s=%s', (name, value, expected) => {
  expect(() => parseConfig({ ...environment, [name]: value })).toThrow(`${name} ${expected}`);
});

it('omits the password of an invalid SMTP_URL from the error', () => {
  expect(() => parseConfig({ ...environment, SMTP_URL: 'imap://relay:secret@mail.test' })).toThrow(
    new Error('SMTP_URL must be an smtp:// or smtps:// URL. See docs/relay.md.'),
  );
});
