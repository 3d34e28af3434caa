import { Platform } from 'react-native';

import { registerApp } from '@/bootstrap/register-app';
import { deviceFileService } from '@/core/files/device-file-service';

import { browserFileService } from './browser-file-service';
import { createDevBilling } from './dev-billing';

const isBrowser = Platform.OS === 'web';
const urlBillingOption = isBrowser
  ? new URLSearchParams(location.search).get('billing')
  : null;

registerApp({
  billing: createDevBilling(
    urlBillingOption ?? process.env.EXPO_PUBLIC_BILLING ?? 'succeed'
  ),
  files: isBrowser ? browserFileService : deviceFileService,
});
