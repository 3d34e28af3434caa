export type AttachmentErrorCode =
  | 'photo_pick_failed'
  | 'photo_unreadable'
  | 'photo_write_failed'
  | 'photo_erase_failed';

declare module '@/core/errors/app-error' {
  interface ErrorCodesByFeature {
    attachments: AttachmentErrorCode;
  }
}
