import { ResultAsync } from 'neverthrow';
import { Linking } from 'react-native';

import { AppError, type AppErrorCode } from '../errors/app-error';

export function openUrl(
  url: string,
  errorCode: AppErrorCode
): ResultAsync<unknown, AppError> {
  return ResultAsync.fromPromise(
    Linking.openURL(url),
    (cause) => new AppError(errorCode, `openURL("${url}") rejected`, { cause })
  );
}
