import { MAIL_RELAY_PORT } from '../../dev/ports';

const MESSAGE_TEXT = 'Low water at the fuel dock came about 40 minutes after the table said.';

const EARLIER_MESSAGES = [
  { category: 'wrongData', text: MESSAGE_TEXT, stationId: '9449880' },
  { category: 'problem', text: 'The map stays blank after I zoom out.', rejected: true },
  { category: 'idea', text: 'A widget with the next slack would help. '.repeat(6), sent: true },
].map((message, index) => ({
  id: `3b241101-e2bb-4255-8caf-4136c566a96${index}`,
  createdAt: `2026-07-1${7 - index}T15:00:00.000Z`,
  stationId: null,
  appVersion: '1.0.0',
  platform: 'ios',
  sent: false,
  rejected: false,
  ...message,
}));

function fillMessage(page, text) {
  return page.getByRole('textbox', { name: 'Message' }).fill(text);
}

/** Answers for the relay, whose rate limit a run over every theme and size would exceed. */
function createDeliveryState(name, status, title) {
  return {
    name,
    path: '/feedback',
    prepare: async (page) => {
      await page.route(`http://localhost:${MAIL_RELAY_PORT}/feedback`, (route) =>
        route.fulfill({ status, json: { id: route.request().postDataJSON().id } }),
      );
      await fillMessage(page, MESSAGE_TEXT);
      await page.getByRole('button', { name: 'Send', exact: true }).click();
      await page.getByRole('heading', { name: title }).waitFor();
    },
  };
}

export const STATES = [
  {
    name: 'feedback-empty',
    path: '/feedback',
    prepare: (page) => page.getByText('0 / 2,000').waitFor(),
  },
  {
    name: 'feedback-station',
    path: '/feedback?stationId=9449880',
    prepare: (page) => fillMessage(page, MESSAGE_TEXT),
  },
  {
    name: 'feedback-too-long',
    path: '/feedback',
    prepare: async (page) => {
      await fillMessage(page, `${MESSAGE_TEXT} `.repeat(30));
      await page.getByText('up to 2,000 characters').waitFor();
    },
  },
  {
    name: 'feedback-messages',
    path: '/feedback',
    options: { dev: { isOffline: true }, documents: { 'fairtide:feedback': EARLIER_MESSAGES } },
    prepare: (page) => page.getByText('Sent', { exact: true }).scrollIntoViewIfNeeded(),
  },
  createDeliveryState('feedback-sent', 200, 'Message sent'),
  createDeliveryState('feedback-waiting', 503, 'Saved and waiting to send'),
  createDeliveryState('feedback-rejected', 400, 'Message not accepted'),
  {
    name: 'crash-recovery',
    path: '/feedback',
    options: { dev: { isOffline: true } },
    prepare: async (page) => {
      // The character counter calls toLocaleString while it renders.
      await page.evaluate('Number.prototype.toLocaleString = undefined');
      await fillMessage(page, MESSAGE_TEXT);
      await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
    },
  },
];
