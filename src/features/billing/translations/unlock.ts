export const en = {
  title: 'Walk all 12 lines',
  subtitle:
    '11 more lines, {{stamps}} more stamps,\nand a sight at every station.',
  lineSubtitle:
    '{{line}} Line: {{stamps}} stamps and sights.\nTen more lines come with it.',
  loading: 'Getting prices from the store…',
  unavailableHint:
    'The Yamanote Line and your records\nwork without a connection.',
  offers: 'Ways to unlock',
  oneTime: {
    name: 'One-time purchase',
    hint: 'Pay once, keep it',
  },
  subscription: {
    name: 'Subscription',
    hint: 'Renews until you cancel',
  },
  perUnit: { day: '/day', week: '/week', month: '/month', year: '/year' },
  perUnits: {
    day: '/{{number}} days',
    week: '/{{number}} weeks',
    month: '/{{number}} months',
    year: '/{{number}} years',
  },
  sameFeatures:
    'Both unlock exactly the same features.\nNo account, no ads, no tracking.',
  renewalTerms:
    'The subscription renews automatically at {{price}}, charged to your store account, unless you cancel in the store’s settings at least 24\u00a0hours before it renews.\nThe Yamanote Line is always free.',
  buy: 'Unlock for {{price}}',
  subscribe: 'Subscribe for {{price}}',
  purchasing: 'Waiting for the store…',
  secondPayment: {
    title: 'Pay a second time?',
    message:
      'Your first payment is still pending. If it goes through too, you’ll be charged for both.',
    confirm: 'Pay again',
  },
  unlocked: 'All 12 lines are unlocked',
  unlockedMessage: 'Thank you. Pick any line and set off.',
  restore: 'Restore purchases',
  restored: 'Purchases restored',
  nothingToRestore: 'No purchases to restore on this store account',
};

export const ja: typeof en = {
  title: '全12路線を歩こう',
  subtitle:
    '11路線と{{stamps}}個のスタンプが加わります。\nどの駅にも、見どころがひとつ。',
  lineSubtitle:
    '{{line}}{{stamps}}駅のスタンプと見どころ。\nほかの10路線も、まとめて歩けます。',
  loading: 'ストアから価格を取得しています…',
  unavailableHint: '山手線とこれまでの記録は、\nオフラインでも使えます。',
  offers: '購入方法',
  oneTime: {
    name: '買い切り',
    hint: 'お支払いは一度だけ',
  },
  subscription: {
    name: 'サブスクリプション',
    hint: '解約するまで自動更新',
  },
  perUnit: { day: '/日', week: '/週', month: '/月', year: '/年' },
  perUnits: {
    day: '/{{number}}日',
    week: '/{{number}}週間',
    month: '/{{number}}か月',
    year: '/{{number}}年',
  },
  sameFeatures:
    'どちらも、使える機能は同じです。\n登録不要。広告やトラッキングもありません。',
  renewalTerms:
    'サブスクリプションは{{price}}で自動更新され、\nストアのアカウントに請求されます。\n解約は更新の24時間前までに、ストアの設定から。\n山手線はずっと無料です。',
  buy: '{{price}}で購入',
  subscribe: '{{price}}で始める',
  purchasing: '購入手続き中…',
  secondPayment: {
    title: 'もう一度購入しますか？',
    message: '完了待ちのお支払いがあります。\n二重に請求されることがあります。',
    confirm: 'それでも購入する',
  },
  unlocked: '全12路線を歩けます',
  unlockedMessage: 'ありがとうございます。\n好きな路線から歩き始めましょう。',
  restore: '購入を復元',
  restored: '購入を復元しました',
  nothingToRestore: 'このストアアカウントに、\n復元できる購入はありません',
};
