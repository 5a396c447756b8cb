import { randomUUID } from 'node:crypto';
import {
  resolveAvoidOptions,
  type CompanionLink,
  type PracticeRequest,
  type Route,
  type Session,
} from '@third-exit/core/api';
import { getBearerToken } from '@third-exit/server/features/auth/authentication';
import { createRouteNotFoundError } from '@third-exit/server/features/routes/route-queries';
import { generateLinkCode } from '@third-exit/server/features/users/link-code';
import type { UserRow } from '@third-exit/server/features/users/user-queries';
import { ApiError } from '@third-exit/server/http/api-error';
import type { BuiltRoute } from '@third-exit/server/routing/route-builder';
import type { Request } from 'express';

type UserFields = Pick<UserRow, 'phone' | 'displayName' | 'role' | 'townId'> & { password: string };
type RouteFields = Pick<Route, 'townId' | 'title' | 'avoid' | 'visibility' | 'ownerId'> & { id?: string };

/** The data that the routers share. It lasts as long as the process. */
export class Store {
  readonly users = new Map<string, UserRow>();
  readonly passwordsByUserId = new Map<string, string>();
  readonly userIdsByToken = new Map<string, string>();
  readonly routes = new Map<string, Route>();
  readonly approverIdsByRouteId = new Map<string, string[]>();
  readonly practiceRequests = new Map<string, PracticeRequest>();
  readonly sessions = new Map<string, Session>();
  links: CompanionLink[] = [];
  /** Newest first. */
  saves: { userId: string; routeId: string }[] = [];

  insertUser({ password, ...fields }: UserFields): UserRow {
    const user = {
      ...fields,
      id: randomUUID(),
      linkCode: generateLinkCode(),
      disclaimerVersion: 0,
      biometricEnabled: false,
      createdAt: new Date().toISOString(),
    };
    this.users.set(user.id, user);
    this.passwordsByUserId.set(user.id, password);
    return user;
  }

  findUser(field: 'phone' | 'linkCode', value: string): UserRow | undefined {
    return [...this.users.values()].find((user) => user[field] === value);
  }

  getCaller(request: Request): UserRow {
    const userId = this.userIdsByToken.get(getBearerToken(request) ?? '');
    const caller = this.users.get(userId ?? '');
    if (!caller) throw new ApiError('unauthenticated', 'The bearer token is missing or revoked');
    return caller;
  }

  insertLink(learner: UserRow, companion: UserRow): CompanionLink {
    const link = {
      id: randomUUID(),
      learnerId: learner.id,
      learnerName: learner.displayName,
      companionId: companion.id,
      companionName: companion.displayName,
      createdAt: new Date().toISOString(),
    };
    this.links.push(link);
    return link;
  }

  listLinks(userId: string): CompanionLink[] {
    return this.links.filter(({ learnerId, companionId }) => learnerId === userId || companionId === userId);
  }

  /** Returns whether `userId` is the caller or one of the caller's learners. */
  canAccessUser(caller: UserRow, userId: string | null): boolean {
    return userId === caller.id || this.listLinks(caller.id).some(({ learnerId }) => learnerId === userId);
  }

  /** Inserts a draft, or replaces the route that has `id` and clears its reviews. */
  writeRoute({ id = randomUUID(), ...fields }: RouteFields, builtRoute: BuiltRoute): Route {
    const route: Route = {
      ...fields,
      ...builtRoute,
      id,
      avoid: resolveAvoidOptions(fields.avoid),
      points: builtRoute.points.map((point) => ({ ...point, id: randomUUID(), routeId: id })),
      status: 'draft',
      approvalCount: 0,
      rejectionReason: null,
      createdAt: new Date().toISOString(),
    };
    this.routes.set(id, route);
    this.approverIdsByRouteId.set(id, []);
    return route;
  }

  getVisibleRoute(caller: UserRow, routeId: string): Route {
    const route = this.routes.get(routeId);
    if (!route || !this.isRouteVisible(caller, route)) throw createRouteNotFoundError(routeId);
    return route;
  }

  deleteRoute(routeId: string): void {
    this.routes.delete(routeId);
    this.saves = this.saves.filter((save) => save.routeId !== routeId);
    for (const session of this.sessions.values()) if (session.routeId === routeId) session.routeId = null;
  }

  insertSave(userId: string, routeId: string): void {
    this.deleteSave(userId, routeId);
    this.saves.unshift({ userId, routeId });
  }

  deleteSave(userId: string, routeId: string): void {
    this.saves = this.saves.filter((save) => save.userId !== userId || save.routeId !== routeId);
  }

  private isRouteVisible(caller: UserRow, { visibility, status, ownerId }: Route): boolean {
    if (visibility === 'private') return this.canAccessUser(caller, ownerId);
    return status === 'published' || ownerId === caller.id || (caller.role === 'reviewer' && status !== 'draft');
  }
}
