import { describe, expect, it } from 'vitest';
import {
  createDraft,
  createDraftBody,
  createPrivateRoute,
  createPublishedRoute,
  createReadyRequest,
  createRejectedRoute,
  createRouteInReview,
  createSessionBody,
} from '../support/route-fixtures';
import { setUpTestApp } from '../support/test-app';
import { createCompanion, createUser, generatePhone, PASSWORD } from '../support/user-fixtures';

const app = await setUpTestApp();
const publishedRoute = await createPublishedRoute(app);

/** Each caller, in relation to the owner of the record under test. */
const CALLERS = {
  anonymous: () => app.anonymous,
  stranger: () => createUser(app),
  owner: (owner) => owner,
  companion: (owner) => createCompanion(app, owner),
  'former companion': async (owner) => {
    const companion = await createCompanion(app, owner);
    await owner.delete(`/companion-links/${companion.linkId}`).expect(204);
    return companion;
  },
  reviewer: () => createUser(app, 'reviewer'),
};

/** Each record, created for an owner who starts as a learner. */
const RECORDS = {
  account: async (owner) => owner,
  link: async (owner) => ({ id: (await createCompanion(app, owner)).linkId }),
  'link code': async (owner) => (await owner.get('/me')).body,
  request: createReadyRequest,
  session: async (owner) => (await owner.post('/sessions', createSessionBody(publishedRoute.id))).body,
  'private route': createPrivateRoute,
  draft: async (owner) => createDraft(await grantReviewerRole(owner)),
  'route in review': async (owner) => createRouteInReview(await grantReviewerRole(owner)),
  'rejected route': async (owner) => createRejectedRoute(app, await grantReviewerRole(owner)),
  'published route': async (owner) => createPublishedRoute(app, { owner: await grantReviewerRole(owner) }),
};

const BODIES = {
  'POST /auth/sms-code': () => ({ phone: generatePhone(), purpose: 'register' }),
  'POST /auth/register': ({ phone }) => ({ phone, code: '000000', password: PASSWORD, displayName: 'Name' }),
  'POST /auth/reset': ({ phone }) => ({ phone, code: '000000', password: PASSWORD }),
  'POST /auth/login': ({ phone }) => ({ phone, password: 'wrong password' }),
  'PATCH /me': () => ({ disclaimerVersion: 1 }),
  'POST /companion-links': ({ linkCode }) => ({ linkCode }),
  'POST /route-previews': () => createDraftBody(),
  'POST /routes': () => createDraftBody(),
  'PUT /routes/:id': () => createDraftBody(),
  'POST /routes/:id/reject': () => ({ reason: 'Road works' }),
  'POST /practice-requests': () => ({}),
  'POST /sessions': ({ id, phone }) =>
    phone ? createSessionBody(publishedRoute.id, { learnerId: id }) : createSessionBody(id),
};

const QUERIES = { 'GET /towns': '?q=cork', 'GET /routes': '?townId=cork' };

/** A 200 response that contains the record's id, and one that does not. */
const [SEEN, NONE] = ['200 with the record', '200 without the record'];

// prettier-ignore
const ACCESS_TABLE = [
  // Endpoint                             Record             anonymous, stranger, owner, companion, former, reviewer
  ['GET /health',                         'account',         [NONE, NONE, NONE, NONE, NONE, NONE]],
  ['POST /auth/sms-code',                 'account',         [204,  204,  204,  204,  204,  204 ]],
  ['POST /auth/register',                 'account',         [400,  400,  400,  400,  400,  400 ]],
  ['POST /auth/login',                    'account',         [401,  401,  401,  401,  401,  401 ]],
  ['POST /auth/reset',                    'account',         [400,  400,  400,  400,  400,  400 ]],
  ['POST /auth/logout',                   'account',         [204,  204,  204,  204,  204,  204 ]],
  ['GET /me',                             'account',         [401,  NONE, SEEN, NONE, NONE, NONE]],
  ['PATCH /me',                           'account',         [401,  NONE, SEEN, NONE, NONE, NONE]],
  ['POST /deletion-requests',             'account',         [401,  NONE, SEEN, NONE, NONE, NONE]],
  ['GET /towns',                          'account',         [401,  NONE, NONE, NONE, NONE, NONE]],
  ['GET /companion-links',                'account',         [401,  NONE, NONE, SEEN, NONE, NONE]],
  ['GET /companion-links',                'link',            [401,  NONE, SEEN, NONE, NONE, NONE]],
  ['POST /companion-links',               'link code',       [401,  403,  403,  SEEN, SEEN, 403 ]],
  ['DELETE /companion-links/:id',         'link',            [401,  404,  204,  404,  404,  404 ]],
  ['GET /routes',                         'published route', [401,  SEEN, SEEN, SEEN, SEEN, SEEN]],
  ['GET /routes',                         'route in review', [401,  NONE, NONE, NONE, NONE, NONE]],
  ['GET /routes',                         'private route',   [401,  NONE, NONE, NONE, NONE, NONE]],
  ['GET /routes/:id',                     'published route', [401,  SEEN, SEEN, SEEN, SEEN, SEEN]],
  ['GET /routes/:id',                     'private route',   [401,  404,  SEEN, SEEN, 404,  404 ]],
  ['GET /routes/:id',                     'draft',           [401,  404,  SEEN, 404,  404,  404 ]],
  ['GET /routes/:id',                     'route in review', [401,  404,  SEEN, 404,  404,  SEEN]],
  ['GET /routes/:id',                     'rejected route',  [401,  404,  SEEN, 404,  404,  SEEN]],
  ['GET /drafts',                         'draft',           [401,  403,  SEEN, 403,  403,  NONE]],
  ['GET /review-queue',                   'route in review', [401,  403,  NONE, 403,  403,  SEEN]],
  ['POST /route-previews',                'account',         [401,  403,  403,  403,  403,  NONE]],
  ['POST /routes',                        'account',         [401,  403,  403,  403,  403,  NONE]],
  ['PUT /routes/:id',                     'draft',           [401,  403,  SEEN, 403,  403,  404 ]],
  ['PUT /routes/:id',                     'rejected route',  [401,  403,  SEEN, 403,  403,  403 ]],
  ['DELETE /routes/:id',                  'rejected route',  [401,  403,  204,  403,  403,  403 ]],
  ['POST /routes/:id/submit',             'draft',           [401,  403,  SEEN, 403,  403,  404 ]],
  ['POST /routes/:id/submit',             'private route',   [401,  403,  403,  403,  403,  404 ]],
  ['POST /routes/:id/approve',            'route in review', [401,  403,  403,  403,  403,  SEEN]],
  ['POST /routes/:id/reject',             'route in review', [401,  403,  403,  403,  403,  SEEN]],
  ['GET /saved-routes',                   'private route',   [401,  NONE, SEEN, SEEN, NONE, NONE]],
  ['PUT /saved-routes/:id',               'published route', [401,  204,  204,  204,  204,  204 ]],
  ['PUT /saved-routes/:id',               'private route',   [401,  404,  204,  403,  404,  404 ]],
  ['PUT /saved-routes/:id',               'route in review', [401,  404,  403,  404,  404,  403 ]],
  ['DELETE /saved-routes/:id',            'private route',   [401,  204,  204,  204,  204,  204 ]],
  ['POST /practice-requests',             'account',         [401,  NONE, SEEN, NONE, NONE, NONE]],
  ['POST /practice-requests/:id/accept',  'request',         [401,  404,  SEEN, 404,  404,  404 ]],
  ['POST /practice-requests/:id/discard', 'request',         [401,  404,  SEEN, 404,  404,  404 ]],
  ['POST /sessions',                      'account',         [401,  403,  SEEN, SEEN, 403,  403 ]],
  ['POST /sessions',                      'private route',   [401,  404,  SEEN, SEEN, 404,  404 ]],
  ['GET /history',                        'session',         [401,  NONE, SEEN, SEEN, NONE, NONE]],
] as const;

async function grantReviewerRole(user) {
  await app.pool.query(`UPDATE users SET role = 'reviewer' WHERE id = $1`, [user.id]);
  return user;
}

async function callEndpoint(endpoint, recordName, createCaller) {
  const owner = await createUser(app);
  const caller = await createCaller(owner);
  const record = await RECORDS[recordName](owner);
  const [method, pathPattern] = endpoint.split(' ');
  const path = pathPattern.replace(':id', record.id) + (QUERIES[endpoint] ?? '');
  const { status, text } = await caller[method.toLowerCase()](path, BODIES[endpoint]?.(record));
  if (status !== 200) return status;
  return text.includes(record.id) ? SEEN : NONE;
}

function listEndpoints(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack && handle !== app.tileRouter ? listEndpoints(handle) : [];
  });
}

function labelByCaller(results) {
  return Object.fromEntries(Object.keys(CALLERS).map((callerName, index) => [callerName, results[index]]));
}

describe('access control', () => {
  it.each(ACCESS_TABLE)("%s on the owner's %s", async (endpoint, recordName, expected) => {
    const results = await Promise.all(
      Object.values(CALLERS).map((createCaller) => callEndpoint(endpoint, recordName, createCaller)),
    );

    expect(labelByCaller(results)).toEqual(labelByCaller(expected));
  });

  it('has a row for every endpoint of the app', () => {
    expect(new Set(ACCESS_TABLE.map(([endpoint]) => endpoint))).toEqual(new Set(listEndpoints(app.expressApp.router)));
  });

  it('serves tiles without a token', async () => {
    expect((await app.anonymous.get('/tiles/preview/14/7806/5419.png')).status).toBe(200);
  });
});
