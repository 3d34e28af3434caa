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
    hint: 'The lines unlock once it clears.',
    playDeadline:
      'Open Hitoeki within three days of paying, or Google Play refunds the payment.',
  },
  expiring: {
    title: 'Go online to keep your lines',
    hint: 'One connection confirms your purchase.',
    message:
      'Your lines work offline for 7 days, and under two days are left.\nThere is nothing to buy again.',
  },
  expired: {
    title: 'Go online to reopen your lines',
    hint: 'One connection confirms your purchase.',
    message:
      'Hitoeki hasn’t reached the store for 7 days. There is nothing to buy again, and your records are safe.',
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
    hint: '完了すると全路線を歩けます。',
    playDeadline:
      'お支払いから3日以内にアプリを開いてください。過ぎるとGoogle Playで返金されます。',
  },
  expiring: {
    title: 'まもなく購入の確認が必要です',
    hint: 'ネットに一度つなぐだけです。',
    message:
      '確認の期限まで2日を切りました。\nネットに一度つないでください。\n買い直す必要はありません。',
  },
  expired: {
    title: '購入の確認が必要です',
    hint: 'ネットに一度つなぐだけです。',
    message:
      'ストアに7日間接続できていません。\nネットに一度つないでください。\n記録は無事で、買い直しも不要です。',
  },
  checkNow: '今すぐ確認',
};
