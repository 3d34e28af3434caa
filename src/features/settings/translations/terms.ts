export const en = {
  title: 'Terms of use',
  use: {
    title: 'Using Hitoeki',
    body: 'You may use Hitoeki for your own walks, under these terms and those of the store you got it from. Your records and notes belong to you.',
  },
  safety: {
    title: 'Walk safely',
    body: 'Keep to public roads and never enter railway property. Stop walking before you look at the screen, and mind the traffic, the weather and your health.',
  },
  estimates: {
    title: 'Figures are estimates',
    body: 'Distances, times and calories are rough guides, not medical advice. Station details may differ from the railway today.',
  },
  purchases: {
    title: 'Purchases',
    body: 'The Yamanote Line is free. The one-time purchase and the subscription each unlock the other 11 lines. A subscription renews until you cancel it in the store’s settings, and the store handles refunds. If access ends, you can still view and export your records.',
  },
  records: {
    title: 'Your records',
    body: 'The developer holds no copy of your records and cannot recover them. Save a backup before you change phones or delete the app.',
  },
  liability: {
    title: 'Liability',
    body: 'Hitoeki is provided as is. As far as the law allows, the developer is not liable for harm that arises from your walks. Your rights as a consumer are not affected.',
  },
};

export const ja: typeof en = {
  title: '利用規約',
  use: {
    title: 'アプリの利用',
    body: 'ひと駅は、この規約と入手したストアの規約に従って、個人の記録のために利用できます。記録とメモはあなたのものです。',
  },
  safety: {
    title: '安全に歩くために',
    body: '公道を歩き、線路や鉄道用地には立ち入らないでください。画面は立ち止まってから見て、交通や天候、体調に注意してください。',
  },
  estimates: {
    title: '数値は目安です',
    body: '距離、時間、カロリーは目安であり、医学的な助言ではありません。駅の情報は現在と異なる場合があります。',
  },
  purchases: {
    title: '購入',
    body: '山手線は無料です。買い切りとサブスクリプションのどちらでも、残りの11路線を歩けます。サブスクリプションはストアの設定で解約するまで自動更新され、返金はストアが対応します。利用期間が終わっても、記録の閲覧と書き出しはできます。',
  },
  records: {
    title: '記録の管理',
    body: '開発者は記録の控えを持たないため、復旧はできません。機種変更やアプリの削除の前に、バックアップを保存してください。',
  },
  liability: {
    title: '免責',
    body: 'ひと駅は現状のまま提供されます。開発者に故意または過失がある場合を除き、ウォーキング中に生じた損害について責任を負いません。法律上の消費者の権利は制限されません。',
  },
};
