// This module has no imports, because both the dev server and the dev app load it.

const PASSWORD = 'practice123';

export const TEST_LOGINS = [
  { displayName: 'Test Learner', role: 'learner', phone: '+353870000001', password: PASSWORD },
  { displayName: 'Test Companion', role: 'companion', phone: '+353870000002', password: PASSWORD },
  { displayName: 'Test Reviewer 1', role: 'reviewer', phone: '+353870000003', password: PASSWORD },
  { displayName: 'Test Reviewer 2', role: 'reviewer', phone: '+353870000004', password: PASSWORD },
  { displayName: 'Test Reviewer 3', role: 'reviewer', phone: '+353870000005', password: PASSWORD },
] as const;

export type TestLogin = (typeof TEST_LOGINS)[number];
