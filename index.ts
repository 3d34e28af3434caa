import { registerApp } from '@/bootstrap/register-app';
import { deviceFileService } from '@/core/files/device-file-service';
import { createStoreBilling } from '@/features/billing/data/store-billing';

import { storeBillingModule } from './modules/store-billing';

registerApp({
  billing: createStoreBilling(storeBillingModule),
  files: deviceFileService,
});
