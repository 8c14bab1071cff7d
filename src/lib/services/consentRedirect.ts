/** The server returns from Google's consent page to `daybraid://oauth`. */
export const CONSENT_REDIRECT_PATH = 'oauth';

/** Also matches Expo Go's form, `exp://192.168.1.2:8081/--/oauth`. */
export function isConsentRedirect(url: string): boolean {
  return url.split('?')[0]?.endsWith(`/${CONSENT_REDIRECT_PATH}`) ?? false;
}
