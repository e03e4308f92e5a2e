import { formatCount } from './format-count';

describe('formatCount', () => {
  it('uses the singular for one', () => {
    expect(formatCount(1, 'take', 'takes')).toBe('1 take');
  });

  it('uses the plural for zero', () => {
    expect(formatCount(0, 'take', 'takes')).toBe('0 takes');
  });

  it('groups thousands', () => {
    expect(formatCount(1200, 'word', 'words')).toBe('1,200 words');
  });
});
