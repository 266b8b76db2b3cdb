import { idParams as params, pageOf, pageQuery } from '@veteran-fitness/core/schemas/common';
import {
  comment,
  commentText,
  likeState,
  newComment,
  newPost,
  post,
  postText,
} from '@veteran-fitness/core/schemas/community';
import { noBody, type Feature } from '../../platform/http/feature';
import { createComment, deleteComment, editComment, listComments } from './comments';
import { createPost, deletePost, editPost, listPosts, readPost, setLiked } from './posts';

// A suspended member can still read, and take back what they wrote or liked.
const anyMember = { access: 'member' } as const;
const unsuspended = { access: 'unsuspended' } as const;

export const feed: Feature = async (app, platform) => {
  const { db } = platform;

  app.get(
    '/posts',
    { config: anyMember, schema: { querystring: pageQuery, response: { 200: pageOf(post) } } },
    ({ member, query }) => listPosts(db, member.id, query),
  );

  app.post(
    '/posts',
    { config: unsuspended, schema: { body: newPost, response: { 201: post } } },
    async ({ member, body }, reply) => reply.code(201).send(await createPost(db, member.id, body)),
  );

  app.get(
    '/posts/:id',
    { config: anyMember, schema: { params, response: { 200: post } } },
    ({ member, params }) => readPost(db, member.id, params.id),
  );

  app.patch(
    '/posts/:id',
    { config: unsuspended, schema: { params, body: postText, response: { 200: post } } },
    ({ member, params, body }) => editPost(platform, member.id, params.id, body.body),
  );

  app.delete(
    '/posts/:id',
    { config: anyMember, schema: { params, response: { 204: noBody } } },
    async ({ member, params }, reply) => {
      await deletePost(db, member.id, params.id);
      return reply.code(204).send();
    },
  );

  app.put(
    '/posts/:id/like',
    { config: unsuspended, schema: { params, response: { 200: likeState } } },
    ({ member, params }) => setLiked(db, member.id, params.id, true),
  );

  app.delete(
    '/posts/:id/like',
    { config: anyMember, schema: { params, response: { 200: likeState } } },
    ({ member, params }) => setLiked(db, member.id, params.id, false),
  );

  app.get(
    '/posts/:id/comments',
    { config: anyMember, schema: { params, querystring: pageQuery, response: { 200: pageOf(comment) } } },
    ({ member, params, query }) => listComments(db, member.id, params.id, query),
  );

  app.post(
    '/posts/:id/comments',
    { config: unsuspended, schema: { params, body: newComment, response: { 201: comment } } },
    async ({ member, params, body }, reply) =>
      reply.code(201).send(await createComment(db, member.id, params.id, body)),
  );

  app.patch(
    '/comments/:id',
    { config: unsuspended, schema: { params, body: commentText, response: { 200: comment } } },
    ({ member, params, body }) => editComment(platform, member.id, params.id, body.body),
  );

  app.delete(
    '/comments/:id',
    { config: anyMember, schema: { params, response: { 204: noBody } } },
    async ({ member, params }, reply) => {
      await deleteComment(db, member.id, params.id);
      return reply.code(204).send();
    },
  );
};
