import { i18n } from '../../i18n/i18n';
import { translateMessage } from '../../i18n/translateMessage';
import { isApiFailure } from './ApiError';

/** What to tell the user about any error, in their language. */
export function failureText(error: unknown): string {
  if (!isApiFailure(error)) {
    return i18n.t('app:failure.unexpected');
  }
  switch (error.code) {
    case 'network':
      return i18n.t('app:failure.network');
    case 'timeout':
      return i18n.t('app:failure.timeout');
    case 'server_address':
      return i18n.t('app:failure.serverAddress');
    case 'not_signed_in':
      return i18n.t('app:failure.signedOut');
  }
  return error.status === 403
    ? i18n.t('app:failure.forbidden')
    : translateMessage(error.message);
}
