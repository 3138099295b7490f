import { errors } from '../i18n/en/errors';
import { ApiError, createResponseError } from './errors';
import { getErrorText, getFormErrorText } from './errorText';

test('an unanswered request has the offline text', () => {
  expect(getErrorText(new ApiError('offline'))).toBe("You're offline — try again.");
});

test('a gateway’s HTML error page counts as offline', () => {
  expect(createResponseError(502, '<html>Bad Gateway</html>').code).toBe('offline');
});

test('a rate limit names the wait in whole minutes', () => {
  const error = createResponseError(429, { status: 429, code: 'rate_limited', retryAfterSec: 61 });

  expect(getErrorText(error)).toContain('in 2 minutes');
});

test('a code from a newer server is not shown', () => {
  const error = createResponseError(409, { status: 409, code: 'added_later' });

  expect(getErrorText(error)).toBe(errors.unexpected);
});

test('a programming error’s message is not shown', () => {
  expect(getErrorText(new TypeError('x is undefined'))).toBe(errors.unexpected);
});

test('a form shows its field’s error before the general one', () => {
  const fieldErrors = [{ field: 'to', code: 'sms_unsupported' }];
  const problem = { status: 422, code: 'validation_failed', errors: fieldErrors };

  expect(getFormErrorText(createResponseError(422, problem))).toBe(errors.field.sms_unsupported);
});
