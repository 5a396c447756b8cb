import { fireEvent, screen } from '@testing-library/react-native';
import { createRoute, createUser } from '../support/fixtures';
import { openPreview } from '../support/openPreview';
import { createSignedInPhone, fillField, pressButton, renderApp } from '../support/renderApp';
import { createErrorReply } from '../support/stubApi';

const user = createUser({ role: 'reviewer' });

async function openFromConsole(route) {
  const isOwnRoute = route.ownerId === user.id;
  const phone = await createSignedInPhone({ user, routes: [route] });
  phone.api.setReply(isOwnRoute ? 'GET /drafts' : 'GET /review-queue', [route]);
  await renderApp(phone);
  await pressButton('Reviewer console');
  if (!isOwnRoute) fireEvent.press(screen.getByText('Awaiting review'));
  await openPreview(route);
  return phone;
}

async function approveRoute() {
  await pressButton('Approve');
  await pressButton('Approve route');
}

beforeEach(() => jest.useFakeTimers());

describe('the author', () => {
  const draft = createRoute({ status: 'draft', ownerId: user.id, approvalCount: 0 });

  it('submits a draft for review', async () => {
    const { api } = await openFromConsole(draft);
    api.setReply(`POST /routes/${draft.id}/submit`, { ...draft, status: 'in_review' });

    await pressButton('Submit for review');

    expect(await screen.findByText('In review, 0 of 2 approvals')).toBeOnTheScreen();
  });

  it('can neither approve nor edit their route in review', async () => {
    await openFromConsole({ ...draft, status: 'in_review' });

    expect(screen.getByText(/You can't review your own route/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Approve|Edit|Delete)$/ })).toBeNull();
  });

  it('sees a notice for a point that is too close to announce', async () => {
    const [firstPoint, ...otherPoints] = draft.points;

    await openFromConsole({ ...draft, points: [{ ...firstPoint, offsetM: 20, exitOffsetM: 20 }, ...otherPoints] });

    expect(screen.getByText(/little time for a prompt before point 1\. Move a waypoint/)).toBeOnTheScreen();
  });

  it('sees no notice when every point can be announced', async () => {
    await openFromConsole(draft);

    expect(screen.queryByText(/little time for a prompt/)).toBeNull();
  });

  it('sees the reason for a rejection', async () => {
    await openFromConsole({ ...draft, status: 'rejected', rejectionReason: 'The quay is closed.' });
    expect(screen.getByText('Rejected: The quay is closed.')).toBeOnTheScreen();
  });

  it('deletes a draft', async () => {
    const { api } = await openFromConsole(draft);
    api.setReply(`DELETE /routes/${draft.id}`, () => api.setReply('GET /drafts', []));

    await pressButton('Delete');
    await pressButton('Delete route');

    expect(await screen.findByText('No drafts yet')).toBeOnTheScreen();
  });
});

describe('another reviewer', () => {
  const route = createRoute({ status: 'in_review', approvalCount: 0 });

  it('gives the first approval only once', async () => {
    const { api } = await openFromConsole(route);
    api.setReply(`POST /routes/${route.id}/approve`, { ...route, approvalCount: 1 });

    await approveRoute();

    expect(await screen.findByText('You approved this route. It needs one more approval.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  it('approves the geometry that they saw', async () => {
    const { api } = await openFromConsole(route);
    await approveRoute();
    expect(api.getRequests('POST /routes/*/approve')[0].body).toEqual({ geometry: route.geometry });
  });

  it('finds the route on Home after the second approval', async () => {
    const { api } = await openFromConsole({ ...route, approvalCount: 1 });
    const publishedRoute = { ...route, status: 'published', approvalCount: 2 };
    api.setReply(`POST /routes/${route.id}/approve`, publishedRoute);
    api.setReply('GET /routes', [publishedRoute]);

    await approveRoute();
    await screen.findByText('Checked by 2 reviewers');
    await pressButton('Back');
    await pressButton('Back');

    expect(await screen.findByText('1 practice route')).toBeOnTheScreen();
  });

  it('sees why an approval was refused', async () => {
    const { api } = await openFromConsole(route);
    api.setReply('POST /routes/*/approve', createErrorReply(409, 'invalid_route_status'));

    await approveRoute();

    expect(await screen.findByText(/This route has changed since you opened it/)).toBeOnTheScreen();
  });

  it('must give a reason to reject', async () => {
    await openFromConsole(route);
    await pressButton('Reject');

    await pressButton('Reject route');

    expect(await screen.findByText('Tell the author what to change.')).toBeOnTheScreen();
  });

  it('returns to the queue after rejecting with a reason', async () => {
    const { api } = await openFromConsole(route);
    api.setReply('POST /routes/*/reject', { ...route, status: 'rejected' });
    await pressButton('Reject');
    await fillField('Reason', 'The quay is closed.');
    api.setReply('GET /review-queue', []);

    await pressButton('Reject route');

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
    expect(api.getRequests('POST /routes/*/reject')[0].body).toEqual({ reason: 'The quay is closed.' });
  });
});
