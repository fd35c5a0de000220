import { randomUUID } from 'node:crypto';
import { savePost } from '../community/fixtures.js';
import { createPhotoFields, PHOTO, uploadFile } from '../media/fixtures.js';
import { connectSocket } from '../support/testServer.js';
import { getBody, prepareRequest } from './requests.js';

/** Returns a function that emits the event, and resolves to its result in the shape of an HTTP response. */
async function prepareEvent({ url }, user, eventName, payload) {
  const socket = await connectSocket(url, user.accessToken);
  return async () => {
    // A deleted user's socket closes without an acknowledgement.
    const { problem } = await socket
      .emitWithAck(eventName, payload)
      .catch(() => ({ problem: { status: 401 } }));
    socket.close();
    return { status: problem?.status ?? 200, body: problem };
  };
}

const prepareMessage = ({ server, member }, sender) =>
  prepareEvent(server, sender, 'message:send', { id: randomUUID(), memberId: member.id, body: 'Hello' });

/** The newest post of `member`, which is created when there is none. */
async function getMemberPost({ admin, member, topicId }) {
  const { items } = await getBody(admin, '/forum/posts', { topicId });
  const post =
    items.find(({ author }) => author?.id === member.id) ?? (await savePost(member, { topicId })).body;
  return post.id && post;
}

/** Builds an action on the post of `member`. */
const createPostAction = (preparePostRequest) => async (participants) => {
  const post = await getMemberPost(participants);
  return post && preparePostRequest(participants, `/forum/posts/${post.id}`, post);
};

/** Builds an action on the newest photo set of `member`. */
const createPhotoSetAction = (preparePhotoSetRequest) => async (participants) => {
  const { member } = participants;
  const [photoSet] =
    (await getBody(member, `${member.path}/submissions`, { kind: 'progress_photo' })).items ?? [];
  return photoSet && preparePhotoSetRequest(participants, `/submissions/${photoSet.id}`);
};

/** Messages, media, the forum and notifications. */
export const COMMUNICATION_ACTIONS = {
  sendMemberMessage: (participants) => prepareMessage(participants, participants.member),
  sendStaffMessage: (participants) =>
    prepareMessage(participants, participants.pick([participants.coach, participants.admin])),
  sendBroadcast: ({ coach, member, otherMember }) =>
    prepareRequest(coach, 'put', `/broadcasts/${randomUUID()}`, {
      body: 'Hello {name}',
      memberIds: [member.id, otherMember.id],
    }),
  saveSavedReply: ({ coach }) =>
    prepareRequest(coach, 'put', `/me/saved-replies/${randomUUID()}`, {
      title: 'Hello',
      body: 'Hello {name}',
    }),
  publishAnnouncement: ({ admin, topicId }) =>
    prepareRequest(admin, 'put', `/forum/posts/${randomUUID()}`, {
      topicId,
      parentId: null,
      body: 'A new class starts on Monday.',
      isAnnouncement: true,
    }),
  dismissAnnouncement: createPostAction(({ member }, _path, post) =>
    prepareRequest(member, 'put', `${member.path}/announcements/${post.id}/dismissal`),
  ),
  async readMessages(participants) {
    const { server, admin, coach, member, pick } = participants;
    await (
      await prepareMessage(participants, member)
    )();
    const [message] = (await getBody(admin, `${member.path}/messages`)).items;
    return (
      message &&
      prepareEvent(server, pick([coach, member]), 'message:read', {
        memberId: member.id,
        messageId: message.id,
      })
    );
  },
  readNotifications: ({ coach, member, pick }) =>
    prepareRequest(pick([coach, member]), 'post', '/me/notifications/read', {}),
  uploadPhoto:
    ({ member }) =>
    async () =>
      uploadFile(member, createPhotoFields(), PHOTO),
  reviewPhotoSet: createPhotoSetAction(({ coach }, path) =>
    prepareRequest(coach, 'post', `${path}/feedback`, {
      comments: [{ id: randomUUID(), text: 'Nice.', atSeconds: null }],
    }),
  ),
  setPhotoSetPrivacy: createPhotoSetAction(({ member, pick }, path) =>
    prepareRequest(member, 'put', `${path}/privacy`, { isPrivate: pick([true, false]) }),
  ),
  deletePhotoSet: createPhotoSetAction(({ member }, path) => prepareRequest(member, 'delete', path)),
  replyToPost: createPostAction(({ coach, otherMember, topicId, pick }, _path, post) =>
    prepareRequest(pick([coach, otherMember]), 'put', `/forum/posts/${randomUUID()}`, {
      topicId,
      parentId: post.id,
      body: 'Well done.',
    }),
  ),
  editPost: createPostAction(({ member, topicId, pick }, path, { version }) =>
    prepareRequest(member, 'put', path, {
      topicId,
      version,
      parentId: null,
      body: pick(['Two push-ups.', 'Three.']),
    }),
  ),
  deletePost: createPostAction(({ member }, path) => prepareRequest(member, 'delete', path)),
  likePost: createPostAction(({ otherMember }, path) =>
    prepareRequest(otherMember, 'put', `${path}/like`, { isLiked: true }),
  ),
  reportPost: createPostAction(({ otherMember }, path) =>
    prepareRequest(otherMember, 'put', `${path}/report`, { reason: 'spam', details: '' }),
  ),
  moderatePost: createPostAction(({ admin, pick }, path, post) =>
    prepareRequest(admin, 'put', `${path}/decision`, {
      decision: pick(['hide', 'dismiss']),
      version: post.version,
    }),
  ),
  pinPost: createPostAction(({ admin, pick }, path) =>
    prepareRequest(admin, 'put', `${path}/pin`, { isPinned: pick([true, false]) }),
  ),
  saveNotificationSetting: ({ member, pick }) =>
    prepareRequest(member, 'patch', '/me/notification-settings', {
      category: 'message',
      channel: 'email',
      isEnabled: pick([true, false]),
    }),
  changeSuspension: ({ admin, member, pick }) =>
    prepareRequest(admin, pick(['put', 'delete', 'delete']), `${member.path}/forum-suspension`, {
      dayCount: 1,
    }),
};
