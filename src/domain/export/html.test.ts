import { html, toCssString } from './html';

describe('html', () => {
  it('escapes an interpolated string', () => {
    expect(html`<p>${'<b>"tea" & \'cake\''}</p>`.markup).toBe(
      '<p>&lt;b&gt;&quot;tea&quot; &amp; &#39;cake&#39;</p>',
    );
  });

  it('escapes the text of nested markup once', () => {
    expect(html`<p>${[html`<b>${'&'}</b>`]}</p>`.markup).toBe('<p><b>&amp;</b></p>');
  });

  it('omits false and null', () => {
    expect(html`<p>${false}${null}</p>`.markup).toBe('<p></p>');
  });
});

describe('toCssString', () => {
  it('escapes quotes, backslashes and the start of a tag', () => {
    expect(toCssString('"a\\</style>')).toBe('"\\22 a\\5c \\3c /style>"');
  });
});
