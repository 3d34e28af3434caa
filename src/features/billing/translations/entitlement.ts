export const en = {
  inactive: {
    title: 'Unlock all lines',
    hint: 'Only the Yamanote Line is unlocked',
  },
  locked: {
    title: 'This line is locked',
    hint: 'Your walk is kept for later.',
  },
  pending: {
    title: 'Your payment is pending',
    hint: 'The lines unlock once it goes through.',
    playDeadline:
      'Open Hitoeki within three days of paying, or Google Play refunds the payment.',
  },
  expiring: {
    title: 'Go online to keep your lines',
    hint: 'One connection confirms your purchase.',
    message:
      'Your lines stay open for 7 days without the store, and under two days are left. One connection confirms your purchase. There is nothing to buy again.',
  },
  expired: {
    title: 'Go online to reopen your lines',
    hint: 'One connection confirms your purchase.',
    message:
      'Hitoeki hasn’t reached the store for 7 days. One connection confirms your purchase. There is nothing to buy again, and your records are safe.',
  },
  checkNow: 'Check now',
};

export const ja: typeof en = {
  inactive: {
    title: '全路線のロックを解除',
    hint: '現在は山手線のみ歩けます',
  },
  locked: {
    title: 'この路線はロック中です',
    hint: '解除すると続きから歩けます。',
  },
  pending: {
    title: 'お支払いの完了待ちです',
    hint: '完了するとロックが解除されます。',
    playDeadline:
      'お支払いから3日以内にアプリを開いてください。過ぎるとGoogle Playで返金されます。',
  },
  expiring: {
    title: 'まもなく購入の確認が必要です',
    hint: 'ネットに一度つなぐだけです。',
    message:
      'ストアに接続せずに使えるのは7日間で、残り2日を切りました。ネットに一度つなぐと、購入を確認できます。買い直す必要はありません。',
  },
  expired: {
    title: '購入の確認が必要です',
    hint: 'ネットに一度つなぐだけです。',
    message:
      'ストアに7日間接続できていません。ネットに一度つなぐと、また全路線を歩けます。買い直す必要はなく、記録もそのままです。',
  },
  checkNow: '今すぐ確認',
};
