import i18n, { featureTexts } from './i18n';

/** The user's wording of `error`: the entry `errors.<code>` of any translation file. */
export function getErrorText({ code, details }) {
  const featureKeys = Object.keys(featureTexts).map((feature) => `${feature}.errors.${code}`);
  return i18n.t([`errors.${code}`, ...featureKeys, 'errors.unknown'], { ...details });
}

/** The user's wording of a zod `issue` on a form field. */
export function getValidationText(issue) {
  const isText = issue.origin === 'string';
  if (issue.input == null || issue.input === '') return i18n.t('validation.required');
  if (issue.format === 'email') return i18n.t('validation.email');
  if (issue.code === 'too_big') {
    return i18n.t(isText ? 'validation.tooLong' : 'validation.tooHigh', { limit: issue.maximum });
  }
  if (issue.code === 'too_small') {
    return i18n.t(isText ? 'validation.tooShort' : 'validation.tooLow', { limit: issue.minimum });
  }
  return i18n.t('validation.invalid');
}
