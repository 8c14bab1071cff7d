import { toNoteSegments, toNoteText } from '.';

describe('toNoteText', () => {
  test.each([
    'if a < b && b > c',
    'R&D &amp; QA',
    'Sam <sam@example.com>',
    'Use the <b> tag',
    '  one\n\n\n\ntwo  ',
  ])('plain text %j stays intact', (notes) => {
    expect(toNoteText(notes, 'event')).toBe(notes);
  });

  test.each([
    ['decodes entities', '<b>Q&amp;A</b> <i>at</i> 5 &lt; 6', 'Q&A at 5 < 6'],
    ['keeps line breaks', '<br>one<br>two<br><br><br>three<br>', 'one\ntwo\n\nthree'],
    ['keeps newlines beside tags', '<b>Agenda</b>\none\n\ntwo', 'Agenda\none\n\ntwo'],
    ['separates paragraphs', '<p>one</p>\n  <p>two</p>', 'one\n\ntwo'],
    ['marks bulleted items', 'Bring:<ul>\n<li>pen</li>\n<li>ink</li></ul>', 'Bring:\n• pen\n• ink'],
    ['numbers ordered items', '<ol><li>mix</li><li>bake</li></ol>', '1. mix\n2. bake'],
    [
      'separates table cells',
      '<table><tr><td>a</td><td>b</td></tr><tr><td>c</td></tr></table>',
      'a b\nc',
    ],
    ['drops styles and scripts', '<style>p{}</style><p>text</p><script>run()</script>', 'text'],
    [
      'keeps the address of a link',
      '<a href="https://example.com/p">Prototype</a>',
      'Prototype (https://example.com/p)',
    ],
    [
      'writes a visible address once',
      '<a href="https://example.com/">example.com</a>',
      'example.com',
    ],
  ])('HTML conversion %s', (_, notes, expected) => {
    expect(toNoteText(notes, 'event')).toBe(expected);
  });
});

describe('toNoteSegments', () => {
  test('markup in a task’s notes is shown as typed', () => {
    expect(toNoteSegments('Replace <br> with <p></p>', 'task')).toEqual([
      { text: 'Replace <br> with <p></p>', url: null },
    ]);
  });

  test('empty notes have no segments', () => {
    expect(toNoteSegments('', 'event')).toEqual([]);
  });

  test('addresses in plain text become links without the punctuation after them', () => {
    expect(
      toNoteSegments('See https://example.com/?a=1&b=2.\nAsk <sam@example.com>', 'event'),
    ).toEqual([
      { text: 'See ', url: null },
      { text: 'https://example.com/?a=1&b=2', url: 'https://example.com/?a=1&b=2' },
      { text: '.\nAsk <', url: null },
      { text: 'sam@example.com', url: 'mailto:sam@example.com' },
      { text: '>', url: null },
    ]);
  });

  test('an address written as text in HTML becomes a link', () => {
    expect(toNoteSegments('<b>example.com</b>', 'event')).toEqual([
      { text: 'example.com', url: 'https://example.com' },
    ]);
  });

  test.each([
    'http://example.com',
    'https://example.com',
    'mailto:sam@example.com',
    'tel:+15550100',
  ])('an anchor to %s is a link', (url) => {
    expect(toNoteSegments(`<a href="${url}">Open <b>this</b></a>`, 'event')).toEqual([
      { text: 'Open this', url },
    ]);
  });

  test.each(['javascript:void(0)', 'daybraid://settings', 'file:///notes.txt', '/relative'])(
    'an anchor to %s is only text',
    (url) => {
      expect(toNoteSegments(`<a href="${url}">Open</a>`, 'event')).toEqual([
        { text: 'Open', url: null },
      ]);
    },
  );

  test('an ftp address in plain text is only text', () => {
    expect(toNoteSegments('ftp://example.com/a', 'event')).toEqual([
      { text: 'ftp://example.com/a', url: null },
    ]);
  });
});
