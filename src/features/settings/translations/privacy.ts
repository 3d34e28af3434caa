export const en = {
  title: 'Privacy policy',
  collection: {
    title: 'No data is collected',
    body: 'Hitoeki has no account, server, ads or analytics. It never asks for your location, and the developer receives nothing about you or your walks.',
  },
  storage: {
    title: 'What stays on your phone',
    body: 'Your challenges, legs, notes, photos and settings are stored on this phone. If you use the phone’s own backup, they are included in it, except that Google backup leaves out the photos.',
  },
  photos: {
    title: 'Photos',
    body: 'Hitoeki receives only the photos that you take or choose, and saves them without their location or other metadata.',
  },
  reminders: {
    title: 'Reminders',
    body: 'Reminders are off until you turn them on. They are scheduled on this phone, with no push service, and can show station names on the lock screen.',
  },
  sharing: {
    title: 'What you share',
    body: 'Backups, CSV files, photos and images leave the app only through the share sheet, to the place you choose. Backups include your notes and photos, CSV files include your notes, and neither is encrypted.',
  },
  directions: {
    title: 'Directions and sights',
    body: 'Directions opens your phone’s maps app and passes it only the station’s position. Find in Maps sends it the sight’s name and its station’s name or position. That app’s own privacy policy applies there.',
  },
  purchases: {
    title: 'Purchases',
    body: 'The App Store or Google Play handles payment. Hitoeki learns only whether a purchase is active, and never sees your payment details.',
  },
  deletion: {
    title: 'Deleting your data',
    body: 'Use “Erase all records” in Settings, or delete the app. Files that you saved elsewhere stay until you delete them.',
  },
};

export const ja: typeof en = {
  title: 'プライバシーポリシー',
  collection: {
    title: 'データは収集しません',
    body: 'ひと駅にはアカウント、サーバー、広告、アクセス解析がありません。位置情報の許可も求めず、あなたや歩いた記録についての情報が開発者に送られることはありません。',
  },
  storage: {
    title: '端末に保存されるもの',
    body: 'チャレンジ、区間の記録、メモ、写真、設定はこの端末に保存されます。端末のバックアップを使っている場合はその対象になりますが、Googleのバックアップに写真は含まれません。',
  },
  photos: {
    title: '写真',
    body: 'アプリが受け取る写真は撮影または選択したものだけで、位置情報などの付帯情報を除いて保存します。',
  },
  reminders: {
    title: 'リマインダー',
    body: 'リマインダーはオンにした場合だけ端末内で予約され、プッシュ通知サービスは使いません。通知の駅名は、ロック画面に表示されることがあります。',
  },
  sharing: {
    title: '共有するもの',
    body: 'バックアップ、CSV、写真、画像は、共有シートであなたが選んだ先にだけ渡されます。バックアップにはメモと写真が、CSVにはメモが含まれ、どちらも暗号化はされません。',
  },
  directions: {
    title: '道順と見どころ',
    body: '「道順」は端末の地図アプリを開き、駅の位置だけを渡します。「地図アプリで探す」は、見どころの名前と、駅の名前または位置を渡します。地図アプリでは、そのアプリのプライバシーポリシーが適用されます。',
  },
  purchases: {
    title: '購入',
    body: 'お支払いはApp StoreまたはGoogle Playが処理します。アプリが確認するのは購入が有効かどうかだけで、お支払い情報は受け取りません。',
  },
  deletion: {
    title: 'データの削除',
    body: '設定の「すべての記録を削除」を使うか、アプリを削除してください。ほかの場所に保存したファイルは、ご自身で削除するまで残ります。',
  },
};
