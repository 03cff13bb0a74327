import {type BinaryToTextEncoding, createHash} from 'node:crypto';

export {randomUUID} from 'node:crypto';

export const CryptoDigestAlgorithm = {SHA256: 'SHA-256'};
export const CryptoEncoding = {HEX: 'hex', BASE64: 'base64'};

export const digestStringAsync = (
  algorithm: string,
  data: string,
  options?: {encoding: BinaryToTextEncoding},
) =>
  Promise.resolve(
    createHash(algorithm)
      .update(data)
      .digest(options?.encoding ?? 'hex'),
  );
