type MailDocumentOptions = {
  /** Sanitised by the server. */
  html: string;
  showsRemoteImages: boolean;
  /** Replaces the mail's own text colours, which assume a white page. */
  overridesColors: boolean;
  colors: Record<
    'background' | 'text' | 'textSecondary' | 'accent' | 'separator',
    string
  >;
  fontSize: number;
};

export type MailDocumentEvent =
  {type: 'resize'; height: number} | {type: 'link'; url: string};

/**
 * Fits the document to its view and posts MailDocumentEvents. Wide elements
 * reflow; whatever still overflows is scaled down.
 */
export const MAIL_DOCUMENT_SCRIPT = `(() => {
  const {document, ResizeObserver} = window;
  const content = document.body.firstElementChild;
  const postEvent = event => window.ReactNativeWebView.postMessage(JSON.stringify(event));

  const fitContent = () => {
    const viewWidth = document.documentElement.clientWidth;
    if (viewWidth === 0) return;
    [...content.querySelectorAll('*')]
      .filter(element => element.offsetWidth > viewWidth)
      .forEach(element => element.classList.add('stillpost-wide'));
    const scale = Math.min(1, viewWidth / content.scrollWidth);
    content.style.transform = 'scale(' + scale + ')';
    postEvent({type: 'resize', height: Math.ceil(content.scrollHeight * scale)});
  };
  new ResizeObserver(fitContent).observe(content);
  fitContent();

  document.addEventListener('click', event => {
    const link = event.target.closest('a[href]');
    if (!link) return;
    event.preventDefault();
    postEvent({type: 'link', url: link.getAttribute('href').trim()});
  });
})();
true;`;

const buildStyleSheet = ({
  colors,
  fontSize,
  overridesColors,
}: MailDocumentOptions) => `
  html, body {
    margin: 0 !important; padding: 0 !important; overflow: hidden;
    width: auto !important; min-width: 0 !important; height: 100% !important;
  }
  body {
    background: ${colors.background}; color: ${colors.text};
    font: ${fontSize}px/1.5 -apple-system, Roboto, sans-serif;
    overflow-wrap: break-word; -webkit-text-size-adjust: 100%;
  }
  #stillpost-content { display: flow-root; transform-origin: top left; }
  #stillpost-content:dir(rtl) { transform-origin: top right; }
  :where(p:first-child) { margin-top: 0; }
  :where(p:last-child) { margin-bottom: 0; }
  a { color: ${colors.accent}; overflow-wrap: anywhere; }
  pre { white-space: pre-wrap; }
  blockquote { margin: 12px 0; padding-inline-start: 12px; border-inline-start: 3px solid ${colors.separator}; }
  img { max-width: 100%; }
  img[width] { height: auto; }
  img:not([src]) { color: ${colors.textSecondary}; font-size: 0.8em; }
  img:not([src]):is([alt=""], :not([alt])) { display: none !important; }
  .stillpost-wide {
    width: auto !important; min-width: 0 !important; max-width: 100% !important;
    box-sizing: border-box !important;
  }
  table.stillpost-wide { width: 100% !important; }
  img.stillpost-wide { width: 100% !important; height: auto !important; }
  ${
    overridesColors
      ? `#stillpost-content, #stillpost-content * { color: ${colors.text} !important; }
         #stillpost-content :is(a[href], a[href] *) { color: ${colors.accent} !important; }`
      : ''
  }`;

export const buildMailDocument = (options: MailDocumentOptions): string => {
  const {html, showsRemoteImages} = options;
  const policy = [
    "default-src 'none'",
    "style-src 'unsafe-inline'",
    showsRemoteImages ? 'img-src data: https:' : 'img-src data:',
    "form-action 'none'",
    "base-uri 'none'",
  ].join('; ');
  const content = showsRemoteImages
    ? html.replaceAll('<img data-remote-src=', '<img src=')
    : html;

  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
<style>${buildStyleSheet(options)}</style>
</head>
<body><div id="stillpost-content" dir="auto">${content}</div></body>
</html>`;
};
