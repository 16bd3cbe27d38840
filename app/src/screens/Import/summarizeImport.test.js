import { expect, it } from 'vitest';
import { buildResultSections } from './summarizeImport.js';

it('lists failed and partial imports first, and the newest activity first in each section', () => {
  const files = [
    ['old', 'imported', null, '2016-01-01'],
    ['cut', 'imported', 'truncated', '2018-01-01'],
    ['new', 'imported', null, '2026-01-01'],
    ['empty', 'failed', 'empty_file'],
  ].map(([name, status, reason, localDate]) => ({
    name,
    status,
    reason,
    activities: localDate ? [{ localDate }] : [],
  }));
  expect(buildResultSections(files)).toMatchObject([
    { key: 'failed', data: [{ name: 'empty' }] },
    { key: 'partial', data: [{ name: 'cut' }] },
    { key: 'imported', data: [{ name: 'new' }, { name: 'old' }] },
  ]);
});
