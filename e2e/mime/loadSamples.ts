import {readFileSync} from 'node:fs';
import path from 'node:path';

type ExpectedValues = {
  fromName: string;
  fromAddress: string;
  subject: string | null;
};

type Sample = {fileName: string; raw: string; expected: ExpectedValues};

/** The messages that expected.json in MIME_DIRECTORY names. `raw` is base64url. */
export function loadSamples(): Sample[] {
  const {MIME_DIRECTORY = ''}: Record<string, string | undefined> = process.env;
  const readFile = (fileName: string) =>
    readFileSync(path.join(MIME_DIRECTORY, fileName));
  const expectedByFileName = JSON.parse(
    readFile('expected.json').toString(),
  ) as Record<string, ExpectedValues>;
  return Object.entries(expectedByFileName).map(([fileName, expected]) => ({
    fileName,
    raw: readFile(fileName).toString('base64url'),
    expected,
  }));
}
