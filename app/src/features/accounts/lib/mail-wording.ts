export const NO_MAIL = 'This server sends no email.';
export const ASK_THE_OPERATOR = 'Ask whoever runs it for your link.';

export function reminderText(email: string, sendsMail: boolean | undefined): string {
  if (sendsMail) return `${email} is not verified yet. Open the link in your email.`;
  return `${email} is not verified yet.${sendsMail === false ? ` ${NO_MAIL} ${ASK_THE_OPERATOR}` : ''}`;
}

export const resetRequestedText = (email: string, sendsMail: boolean | undefined): string =>
  `If ${email} has an account, ${sendsMail ? 'a reset link is on its way' : 'the server has made a reset link'}. It works for an hour.`;
