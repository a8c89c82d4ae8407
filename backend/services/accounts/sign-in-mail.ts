import { SIGN_IN_CODE_MINUTES } from '@buurtbaken/schemas/users';
import type { CodeRequest } from '@buurtbaken/schemas/users';
import type { Mail } from '../../core/mail.ts';

export function signInMail({ email, language }: CodeRequest, code: string): Mail {
  const wording = {
    nl: {
      subject: 'Je inlogcode voor Buurtbaken',
      text: `Je inlogcode is ${code}\n\nDe code is ${SIGN_IN_CODE_MINUTES} minuten geldig. Deel hem met niemand.\nHeb je geen code aangevraagd? Dan hoef je niets te doen.`,
    },
    en: {
      subject: 'Your Buurtbaken sign-in code',
      text: `Your sign-in code is ${code}\n\nIt is valid for ${SIGN_IN_CODE_MINUTES} minutes. Don't share it with anyone.\nIf you didn't ask for a code, you can ignore this e-mail.`,
    },
  };
  return { to: email, ...wording[language], terminalLine: `Sign-in code for ${email}: ${code}` };
}
