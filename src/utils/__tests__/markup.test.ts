import { escapeMarkup, html } from '../markup';

it('escapes the characters that end text or an attribute', () => {
  expect(escapeMarkup(`<a b="c" d='e'>&amp;`)).toBe('&lt;a b=&quot;c&quot; d=&#39;e&#39;&gt;&amp;amp;');
});

it('drops the characters that XML forbids and keeps an emoji', () => {
  expect(escapeMarkup('a\u0000\u001b\ud800b\uffff🦅\n')).toBe('ab🦅\n');
});

it('escapes a string once, however deeply its template is nested', () => {
  expect(html`<b>${[html`<i>${'<'}</i>`]}</b>`.markup).toBe('<b><i>&lt;</i></b>');
});

it('renders 0, but not null or false', () => {
  expect(html`${0}${null}${false}`.markup).toBe('0');
});
