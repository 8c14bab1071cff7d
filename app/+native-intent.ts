import { isConsentRedirect } from '@/lib/services/consentRedirect';

type SystemPath = { path: string; initial: boolean };

/** Android also delivers the consent redirect to the router, which must stay on its screen. */
export function redirectSystemPath({ path, initial }: SystemPath): string | null {
  if (!isConsentRedirect(path)) return path;
  return initial ? '/' : null;
}
