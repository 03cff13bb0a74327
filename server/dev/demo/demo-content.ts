import {escape} from 'es-toolkit';

interface Newsletter {
  brandName: string;
  brandColor: string;
  domain: string;
  heading: string;
  text: string;
}

/** A 600 px table layout with a tracking pixel, as marketing tools produce. */
export function renderNewsletter({
  brandName,
  brandColor,
  domain,
  heading,
  text,
}: Newsletter): string {
  const paragraphs = text
    .split('\n\n')
    .map(paragraph => `<p style="margin:0 0 16px">${escape(paragraph)}</p>`);
  return `<!doctype html>
<html><body style="margin:0;background:#f3f1ec;font-family:Helvetica,Arial,sans-serif">
  <div style="display:none">${escape(text)}</div>
  <table width="600" align="center" cellpadding="28" cellspacing="0" style="background:#ffffff">
    <tr><td style="background:${brandColor};color:#ffffff;font:bold 26px Georgia,serif">${escape(brandName)}</td></tr>
    <tr><td style="color:#222222;font-size:17px;line-height:1.55">
      <h1 style="margin:0 0 16px;font:bold 28px Georgia,serif">${escape(heading)}</h1>
      ${paragraphs.join('')}
      <a href="https://${domain}/latest" style="display:inline-block;padding:12px 24px;border-radius:6px;background:${brandColor};color:#ffffff;text-decoration:none">Read more</a>
    </td></tr>
    <tr><td style="color:#666666;font-size:13px;border-top:1px solid #e5e5e5">
      You subscribed at ${domain}. <a href="https://${domain}/unsubscribe" style="color:#666666">Unsubscribe</a>
      <img src="https://${domain}/open.gif" width="1" height="1" alt="">
    </td></tr>
  </table>
</body></html>`;
}

/** A one-page PDF that shows `title`, which must be ASCII without parentheses. */
export function buildPdf(title: string): Buffer {
  const content = `BT /F1 24 Tf 72 760 Td (${title}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  const entryCount = objects.length + 1;
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  return Buffer.from(
    `${body}${crossReferences}trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`,
  );
}
