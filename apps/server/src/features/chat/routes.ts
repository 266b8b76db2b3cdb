import { pageOf } from '@veteran-fitness/core/schemas/common';
import { authored, chatQuery } from '@veteran-fitness/core/schemas/community';
import { tokenOf } from '../../platform/http/access';
import type { Feature } from '../../platform/http/feature';
import { answerFrames } from './frames';
import { listMessages } from './messages';
import { openRoom } from './room';

export const chat: Feature = async (app, platform) => {
  const room = openRoom(platform);
  app.addHook('onClose', async () => room.close());

  app.route({
    method: 'GET',
    url: '/chat',
    config: { access: 'member' },
    schema: { querystring: chatQuery, response: { 200: pageOf(authored) } },
    handler: ({ member, query }) => listMessages(platform.db, member.id, query),
    wsHandler(socket, request) {
      const seat = { socket, memberId: request.member.id, token: tokenOf(request) };
      room.join(seat);
      answerFrames(platform, seat);
    },
  });
};
