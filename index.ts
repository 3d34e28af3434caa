import { registerApp } from '@/bootstrap/register-app';
import { DeviceDateTimePicker } from '@/core/date-time/device-date-time-picker';
import { deviceDocumentStorage } from '@/core/files/device-document-storage';
import { deviceFileService } from '@/core/files/device-file-service';
import { devicePhotoService } from '@/features/attachments/data/device-photo-service';
import { createNativeBilling } from '@/features/billing/data/native-billing';
import { createDeviceNotificationService } from '@/features/reminders/data/device-notification-service';

import { storeBillingModule } from './modules/store-billing';

registerApp({
  billing: createNativeBilling(storeBillingModule),
  files: deviceFileService,
  photos: devicePhotoService,
  documents: deviceDocumentStorage,
  dateTimePicker: DeviceDateTimePicker,
  notifications: createDeviceNotificationService(),
});
