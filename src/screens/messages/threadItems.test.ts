import { COACH_ID, MEMBER_ID } from '../../../test/factories/accounts';
import { createMessage } from '../../../test/factories/messages';
import { createThreadItems } from './threadItems';

const MEMBER_VIEW = { viewerId: MEMBER_ID, memberId: MEMBER_ID, contactId: COACH_ID };

const createMessageAt = (localTime: string, overrides = {}) =>
  createMessage({ sentAt: new Date(`2027-01-${localTime}`).toISOString(), ...overrides });
const createItems = (oldestFirstMessages, unsentMessages = []) =>
  createThreadItems([...oldestFirstMessages].reverse(), unsentMessages, MEMBER_VIEW);
const listMessageItems = (messages) => createItems(messages).filter((item) => item.type === 'message');
const listCaptions = (messages) =>
  listMessageItems(messages).map(({ caption }) => caption?.replace(/\s/g, ' '));

test("starts a day at the phone's midnight", () => {
  const items = createItems([createMessageAt('10T23:59'), createMessageAt('11T00:01')]);

  expect(items.map(({ type }) => type)).toEqual(['day', 'message', 'day', 'message']);
});

test('shows the time once for messages a few minutes apart', () => {
  const messages = ['11T09:00', '11T09:02', '11T09:30'].map((time) => createMessageAt(time));

  expect(listCaptions(messages)).toEqual([undefined, '9:02 AM', '9:30 AM']);
});

test('puts receipts on the last read and last sent outgoing messages', () => {
  const messages = [
    createMessageAt('11T09:00', { isFromMember: true, readAt: new Date('2027-01-11T09:12').toISOString() }),
    createMessageAt('11T09:30', { isFromMember: true, readAt: null }),
  ];

  expect(listCaptions(messages)).toEqual(['Read 9:12 AM', 'Sent 9:30 AM']);
});

test('names a sender other than the assigned coach', () => {
  const messages = [
    createMessageAt('11T09:00'),
    createMessageAt('11T09:01', { sender: { id: 'lead', displayName: 'Rosa Marquez' } }),
  ];

  expect(listMessageItems(messages).map(({ senderName }) => senderName)).toEqual([null, 'Rosa Marquez']);
});

test('shows a message once while it is both delivered and queued', () => {
  const message = createMessage({ isFromMember: true });

  const items = createItems([message], [{ payload: message, createdAt: message.sentAt }]);

  expect(items.map(({ type }) => type)).toEqual(['day', 'message']);
});
