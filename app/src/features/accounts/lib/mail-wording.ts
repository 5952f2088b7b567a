export const NO_MAIL = 'This server sends no email.';
export const ASK_THE_OPERATOR = 'Ask whoever runs it for your link.';

export function reminderText(subject: string, sendsMail: boolean | undefined): string {
  const state = `${subject} is not verified yet.`;
  if (sendsMail === undefined) return state;
  return `${state} ${sendsMail ? 'Look for the link in your inbox.' : `${NO_MAIL} ${ASK_THE_OPERATOR}`}`;
}

export const resetRequestedText = (email: string, sendsMail: boolean | undefined): string =>
  `If ${email} has an account, ${sendsMail ? 'a reset link is on its way' : 'the server has made a reset link'}. It works for an hour.`;
