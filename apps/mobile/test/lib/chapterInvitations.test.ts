import { splitHandleList } from '../../src/lib/chapterInvitations';

describe('splitHandleList', () => {
  it('splits at commas, semicolons, tabs and line breaks', () => {
    expect(splitHandleList('ana, ben;cai\tdev\r\neli，fay\n')).toEqual(['ana', 'ben', 'cai', 'dev', 'eli', 'fay']);
  });

  it('splits unmistakable handles at spaces', () => {
    expect(splitHandleList('@ana ben_silva')).toEqual(['@ana', 'ben_silva']);
  });

  it('splits profile links at spaces', () => {
    expect(splitHandleList('https://example.com/u/ana https://example.com/u/ben')).toHaveLength(2);
  });

  it('keeps a full name as one entry', () => {
    expect(splitHandleList('Ana Silva')).toEqual(['Ana Silva']);
  });

  it('drops a repeated handle', () => {
    expect(splitHandleList('ana, ana')).toEqual(['ana']);
  });
});
