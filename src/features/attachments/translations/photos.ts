export const en = {
  label: 'Photo',
  add: 'Add a photo',
  view: 'View photo',
  addFor: 'Add a photo for {{station}}',
  viewFor: 'View the photo for {{station}}',
  title: 'Photo at {{station}}',
  description: 'Your photo of {{station}}',
  caption: '{{line}} · {{time}}',
  camera: 'Take a photo',
  library: 'Choose from library',
  privacyHint: 'Saved on this phone, without its location.',
  cameraDenied:
    'Hitoeki isn’t allowed to use the camera. You can allow it in your phone’s settings.',
  openSettings: 'Open phone settings',
  saved: 'Photo saved',
  close: 'Close photo',
  replace: 'Replace',
  share: 'Share',
  remove: 'Remove',
  removeTitle: 'Remove this photo?',
  removeMessage:
    'It will be deleted from Hitoeki for good. The arrival and its stamp stay.',
  removeConfirm: 'Remove photo',
  missingTitle: 'Photo not found',
  missingMessage:
    'If you saved a backup with this photo, restore it in Settings. You can also replace the photo.',
};

export const ja: typeof en = {
  label: '写真',
  add: '写真を追加',
  view: '写真を見る',
  addFor: '{{station}}の写真を追加',
  viewFor: '{{station}}の写真を見る',
  title: '{{station}}の写真',
  description: '{{station}}で撮った写真',
  caption: '{{line}}・{{time}}',
  camera: '写真を撮る',
  library: 'ライブラリから選ぶ',
  privacyHint: '位置情報を除いて、この端末に保存します。',
  cameraDenied:
    'カメラの使用が許可されていません。\n端末の設定から許可できます。',
  openSettings: '端末の設定を開く',
  saved: '写真を保存しました',
  close: '写真を閉じる',
  replace: '差し替え',
  share: '共有',
  remove: '削除',
  removeTitle: '写真を削除しますか？',
  removeMessage:
    'ひと駅から削除され、元には戻せません。到着の記録とスタンプは残ります。',
  removeConfirm: '写真を削除',
  missingTitle: '写真が見つかりません',
  missingMessage:
    'この写真を含むバックアップがあれば、設定から復元できます。別の写真に差し替えることもできます。',
};
