import {normalizeSearchText} from '../messages/normalize-search-text.js';

/** Regular-expression sources, written in lower case without accents or hyphens. */
interface Vocabulary {
  /** Phrases that name a sign-in code, a sign-in link or a password reset. */
  signInPhrases: string[];
  /** Phrases that present a code without saying what it is for. */
  codePhrases: string[];
  /** Words that give such a code another purpose: a discount, a booking, a parcel. */
  otherPurposeWords: string[];
}

/** Four to eight digits, possibly in two groups. */
const DIGITS = String.raw`(\d{4,8}|\d{3,4} \d{3,4})`;
/** Up to three words, such as the name of a service. */
const WORDS = String.raw`(\S+ ){0,3}`;

const VOCABULARIES: Record<string, Vocabulary> = {
  english: {
    signInPhrases: [
      '(verification|security|sign ?in|log ?in|authentication|2fa|two (factor|step)|reset) (code|passcode|pin)',
      '(one time|single use|temporary) (password|passcode|pin)',
      '(sign ?in|log ?in|magic) link',
      `(code|link|${DIGITS}) ${WORDS}to (sign ?in|log ?in|verify|confirm your (account|email|identity))`,
      `otp:? ${WORDS}(is:? )?${DIGITS}`,
      `(click|tap) ${WORDS}(below|here) to (sign|log) ?in`,
      `reset (your|the) ${WORDS}password`,
      'password (reset|recovery)|reset password|your otp',
    ],
    codePhrases: [
      '(one time|single use|confirmation) code',
      `(your|this|following) ${WORDS}(code|passcode|pin)( (for ${WORDS})?is)?:? ${DIGITS}`,
      `(enter (the )?code|code below):? ${DIGITS}`,
      "(do not|don't|never) share this (code|otp|pin)",
      `${DIGITS} is (your|the) ${WORDS}(code|passcode|otp)`,
    ],
    otherPurposeWords: [
      'discount',
      'promo(tion(al)?)?',
      'coupon',
      'voucher',
      'sale',
      'checkout',
      'gift',
      'referral',
      'shipping',
      String.raw`\d+ off`,
      String.raw`save \W?\d+`,
      '(?<!in )order',
      'trip',
      'booking',
      'reservation',
      'flight',
      'tracking',
      'zip',
      'postal',
      'door',
    ],
  },
  spanish: {
    signInPhrases: [
      '(codigo|clave) de (verificacion|seguridad|acceso|inicio de sesion|autenticacion)',
      '(contrasena|clave) (de un solo uso|temporal)',
      'enlace (de (acceso|inicio de sesion)|magico)',
      `(codigo|enlace) ${WORDS}para (iniciar sesion|verificar)`,
      `(restablecer?|restablezca|restablecimiento|recuperar?|recuperacion) ${WORDS}contrasena`,
    ],
    codePhrases: [
      'codigo de un solo uso',
      `[ts]u codigo:? ${WORDS}${DIGITS}`,
      `${DIGITS} es [ts]u codigo`,
    ],
    otherPurposeWords: [
      'descuento',
      'promocion(al)?',
      'cupon',
      'oferta',
      'regalo',
      'reserva',
      'seguimiento',
    ],
  },
  german: {
    signInPhrases: [
      '(bestatigungs|verifizierungs|verifikations|sicherheits|anmelde|authentifizierungs|zugangs) ?code',
      'einmal ?(passwort|kennwort|pin)',
      'anmelde ?link',
      '(code|link) (zum anmelden|zum einloggen|zur anmeldung)',
      `(passworts?|kennworts?) ${WORDS}zuruck((zu)?setzen)?`,
      `zuruck(setzen|setzung) ${WORDS}(passwort|kennwort)e?s`,
      '(passwort|kennwort)zurucksetzung',
    ],
    codePhrases: [
      'einmal ?code',
      `(dein|ihr) ${WORDS}code:? ${WORDS}${DIGITS}`,
      `${DIGITS} ist (dein|ihr) ${WORDS}code`,
    ],
    otherPurposeWords: [
      'rabatt(code)?',
      'gutschein(code)?',
      'aktionscode',
      'angebot',
      'buchung',
      'sendung',
    ],
  },
  french: {
    signInPhrases: [
      "code (de (verification|securite|connexion|validation)|d'authentification)",
      'mot de passe (a usage unique|temporaire)',
      'lien (de connexion|magique)',
      `(code|lien) ${WORDS}pour (vous|te|se) connecter`,
      `reinitialis(e[rz]?|ation) ${WORDS}mot de passe`,
    ],
    codePhrases: [
      'code a usage unique',
      `(votre|ton) code:? ${WORDS}${DIGITS}`,
      `${DIGITS} est (votre|ton) code`,
    ],
    otherPurposeWords: [
      'reduction',
      'remise',
      'promotionnel',
      'soldes',
      'cadeau',
      'parrainage',
      'suivi',
    ],
  },
  portuguese: {
    signInPhrases: [
      'codigo de (verificacao|seguranca|acesso|login|autenticacao|inicio de sessao)',
      'senha (de uso unico|temporaria)',
      'link (de (acesso|login)|magico)',
      `(codigo|link) ${WORDS}para (entrar|fazer login|iniciar sessao)`,
      `(redefinir|redefina|redefinicao|recuperar|recuperacao|repor) ${WORDS}(senha|palavra passe)`,
    ],
    codePhrases: [
      'codigo de (uso unico|utilizacao unica)',
      `[st]eu codigo:? ${WORDS}${DIGITS}`,
      `${DIGITS} e (o )?[st]eu codigo`,
    ],
    otherPurposeWords: [
      'desconto',
      'promocao',
      'cupom',
      'cupao',
      'rastreio',
      'rastreamento',
    ],
  },
};

function compilePattern(key: keyof Vocabulary): RegExp {
  const sources = Object.values(VOCABULARIES).flatMap(
    vocabulary => vocabulary[key],
  );
  return new RegExp(String.raw`\b(${sources.join('|')})\b`);
}

const SIGN_IN_PATTERN = compilePattern('signInPhrases');
const CODE_PATTERN = compilePattern('codePhrases');
const OTHER_PURPOSE_PATTERN = compilePattern('otherPurposeWords');
const PERCENTAGE_PATTERN = /\d ?%/;
/** Fraud advice names a code without containing one. */
const FRAUD_ADVICE_PATTERN = /\bnever ask [^.:!]*/g;

/** True when the subject or snippet has a one-time code, a sign-in link or a password reset. */
export function containsSignInCode({
  subject,
  snippet,
}: {
  subject: string;
  snippet: string;
}): boolean {
  const text = normalizeSearchText(
    `${subject}: ${snippet}`.replace(/\p{Pd}/gu, ' '),
  ).replace(FRAUD_ADVICE_PATTERN, '');
  if (SIGN_IN_PATTERN.test(text)) {
    return true;
  }
  return (
    CODE_PATTERN.test(text) &&
    !OTHER_PURPOSE_PATTERN.test(text) &&
    !PERCENTAGE_PATTERN.test(text)
  );
}
