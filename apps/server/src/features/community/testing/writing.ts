import { bodyOf, type Member } from '../../../testing';

export const postBy = async (member: Member, body = 'A good walk today') =>
  bodyOf(await member.post('/posts', { body }));

export const commentOn = async (post: { id: string }, member: Member, body = 'Well done') =>
  bodyOf(await member.post(`/posts/${post.id}/comments`, { body }));

/** Text that must be refused, each with the refusal's words. */
export const badTexts = (label: string, max: number) => [
  ['', `${label} can't be empty.`],
  [' \n\t\u00A0', `${label} can't be empty.`],
  ['\u200B', `${label} can't be empty.`],
  ['💪'.repeat(max + 1), `${label} can have at most ${max} characters.`],
  ['a\0b', `${label} has a character that can't be saved.`],
  ['a\uD83D', `${label} has a character that can't be saved.`],
];
