import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { Route } from '@third-exit/core/api';
import { App } from '../../src/App';
import { storedAccount } from '../../src/services/auth/accountStorage';
import { DISCLAIMER_VERSION, storedAcceptance } from '../../src/services/auth/disclaimer';
import { createFakeAdapters, type FakeAdapters } from './fakeAdapters';
import { createUser } from './fixtures';

export const STORED_TOKEN = 'stored-token';
export const ISSUED_TOKEN = 'issued-token';

/** Returns a phone that has accepted the disclaimer, whose API knows `user` and `routes`. */
export async function createSignedOutPhone({ user = createUser(), routes = [] as Route[] } = {}) {
  const phone = createFakeAdapters();
  const { api } = phone;
  let serverUser = user;
  api.setReply('POST /auth/login', () => ({ token: ISSUED_TOKEN, user: serverUser }));
  api.setReply('POST /auth/logout');
  api.setReply('GET /me', () => serverUser);
  api.setReply('PATCH /me', ({ body }) => (serverUser = { ...serverUser, ...body }));
  api.setReply('POST /sessions', ({ body }) => ({ userId: user.id, userName: user.displayName, ...body }));
  api.setReply(
    'GET /routes',
    routes.filter((route) => route.status === 'published' && route.visibility === 'public'),
  );
  for (const route of routes) api.setReply(`GET /routes/${route.id}`, route);
  for (const path of ['saved-routes', 'history', 'companion-links', 'towns', 'drafts', 'review-queue']) {
    api.setReply(`GET /${path}`, []);
  }
  await storedAcceptance.write({ disclaimerVersion: DISCLAIMER_VERSION, isRecorded: false });
  return { ...phone, user };
}

export async function createSignedInPhone({
  user = createUser(),
  routes = [] as Route[],
  isOneTouchEnabled = false,
} = {}) {
  const phone = await createSignedOutPhone({ user, routes });
  await storedAccount.write({ user, isOneTouchEnabled });
  phone.credentials[isOneTouchEnabled ? 'protectedToken' : 'plainToken'] = STORED_TOKEN;
  return phone;
}

export async function renderApp(adapters: FakeAdapters) {
  render(<App adapters={adapters} />);
  await flushPromises();
}

/** Unmounts the app and launches it again. Storage and the adapters keep their state. */
export async function restartApp(adapters: FakeAdapters) {
  screen.unmount();
  await renderApp(adapters);
}

export async function flushPromises() {
  await act(async () => {});
}

/** Waits for the control, then presses it. */
export async function pressControl(role: 'button' | 'checkbox' | 'radio' | 'switch', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}

export async function setSliderValue(label: string, value: number) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
  await flushPromises();
}
