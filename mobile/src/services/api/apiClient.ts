import {
  type ApproveBody,
  authResponseSchema,
  type CompanionLinkBody,
  companionLinkSchema,
  deletionRequestSchema,
  type DraftBody,
  type LoginBody,
  mapMetadataSchema,
  type PracticeRequestBody,
  practiceRequestSchema,
  type RegisterBody,
  type RejectBody,
  type ResetPasswordBody,
  type RoutePreviewBody,
  routePreviewSchema,
  routeSchema,
  routeSummarySchema,
  savedRouteSchema,
  type SessionBody,
  sessionSchema,
  type SmsCodeBody,
  townSchema,
  type UpdateUserBody,
  userSchema,
} from '@third-exit/core/api';
import type { Coordinate } from '@third-exit/core/geo';
import { createHttpClient, type HttpClientOptions } from './httpClient';

export type ApiClient = ReturnType<typeof createApiClient>;

/** Returns one typed function for each endpoint. */
export function createApiClient(options: HttpClientOptions) {
  const { sendRequest, requestJson } = createHttpClient(options);

  return {
    sendSmsCode: (body: SmsCodeBody) => sendRequest('POST', '/auth/sms-code', body),
    registerUser: (body: RegisterBody) => requestJson('POST', '/auth/register', authResponseSchema, body),
    logIn: (body: LoginBody) => requestJson('POST', '/auth/login', authResponseSchema, body),
    resetPassword: (body: ResetPasswordBody) => sendRequest('POST', '/auth/reset', body),
    logOut: () => sendRequest('POST', '/auth/logout'),

    getUser: () => requestJson('GET', '/me', userSchema),
    updateUser: (body: UpdateUserBody) => requestJson('PATCH', '/me', userSchema, body),
    requestDeletion: () => requestJson('POST', '/deletion-requests', deletionRequestSchema),

    getCompanionLinks: () => requestJson('GET', '/companion-links', companionLinkSchema.array()),
    createCompanionLink: (body: CompanionLinkBody) =>
      requestJson('POST', '/companion-links', companionLinkSchema, body),
    deleteCompanionLink: (linkId: string) => sendRequest('DELETE', `/companion-links/${linkId}`),

    searchTowns: (query: string) =>
      requestJson('GET', `/towns?${new URLSearchParams({ q: query })}`, townSchema.array()),
    getNearestTowns: ({ lat, lon }: Coordinate) =>
      requestJson('GET', `/towns?lat=${lat}&lon=${lon}`, townSchema.array()),

    getTownRoutes: (townId: string) => requestJson('GET', `/routes?townId=${townId}`, routeSummarySchema.array()),
    getRoute: (routeId: string) => requestJson('GET', `/routes/${routeId}`, routeSchema),
    getSavedRoutes: () => requestJson('GET', '/saved-routes', savedRouteSchema.array()),
    saveRoute: (routeId: string) => sendRequest('PUT', `/saved-routes/${routeId}`),
    unsaveRoute: (routeId: string) => sendRequest('DELETE', `/saved-routes/${routeId}`),

    getDrafts: () => requestJson('GET', '/drafts', routeSummarySchema.array()),
    previewRoute: (body: RoutePreviewBody) => requestJson('POST', '/route-previews', routePreviewSchema, body),
    createDraft: (body: DraftBody) => requestJson('POST', '/routes', routeSchema, body),
    updateDraft: (routeId: string, body: DraftBody) => requestJson('PUT', `/routes/${routeId}`, routeSchema, body),
    deleteDraft: (routeId: string) => sendRequest('DELETE', `/routes/${routeId}`),
    submitRoute: (routeId: string) => requestJson('POST', `/routes/${routeId}/submit`, routeSchema),
    getReviewQueue: () => requestJson('GET', '/review-queue', routeSummarySchema.array()),
    approveRoute: (routeId: string, body: ApproveBody) =>
      requestJson('POST', `/routes/${routeId}/approve`, routeSchema, body),
    rejectRoute: (routeId: string, body: RejectBody) =>
      requestJson('POST', `/routes/${routeId}/reject`, routeSchema, body),

    createPracticeRequest: (body: PracticeRequestBody) =>
      requestJson('POST', '/practice-requests', practiceRequestSchema, body),
    acceptPracticeRequest: (requestId: string) =>
      requestJson('POST', `/practice-requests/${requestId}/accept`, practiceRequestSchema),
    discardPracticeRequest: (requestId: string) =>
      requestJson('POST', `/practice-requests/${requestId}/discard`, practiceRequestSchema),

    uploadSession: (body: SessionBody) => requestJson('POST', '/sessions', sessionSchema, body),
    /** `before` is the `startedAt` of the last session on the previous page. */
    getHistory: (before?: string) =>
      requestJson('GET', before ? `/history?${new URLSearchParams({ before })}` : '/history', sessionSchema.array()),

    getMapMetadata: () => requestJson('GET', '/tiles/metadata', mapMetadataSchema),
  };
}
