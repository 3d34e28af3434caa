import { Platform } from 'react-native';

import { registerApp } from '@/bootstrap/register-app';
import { DeviceDateTimePicker } from '@/core/date-time/device-date-time-picker';
import { deviceDocumentStorage } from '@/core/files/device-document-storage';
import { deviceFileService } from '@/core/files/device-file-service';
import { devicePhotoService } from '@/features/attachments/data/device-photo-service';
import { createDeviceNotificationService } from '@/features/reminders/data/device-notification-service';

import { BrowserDateTimePicker } from './browser-date-time-picker';
import { browserDocumentStorage } from './browser-document-storage';
import { browserFileService } from './browser-file-service';
import { createBrowserNotificationService } from './browser-notification-service';
import { createBrowserPhotoService } from './browser-photo-service';
import { createDevBilling } from './dev-billing';

const isBrowser = Platform.OS === 'web';
const urlOptions = new URLSearchParams(isBrowser ? location.search : '');

registerApp({
  billing: createDevBilling(
    urlOptions.get('billing') ?? process.env.EXPO_PUBLIC_BILLING ?? 'succeed'
  ),
  files: isBrowser ? browserFileService : deviceFileService,
  photos: isBrowser ? createBrowserPhotoService() : devicePhotoService,
  documents: isBrowser ? browserDocumentStorage : deviceDocumentStorage,
  dateTimePicker: isBrowser ? BrowserDateTimePicker : DeviceDateTimePicker,
  notifications: isBrowser
    ? createBrowserNotificationService(
        urlOptions.get('notifications') === 'denied' ? 'denied' : 'granted'
      )
    : createDeviceNotificationService(),
});
