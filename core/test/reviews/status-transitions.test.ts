import { describe, expect, it } from 'vitest';
import { applyEdit, applyReview, applySubmission } from '../../src/reviews';

function createState(status, approverIds = []) {
  return { status, ownerId: 'owner', approverIds };
}

describe('applyReview', () => {
  it('keeps a route in review after its first approval', () => {
    expect(applyReview(createState('in_review'), 'first', 'approve')).toEqual({ status: 'in_review' });
  });

  it('publishes on an approval by a second reviewer', () => {
    expect(applyReview(createState('in_review', ['first']), 'second', 'approve')).toEqual({ status: 'published' });
  });

  it('rejects on one rejection, even after an approval', () => {
    expect(applyReview(createState('in_review', ['first']), 'second', 'reject')).toEqual({ status: 'rejected' });
  });

  it.each(['approve', 'reject'])('refuses the decision %s from the owner', (decision) => {
    expect(applyReview(createState('in_review'), 'owner', decision)).toEqual({ errorCode: 'self_review' });
  });

  it('refuses a second decision by the same reviewer', () => {
    const transition = applyReview(createState('in_review', ['first']), 'first', 'approve');

    expect(transition).toEqual({ errorCode: 'already_reviewed' });
  });

  it.each(['draft', 'published', 'rejected'])('refuses a decision on a %s route', (status) => {
    expect(applyReview(createState(status), 'first', 'approve')).toEqual({ errorCode: 'invalid_route_status' });
  });
});

describe('applySubmission', () => {
  it('moves a draft to in_review', () => {
    expect(applySubmission(createState('draft'), 'owner')).toEqual({ status: 'in_review' });
  });

  it.each(['in_review', 'published', 'rejected'])('refuses a route whose status is %s', (status) => {
    expect(applySubmission(createState(status), 'owner')).toEqual({ errorCode: 'invalid_route_status' });
  });

  it('refuses a user other than the owner', () => {
    expect(applySubmission(createState('draft'), 'other')).toEqual({ errorCode: 'forbidden' });
  });
});

describe('applyEdit', () => {
  it.each(['draft', 'rejected'])('returns a %s route to draft', (status) => {
    expect(applyEdit(createState(status), 'owner')).toEqual({ status: 'draft' });
  });

  it.each(['in_review', 'published'])('refuses a route whose status is %s', (status) => {
    expect(applyEdit(createState(status), 'owner')).toEqual({ errorCode: 'invalid_route_status' });
  });

  it('refuses a user other than the owner', () => {
    expect(applyEdit(createState('rejected'), 'other')).toEqual({ errorCode: 'forbidden' });
  });
});
