import type { StoredSpeedRun } from '../../src/types';

export const RUNNING_RUN: StoredSpeedRun = {
  id: 'run-1',
  accountId: 'account-1',
  url: 'https://example.com/gear',
  strategy: 'mobile',
  status: 'running',
  ranAt: '2027-01-09T17:00:00Z',
  startedAt: Date.parse('2027-01-09T17:00:00Z'),
};

export const DONE_RUN: StoredSpeedRun = {
  ...RUNNING_RUN,
  status: 'done',
  score: 84,
  lcpMs: 3100,
  cls: 0.02,
  tbtMs: 0,
  fcpMs: 1200,
  speedIndexMs: 6000,
  fixes: [],
};

export const EARLIER_RUN: StoredSpeedRun = {
  ...DONE_RUN,
  id: 'run-0',
  score: 72,
  startedAt: new Date(2027, 0, 2, 12).getTime(),
};
