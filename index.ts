import { registerApp } from '@/bootstrap/register-app';
import { deviceFileService } from '@/core/files/device-file-service';
import { createNativeBilling } from '@/features/billing/data/native-billing';

import { storeBillingModule } from './modules/store-billing';

registerApp({
  billing: createNativeBilling(storeBillingModule),
  files: deviceFileService,
});
