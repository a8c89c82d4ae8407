import { SIGN_IN_CODE_MINUTES } from '@buurtbaken/schemas/users';
import type { CodeRequest } from '@buurtbaken/schemas/users';
import type { Mail } from '../../core/mail.ts';

const WORDING = {
  nl: {
    subject: 'Je inlogcode voor Buurtbaken',
    code: 'Je inlogcode is',
    backup: 'Werkt die code niet? Vul dan deze reservecode in:',
    advice: `De code is ${SIGN_IN_CODE_MINUTES} minuten geldig. Deel hem met niemand.\nHeb je geen code aangevraagd? Dan hoef je niets te doen.`,
  },
  en: {
    subject: 'Your Buurtbaken sign-in code',
    code: 'Your sign-in code is',
    backup: "If that code doesn't work, enter this backup code:",
    advice: `It is valid for ${SIGN_IN_CODE_MINUTES} minutes. Don't share it with anyone.\nIf you didn't ask for a code, you can ignore this e-mail.`,
  },
};

export function signInMail(
  { email, language }: CodeRequest,
  code: string,
  backupCode?: string,
): Mail {
  const wording = WORDING[language];
  const backup = backupCode?.match(/\d{4}/g)?.join(' ');
  const backupParagraph = backup ? `${wording.backup}\n${backup}\n\n` : '';
  const backupLine = backup ? `\nBackup code for ${email}: ${backup}` : '';
  return {
    to: email,
    subject: wording.subject,
    text: `${wording.code} ${code}\n\n${backupParagraph}${wording.advice}`,
    terminalText: `Sign-in code for ${email}: ${code}${backupLine}`,
  };
}
