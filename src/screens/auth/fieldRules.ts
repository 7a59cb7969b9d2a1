import { countCharacters } from '../../utils/text';
import type { FieldRule } from './useAccountForm';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;
const EMAIL_MESSAGE = 'Enter an email address, such as name@yourclub.com.';

export const MAX_NAME_LENGTH = 100;
export const PASSWORD_HINT = `${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters. A few unrelated words work well.`;

export const NAME_RULE: FieldRule = {
  validate: (name) => (name.trim() ? null : 'Enter your name.'),
  refusalMessage: 'This has a character that isn’t allowed.',
};

export const EMAIL_RULE: FieldRule = {
  validate: (email) => (email.includes('@') ? null : EMAIL_MESSAGE),
  refusalMessage: EMAIL_MESSAGE,
};

export const CURRENT_PASSWORD_RULE: FieldRule = {
  validate: (password) => (password ? null : 'Enter your current password.'),
  refusalMessage: 'That isn’t your current password.',
};

export const NEW_PASSWORD_RULE: FieldRule = {
  validate: (password) => {
    const length = countCharacters(password);
    if (length < MIN_PASSWORD_LENGTH) return `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
    return length > MAX_PASSWORD_LENGTH ? `Use at most ${MAX_PASSWORD_LENGTH} characters.` : null;
  },
  refusalMessage: 'This has a character that isn’t allowed.',
};
