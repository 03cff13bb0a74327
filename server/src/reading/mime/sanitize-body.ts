import sanitizeHtml, {
  type Attributes,
  type IOptions,
  type Tag,
} from 'sanitize-html';

import type {MailAttachment, SanitizedBody} from './parsed-mail.js';

/** Inline images beyond this total are listed as attachments instead. */
const MAX_EMBEDDED_BYTES = 4 * 1024 * 1024;
const REMOTE_URL_PATTERN = /^(https?:)?\/\//i;

const SANITIZER_OPTIONS: IOptions = {
  allowedTags: [
    ...sanitizeHtml.defaults.allowedTags,
    ...'big center del font img ins strike style tt'.split(' '),
  ],
  allowedAttributes: {
    '*': 'align bgcolor border class dir height id lang style title valign width'.split(
      ' ',
    ),
    a: ['href'],
    font: ['color', 'face', 'size'],
    img: ['alt', 'data-remote-src', 'src'],
    ol: ['start', 'type'],
    table: ['cellpadding', 'cellspacing', 'role'],
    td: ['colspan', 'rowspan'],
    th: ['colspan', 'rowspan'],
  },
  allowedSchemes: ['http', 'https', 'mailto', 'tel'],
  allowedSchemesByTag: {img: ['data']},
  nonTextTags: ['script', 'textarea', 'option', 'title', 'xml'],
  // Mail depends on its style sheets. The app's Content-Security-Policy stops
  // CSS from loading remote content.
  allowVulnerableTags: true,
  parseStyleAttributes: false,
};

/** Removes active content, embeds inline images and disables remote ones. */
export function sanitizeBody(
  unsafeHtml: string,
  attachments: MailAttachment[],
): SanitizedBody {
  return new BodySanitizer(attachments).sanitizeHtml(unsafeHtml);
}

class BodySanitizer {
  private readonly attachments: MailAttachment[];
  private readonly embeddedIndexes = new Set<number>();
  private embeddedByteCount = 0;
  private hasRemoteImages = false;
  private hasBackground = false;

  constructor(attachments: MailAttachment[]) {
    this.attachments = attachments;
  }

  sanitizeHtml(unsafeHtml: string): SanitizedBody {
    const html = sanitizeHtml(unsafeHtml, {
      ...SANITIZER_OPTIONS,
      transformTags: {
        '*': (tagName, attributes) => this.transformTag(tagName, attributes),
      },
    }).replace(
      /(<style[^>]*>)(.*?)(?=<\/style>)/gs,
      (_match, startTag: string, css: string) =>
        startTag + this.transformCss(css),
    );
    return {
      html: html.trim(),
      hasRemoteImages: this.hasRemoteImages,
      hasBackground: this.hasBackground,
      embeddedIndexes: [...this.embeddedIndexes],
    };
  }

  private transformTag(tagName: string, attributes: Attributes): Tag {
    const {bgcolor, style = ''} = attributes;
    const attribs = {
      ...attributes,
      // `body` becomes a `div`, which has no `bgcolor` attribute.
      style: this.transformCss(
        tagName === 'body' && bgcolor
          ? `background:${bgcolor};${style}`
          : style,
      ),
    };
    this.hasBackground ||= Boolean(bgcolor);
    return {
      tagName: tagName === 'body' ? 'div' : tagName,
      attribs: tagName === 'img' ? this.transformImage(attribs) : attribs,
    };
  }

  private transformImage({
    src = '',
    'data-remote-src': _senderValue,
    ...attributes
  }: Attributes): Attributes {
    const {width, height, style = ''} = attributes;
    // Keeps the declared shape, of a stretched spacer too, when the image is scaled down.
    const aspectRatio =
      Number(width) > 0 && Number(height) > 0
        ? `aspect-ratio:${width}/${height};`
        : '';
    // The app expects `data-remote-src` to be the first attribute.
    return {
      ...this.resolveImageSource(src.trim()),
      ...attributes,
      style: aspectRatio + style,
    };
  }

  private resolveImageSource(source: string): Attributes {
    if (REMOTE_URL_PATTERN.test(source)) {
      this.hasRemoteImages = true;
      // Both mobile platforms block cleartext requests.
      return {
        'data-remote-src': source.replace(REMOTE_URL_PATTERN, 'https://'),
      };
    }
    return source.startsWith('data:image/')
      ? {src: source}
      : this.embedImage(source);
  }

  private embedImage(source: string): Attributes {
    const image = this.attachments.find(
      ({contentId, mimeType}) =>
        contentId &&
        source === `cid:${contentId}` &&
        mimeType.startsWith('image/'),
    );
    if (
      !image ||
      this.embeddedByteCount + image.content.length > MAX_EMBEDDED_BYTES
    ) {
      return {};
    }
    this.embeddedByteCount += image.content.length;
    this.embeddedIndexes.add(image.index);
    return {
      src: `data:${image.mimeType};base64,${Buffer.from(image.content).toString('base64')}`,
    };
  }

  /** Runs after the sanitizer, so no replacement may complete a `</style>` tag. */
  private transformCss(css: string): string {
    this.hasRemoteImages ||= /background[^;{}]{0,200}url\(["'\s]*https:/i.test(
      css,
    );
    this.hasBackground ||=
      /background(-color|-image)?\s*:(?!\s*(transparent|none|inherit|initial)\s*(;|}|$))/i.test(
        css,
      );
    return (
      css
        // The view grows to its content, so a viewport-relative height would grow without end.
        .replace(/(?<=height: ?)[\d.]+[dsl]?vh\b/gi, 'auto')
        // The app chooses the colours for dark mode.
        .replace(/prefers-color-scheme\s*:\s*dark/gi, 'max-width:0')
        .replace(/(?<!-)(color\s*:[^;!<]{1,50})!\s*important/gi, '$1')
    );
  }
}
