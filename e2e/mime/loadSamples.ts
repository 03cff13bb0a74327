import {readFileSync} from 'node:fs';
import path from 'node:path';

export type ExpectedValues = {
  fromName: string;
  fromAddress: string;
  subject: string | null;
  bodyPhrase: string | null;
  attachmentFileNames: string[];
  /** The members of `attachmentFileNames` that the body shows as images. */
  inlineFileNames: string[];
};

type Sample = {fileName: string; raw: string; expected: ExpectedValues};

/** The messages that expected.json in MIME_DIRECTORY names. `raw` is base64url. */
export function loadSamples(): Sample[] {
  const directory = process.env.MIME_DIRECTORY ?? '';
  const readFile = (fileName: string) =>
    readFileSync(path.join(directory, fileName));
  const expectedByFileName = JSON.parse(
    readFile('expected.json').toString(),
  ) as Record<string, ExpectedValues>;
  return Object.entries(expectedByFileName).map(([fileName, expected]) => ({
    fileName,
    raw: readFile(fileName).toString('base64url'),
    expected,
  }));
}
