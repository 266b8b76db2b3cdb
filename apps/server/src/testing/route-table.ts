import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '../platform/database/connection';
import { chatMessages, exercises, notices } from '../platform/database/schema';
import { idOfNew, newSession } from './cast';
import { bodyOf, DEFAULT_SITUATION, newEmail, type Member } from './client';

/** What an example request is made from. */
export interface Scene {
  db: Database;
  /** The member whose things the request is about. */
  owner: Member;
  curator: Member;
  /** A visible exercise with a clip. */
  exercise: { id: string; video_key: string | null; thumbnail_key: string | null };
  codeFor(email: string): Promise<string>;
}

export interface Example {
  /** Fills the route's one parameter. */
  param?: string;
  query?: Record<string, string>;
  body?: object;
}

export type Actor =
  | 'stranger'
  | 'newcomer'
  | 'owner'
  | 'suspendedOwner'
  | 'otherMember'
  | 'curator'
  | 'moderator'
  | 'suspendedCurator'
  | 'suspendedModerator';

/** The status of each actor who is turned away. The rest must succeed. */
type Refusals = Partial<Record<Actor, number>>;

export interface RouteCase {
  refuses: Refusals;
  /** Makes what the request needs, and returns a request that is valid for the owner, or for staff. */
  example?: (scene: Scene) => Example | Promise<Example>;
  /** Its caller's token stops working. */
  signsOut?: boolean;
  /** What success depends on is not always there, so those let in may get one of these too. */
  alsoAdmitted?: number[];
}

const NOBODY: Refusals = {};
const STRANGERS: Refusals = { stranger: 401 };
const NON_MEMBERS: Refusals = { ...STRANGERS, newcomer: 403 };
const SUSPENDED: Refusals = { suspendedOwner: 403, suspendedCurator: 403, suspendedModerator: 403 };
const NON_POSTERS: Refusals = { ...NON_MEMBERS, ...SUSPENDED };
const NON_STAFF: Refusals = { ...NON_POSTERS, owner: 403, otherMember: 403 };
const NON_CURATORS: Refusals = { ...NON_STAFF, moderator: 403 };
const NON_MODERATORS: Refusals = { ...NON_STAFF, curator: 403 };
const nonOwners = (status: number): Refusals => ({
  ...NON_MEMBERS,
  otherMember: status,
  curator: status,
  moderator: status,
  suspendedCurator: status,
  suspendedModerator: status,
});

const PASSWORD = 'a long password';
const WORDS = { body: 'Ten minutes in the chair today.' };
const EXERCISE = {
  title: 'Seated Reach',
  category: 'chair',
  difficulty: 'gentle',
  duration_sec: 45,
  locations: ['chair'],
};
const routineOf = ({ exercise }: Scene) => ({
  title: 'Morning',
  items: [{ exercise_id: exercise.id, rest_sec: 0 }],
});

const aPost = ({ owner }: Scene) => idOfNew(owner, '/posts', WORDS);
const aComment = async (scene: Scene) => idOfNew(scene.owner, `/posts/${await aPost(scene)}/comments`, WORDS);
const aRoutine = (scene: Scene) => idOfNew(scene.owner, '/routines', routineOf(scene));
const aDraftRoutine = (scene: Scene) => idOfNew(scene.curator, '/staff/routines', routineOf(scene));
const aDraftExercise = ({ curator }: Scene) => idOfNew(curator, '/staff/exercises', EXERCISE);
const aSession = async ({ owner }: Scene) => bodyOf(await owner.post('/sessions', newSession())).session.id;
const aReport = async (scene: Scene) => ({
  target_type: 'post',
  target_id: await aPost(scene),
  reason: 'Spam',
});

async function aMessage({ db, owner }: Scene) {
  const id = randomUUID();
  await db.insert(chatMessages).values({ id, author_id: owner.id, ...WORDS });
  return id;
}

async function aNotice({ db, owner }: Scene) {
  const id = randomUUID();
  await db.insert(notices).values({ id, user_id: owner.id, kind: 'milestone', ...WORDS });
  return id;
}

async function aReportedPost(scene: Scene) {
  return bodyOf(await scene.curator.post('/reports', await aReport(scene))).target_id;
}

async function aPendingUpload(scene: Scene) {
  const id = await aDraftExercise(scene);
  const { video_key, thumbnail_key } = scene.exercise;
  await scene.db
    .update(exercises)
    .set({ pending_video_key: video_key, pending_thumbnail_key: thumbnail_key })
    .where(eq(exercises.id, id));
  return id;
}

const about = (make: (scene: Scene) => Promise<string>, body?: object) => async (scene: Scene) => ({
  param: await make(scene),
  body,
});
const sending = (body: object) => () => ({ body });
const asking = (query: Example['query']) => () => ({ query });

/** Every route, who it turns away, and a valid request. The access and fuzz tests and the load benchmark all read it. */
// prettier-ignore
export const ROUTE_TABLE: Record<string, RouteCase> = {
  'GET /': { refuses: NOBODY },
  'GET /app': { refuses: NOBODY },
  'GET /app/*': { refuses: NOBODY, alsoAdmitted: [404] },
  'GET /admin': { refuses: NOBODY },
  'GET /admin/*': { refuses: NOBODY, alsoAdmitted: [404] },
  'GET /health': { refuses: NOBODY },
  'GET /openapi.json': { refuses: NOBODY },
  'GET /media/:key': { refuses: NOBODY, example: ({ exercise }) => ({ param: exercise.video_key! }) },
  'GET /help': { refuses: STRANGERS },

  'POST /auth/code': { refuses: NOBODY, example: () => ({ body: { email: newEmail() } }) },
  'POST /auth/verify': {
    refuses: NOBODY,
    example: async ({ owner: { email }, codeFor }) => ({ body: { email, code: await codeFor(email) } }),
  },
  'POST /auth/password': {
    refuses: NOBODY,
    async example({ owner }) {
      bodyOf(await owner.put('/profile/password', { password: PASSWORD }));
      return { body: { email: owner.email, password: PASSWORD } };
    },
  },
  'POST /auth/sign-out': { refuses: STRANGERS, signsOut: true },
  'GET /profile': { refuses: { ...STRANGERS, newcomer: 404 } },
  'PUT /profile': { refuses: STRANGERS, example: sending(DEFAULT_SITUATION) },
  'PUT /profile/password': { refuses: STRANGERS, example: sending({ password: PASSWORD }) },
  'DELETE /profile': { refuses: STRANGERS, signsOut: true },

  'GET /catalogue': { refuses: STRANGERS },
  'GET /exercises': { refuses: NON_MEMBERS },
  'GET /routines': { refuses: NON_MEMBERS, example: asking({ view: 'home' }) },
  'GET /routines/mine': { refuses: NON_MEMBERS },
  'POST /routines': { refuses: NON_MEMBERS, example: (scene) => ({ body: routineOf(scene) }) },
  'DELETE /routines/:id': { refuses: nonOwners(404), example: about(aRoutine) },

  'POST /sessions': { refuses: NON_MEMBERS, example: ({ exercise }) => ({ body: { ...newSession(), exercise_id: exercise.id } }) },
  'GET /sessions': { refuses: NON_MEMBERS },
  'DELETE /sessions/:id': { refuses: nonOwners(404), example: about(aSession) },
  'GET /progress': { refuses: NON_MEMBERS },

  'GET /posts': { refuses: NON_MEMBERS },
  'POST /posts': { refuses: NON_POSTERS, example: sending(WORDS) },
  'GET /posts/:id': { refuses: NON_MEMBERS, example: about(aPost) },
  'PATCH /posts/:id': { refuses: { ...nonOwners(403), ...SUSPENDED }, example: about(aPost, { body: 'Edited' }) },
  'DELETE /posts/:id': { refuses: nonOwners(403), example: about(aPost) },
  'PUT /posts/:id/like': { refuses: NON_POSTERS, example: about(aPost) },
  'DELETE /posts/:id/like': { refuses: NON_MEMBERS, example: about(aPost) },
  'GET /posts/:id/comments': { refuses: NON_MEMBERS, example: about(aPost) },
  'POST /posts/:id/comments': { refuses: NON_POSTERS, example: about(aPost, WORDS) },
  'PATCH /comments/:id': { refuses: { ...nonOwners(403), ...SUSPENDED }, example: about(aComment, { body: 'Edited' }) },
  'DELETE /comments/:id': { refuses: nonOwners(403), example: about(aComment) },
  'POST /reports': { refuses: NON_MEMBERS, example: async (scene) => ({ body: await aReport(scene) }) },
  'GET /chat': { refuses: NON_MEMBERS, example: async (scene) => ({ query: { before: await aMessage(scene) } }) },
  'GET /notices': { refuses: NON_MEMBERS },
  'DELETE /notices/:id': { refuses: NON_MEMBERS, example: about(aNotice) },
  'PUT /push-token': { refuses: NON_MEMBERS, example: sending({ token: 'device' }) },

  'POST /generate': { refuses: NON_MEMBERS, example: sending({ goal_text: 'stronger legs' }) },
  'GET /coach': { refuses: NON_MEMBERS },
  'POST /coach': { refuses: NON_MEMBERS, example: sending({ message: 'What helps stiff shoulders?' }) },
  'DELETE /coach': { refuses: NON_MEMBERS },

  'GET /staff/catalogue': { refuses: NON_CURATORS },
  'POST /staff/exercises': { refuses: NON_CURATORS, example: sending(EXERCISE) },
  'PATCH /staff/exercises': { refuses: NON_CURATORS, example: async (scene) => ({ body: { ids: [await aDraftExercise(scene)], vetted: true } }) },
  'PATCH /staff/exercises/:id': { refuses: NON_CURATORS, example: about(aDraftExercise, { title: 'Renamed' }) },
  'DELETE /staff/exercises/:id': { refuses: NON_CURATORS, example: about(aDraftExercise) },
  'GET /staff/exercises/:id/video': { refuses: NON_CURATORS, example: about(aPendingUpload) },
  // It sends no file, and ffmpeg may be missing.
  'POST /staff/exercises/:id/video': { refuses: NON_CURATORS, example: about(aDraftExercise), alsoAdmitted: [400, 503] },
  'POST /staff/exercises/:id/video/confirm': {
    refuses: NON_CURATORS,
    example: async (scene) => ({ param: await aPendingUpload(scene), body: { video_key: scene.exercise.video_key } }),
  },
  'DELETE /staff/exercises/:id/video/pending': { refuses: NON_CURATORS, example: about(aPendingUpload) },
  'POST /staff/routines': { refuses: NON_CURATORS, example: (scene) => ({ body: routineOf(scene) }) },
  'PATCH /staff/routines': { refuses: NON_CURATORS, example: async (scene) => ({ body: { ids: [await aDraftRoutine(scene)], published: true } }) },
  'PATCH /staff/routines/:id': { refuses: NON_CURATORS, example: about(aDraftRoutine, { title: 'Renamed' }) },
  'DELETE /staff/routines/:id': { refuses: NON_CURATORS, example: about(aDraftRoutine) },

  'GET /staff/reports': { refuses: NON_MODERATORS },
  'POST /staff/reports/:id/decision': { refuses: NON_MODERATORS, example: about(aReportedPost, { decision: 'hide' }) },
  'GET /staff/posts': { refuses: NON_MODERATORS },
  'GET /staff/comments': { refuses: NON_MODERATORS },
  'GET /staff/messages': { refuses: NON_MODERATORS },
  'PATCH /staff/posts/:id': { refuses: NON_MODERATORS, example: about(aPost, { hidden: true }) },
  'PATCH /staff/comments/:id': { refuses: NON_MODERATORS, example: about(aComment, { hidden: true }) },
  'PATCH /staff/messages/:id': { refuses: NON_MODERATORS, example: about(aMessage, { hidden: true }) },
  'GET /staff/members': { refuses: NON_MODERATORS },
  'PATCH /staff/members/:id': { refuses: NON_MODERATORS, example: ({ owner }) => ({ param: owner.id, body: { suspended: false } }) },
  'GET /staff/actions': { refuses: NON_MODERATORS },
};

/** The method and address of a table's route, filled in from an example. */
export function requestLine(route: string, { param = '', query }: Example) {
  const [method, pattern] = route.split(' ') as [string, string];
  const path = pattern.replace(/:\w+|\*/, () => param);
  return { method, url: query ? `${path}?${new URLSearchParams(query)}` : path };
}

/** Someone whom the route lets in. */
export function rightfulActor({ refuses }: RouteCase) {
  return (['owner', 'curator', 'moderator'] as const).find((actor) => !refuses[actor])!;
}
