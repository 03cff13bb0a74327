import {describe, expect, it} from 'vitest';

import type {MailAttachment} from './parsed-mail.js';
import {sanitizeBody} from './sanitize-body.js';

function createInlineImage(content: Uint8Array): MailAttachment {
  return {
    index: 0,
    fileName: 'logo.png',
    mimeType: 'image/png',
    contentId: 'logo',
    content,
  };
}

describe('sanitizeBody', () => {
  it.each([
    ['<script>alert(1)</script><p>Hi</p>', '<p>Hi</p>'],
    ['<p onclick="alert(1)">Hi</p>', '<p>Hi</p>'],
    ['<a href="javascript:alert(1)">Hi</a>', '<a>Hi</a>'],
    ['<form action="https://shop.test"><input name="card">Hi</form>', 'Hi'],
    ['<iframe src="https://shop.test"></iframe>Hi', 'Hi'],
    ['<meta http-equiv="refresh" content="0;url=https://shop.test">Hi', 'Hi'],
    ['<link rel="stylesheet" href="https://shop.test/a.css">Hi', 'Hi'],
    ['<base href="https://shop.test">Hi', 'Hi'],
    ['<head><title>Newsletter</title></head>Hi', 'Hi'],
  ])('reduces %s to %s', (html, expectedHtml) => {
    expect(sanitizeBody(html, []).html).toBe(expectedHtml);
  });

  it('forms no end tag when it rewrites a style sheet', () => {
    const html = '<style>p{color:<!important/style><form></form></style>';

    expect(sanitizeBody(html, []).html).toBe(html);
  });

  it('keeps style sheets and table layout', () => {
    const html =
      '<style>td > p{margin:0}</style><table width="600"><tr><td align="center" style="color:red">Hi</td></tr></table>';

    expect(sanitizeBody(html, []).html).toBe(html);
  });

  it('disables a remote image', () => {
    expect(
      sanitizeBody(
        '<img alt="Logo" src="http://shop.test/a.png" srcset="https://shop.test/b.png 2x">',
        [],
      ),
    ).toMatchObject({
      html: '<img data-remote-src="https://shop.test/a.png" alt="Logo" />',
      hasRemoteImages: true,
    });
  });

  it('reports a remote CSS background as a remote image', () => {
    const html = '<style>p{background:url("https://shop.test/a.png")}</style>';

    expect(sanitizeBody(html, []).hasRemoteImages).toBe(true);
  });

  it('embeds an inline image', () => {
    expect(
      sanitizeBody('<img src="cid:logo">', [
        createInlineImage(Buffer.from('png')),
      ]),
    ).toMatchObject({
      html: '<img src="data:image/png;base64,cG5n" />',
      embeddedIndexes: [0],
    });
  });

  it('does not embed an oversized inline image', () => {
    const image = createInlineImage(Buffer.alloc(5 * 1024 * 1024));

    expect(
      sanitizeBody('<img src="cid:logo">', [image]).embeddedIndexes,
    ).toEqual([]);
  });

  it.each([
    ['<p style="color:#000">Hi</p>', false],
    ['<p style="background-color: transparent">Hi</p>', false],
    ['<p style="background-color: #fff">Hi</p>', true],
    ['<body bgcolor="#ffffff">Hi</body>', true],
    ['<style>p{background:#fff}</style>', true],
  ])('reports hasBackground for %s as %s', (html, expectedValue) => {
    expect(sanitizeBody(html, []).hasBackground).toBe(expectedValue);
  });

  it('replaces a viewport-relative height', () => {
    expect(sanitizeBody('<p style="min-height: 100vh">Hi</p>', []).html).toBe(
      '<p style="min-height: auto">Hi</p>',
    );
  });
});
