import type { AttachmentErrorCode } from '../domain/error-codes';

export const en: Record<AttachmentErrorCode, string> = {
  photo_pick_failed:
    'Couldn’t get the photo. Check your phone’s free space, or choose another.',
  photo_unreadable: 'That image can’t be read. Choose another.',
  photo_write_failed:
    'Couldn’t save the photo. Check your phone’s free space and try again.',
  photo_erase_failed:
    'Your records were erased, but some photos or files remain. Erase all records again in Settings.',
};

export const ja: typeof en = {
  photo_pick_failed:
    '写真を取り込めませんでした。端末の空き容量を確認するか、別の写真を選んでください。',
  photo_unreadable: 'この画像は読み込めません。別の写真を選んでください。',
  photo_write_failed:
    '写真を保存できませんでした。端末の空き容量を確認して、もう一度お試しください。',
  photo_erase_failed:
    '記録は削除しましたが、写真やファイルが一部残っています。設定からもう一度削除してください。',
};
