import { isConsentRedirect } from './consentRedirect';

test.each([
  ['daybraid://oauth?code=abc&state=xyz', true],
  ['exp://192.168.1.2:8081/--/oauth?error=access_denied', true],
  ['daybraid://settings', false],
  ['daybraid://item/new?title=/oauth', false],
])('isConsentRedirect(%s) is %s', (url, expected) => {
  expect(isConsentRedirect(url)).toBe(expected);
});
