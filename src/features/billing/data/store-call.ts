import { AppError } from '@/core/errors/app-error';

const STORE_TIMEOUT_MS = 15_000;

/** For a native call that waits for the user, and so must not time out. */
export async function callStore<T>(
  callName: string,
  call: () => Promise<T>
): Promise<T> {
  try {
    return await call();
  } catch (cause) {
    throw new AppError('store_unavailable', `${callName} failed`, { cause });
  }
}

export function callStoreWithTimeout<T>(
  callName: string,
  call: () => Promise<T>
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      const message = `${callName} timed out after ${STORE_TIMEOUT_MS} ms`;
      reject(new AppError('store_unavailable', message));
    }, STORE_TIMEOUT_MS);

    callStore(callName, call)
      .finally(() => clearTimeout(timeoutId))
      .then(resolve, reject);
  });
}
