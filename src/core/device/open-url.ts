import { ResultAsync } from 'neverthrow';
import { Linking } from 'react-native';

import { AppError, type AppErrorCode } from '../errors/app-error';
import { toAppResult } from '../errors/to-app-result';

export function openUrl(
  url: string,
  errorCode: AppErrorCode
): ResultAsync<unknown, AppError> {
  return toAppResult(Linking.openURL(url), errorCode, `openURL("${url}")`);
}
